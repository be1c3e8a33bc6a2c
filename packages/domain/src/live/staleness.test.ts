import { describe, expect, it } from "vitest";

import { getVehicleFreshness } from "./staleness";

const UPDATED_AT = "2027-01-13T08:00:00Z";

describe("getVehicleFreshness", () => {
  it.each([
    [-30_000, "fresh"],
    [119_999, "fresh"],
    [120_000, "stale"],
    [299_999, "stale"],
    [300_000, "expired"],
  ])("classifies an age of %i ms as %s", (ageMs, expected) => {
    expect(getVehicleFreshness(UPDATED_AT, Date.parse(UPDATED_AT) + ageMs)).toBe(expected);
  });
});
