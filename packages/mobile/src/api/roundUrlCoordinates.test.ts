import { expect, it } from "vitest";

import { roundUrlCoordinates } from "./roundUrlCoordinates";

it("rounds a bounding box outwards, and leaves a rounded one unchanged", () => {
  const rounded = roundUrlCoordinates({ bbox: "-5.9312,54.5899,-5.9188,54.6001" });
  expect(rounded.bbox).toBe("-5.94,54.58,-5.91,54.61");
  expect(roundUrlCoordinates({ bbox: "-8.05,0.29,1.1,54.61" }).bbox).toBe("-8.05,0.29,1.1,54.61");
});
