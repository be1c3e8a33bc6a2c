import { expect, it } from "vitest";

import { buildPlacesDataset } from "../../../../test/datasets/buildPlacesDataset";
import { resolvePlace } from "./resolvePlace";
import { searchPlaces } from "./searchPlaces";

const dataset = await buildPlacesDataset();

it.each([
  "grand central",
  "city hall",
  "bangor",
  "high street bangor",
  "cairnshill",
  "waterfront",
  "bt1 5gs",
])("resolves %s by id, or by name and position", (text) => {
  const [place] = searchPlaces(dataset, { text });
  expect(resolvePlace(dataset, { ...place, name: "Old Name" })).toEqual(place);
  expect(
    resolvePlace(dataset, {
      ...place,
      id: "old:1",
      name: place.name.toUpperCase(),
      lat: place.lat + 0.001,
    }),
  ).toEqual(place);
  expect(resolvePlace(dataset, { ...place, id: "old:1", lat: place.lat + 0.2 })).toBeNull();
});

it("keeps the side of the road when a stop is renumbered and moved", () => {
  const [southbound, northbound] = searchPlaces(dataset, { text: "ulster museum" });
  expect(resolvePlace(dataset, { ...southbound, id: "old:1", lon: northbound.lon })).toEqual(
    southbound,
  );
});
