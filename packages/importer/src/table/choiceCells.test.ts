import { expect, it } from "vitest";

import { createChoiceParser, parseBoolean } from "./choiceCells";

it("parses booleans in any letter case", () => {
  expect(["Yes", "TRUE", "1", "n", "False", "0"].map(parseBoolean)).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
});

it.each(["-1", "yes?", "0.1"])("does not guess the meaning of %s", (text) => {
  expect(parseBoolean(text)).toEqual({ reason: expect.stringContaining("is not one of") });
});

it("ignores the spacing of a choice, and lists the choices when it refuses one", () => {
  const parseType = createChoiceParser({ single: 1, "day return": 2 });
  expect(["Day-Return", "day_return", "dayReturn"].map(parseType)).toEqual([2, 2, 2]);
  expect(parseType("weekly")).toEqual({ reason: "is not one of: single, day return" });
});
