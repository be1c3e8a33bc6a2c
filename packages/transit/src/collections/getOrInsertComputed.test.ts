import { expect, it, vi } from "vitest";

import { getOrInsertComputed } from "./getOrInsertComputed";

it("computes the value of each key once, even if it is falsy", () => {
  const store = new Map();
  const getLength = vi.fn((key) => key.length);
  const lengths = ["", "ab", "", "ab"].map((key) => getOrInsertComputed(store, key, getLength));
  expect(lengths).toEqual([0, 2, 0, 2]);
  expect(getLength.mock.calls).toEqual([[""], ["ab"]]);
});
