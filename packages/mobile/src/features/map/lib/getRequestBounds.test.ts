import { expect, it } from "vitest";

import { getRequestBounds } from "./getRequestBounds";

it("getRequestBounds expands each edge to two decimal places", () => {
  expect(getRequestBounds([-5.9412, 54.5867, -5.9133, 54.6011]).join(",")).toBe(
    "-5.95,54.58,-5.91,54.61",
  );
});
