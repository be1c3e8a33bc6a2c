import fc from "fast-check";
import { expect, it } from "vitest";

import { canOverlap, createTimeMask } from "./timeMask";

it("never separates two spans that share an instant, in either view", () => {
  const extent = fc.nat(100_000);
  const property = fc.property(fc.nat(1_000_000), extent, extent, (seconds, before, after) => {
    const runMask = createTimeMask(seconds - before, seconds);
    expect(canOverlap(runMask, createTimeMask(seconds, seconds + after))).toBe(true);
    expect(canOverlap(runMask, createTimeMask(-seconds - after, -seconds))).toBe(true);
  });
  fc.assert(property);
});

it("separates different hours and different days", () => {
  const mask = createTimeMask(0, 3599);
  expect(canOverlap(mask, createTimeMask(3600, 7200))).toBe(false);
  expect(canOverlap(mask, createTimeMask(86_400, 90_000))).toBe(false);
});
