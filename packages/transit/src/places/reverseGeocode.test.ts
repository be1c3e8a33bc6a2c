import { expect, it } from "vitest";

import { buildPlacesDataset } from "../../../../test/datasets/buildPlacesDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { reverseGeocode } from "./reverseGeocode";

const dataset = await buildPlacesDataset();

it.each([
  [-140, -850, "12 Botanic Avenue", "Belfast"],
  [-200, 560, "CastleCourt", "Belfast"],
  [16_430, 7500, "High Street", "Bangor"],
  [16_700, 7500, "Near High Street", "Bangor"],
  [-1000, -4100, "Near Erinvale", "Belfast"],
  [-125_000, -36_000, "Near Belcoo", null],
])("names the position %i, %i %s and keeps its coordinates", (east, north, name, locality) => {
  const position = getTestPosition(east, north);
  expect(reverseGeocode(dataset, position)).toMatchObject({
    ...position,
    name,
    locality,
    category: "position",
  });
});

it("returns null far from every place", () => {
  expect(reverseGeocode(dataset, getTestPosition(60_000, 0))).toBeNull();
});
