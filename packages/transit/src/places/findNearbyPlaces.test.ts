import { expect, it } from "vitest";

import { buildPlacesDataset } from "../../../../test/datasets/buildPlacesDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { findNearbyPlaces } from "./findNearbyPlaces";

const dataset = await buildPlacesDataset();

it("lists the nearest served stops, with a station for its stands", () => {
  expect(findNearbyPlaces(dataset, { ...getTestPosition(0, 0), limit: 3 })).toMatchObject([
    { id: "test:hall", distanceMetres: 50 },
    { id: "test:central", distanceMetres: 617 },
    { id: "test:lanyon" },
  ]);
});

it("lists nothing far from every stop", () => {
  expect(findNearbyPlaces(dataset, { lat: 37.8, lon: -122.4, limit: 3 })).toEqual([]);
});

it("keeps stations and busier stops when a box holds more than the limit", () => {
  const places = findNearbyPlaces(dataset, { bbox: [-5.945, 54.57, -5.9, 54.61], limit: 3 });
  expect(places.map(({ id }) => id)).toEqual(["test:central", "test:lanyon", "test:hall"]);
});
