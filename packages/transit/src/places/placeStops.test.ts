import type { Place } from "@thonder/domain";
import { expect, it, vi } from "vitest";

import { buildPlacesDataset } from "../../../../test/datasets/buildPlacesDataset";
import { getStopId } from "../timetable";
import { findPlaceStopIndexes } from "./placeStops";
import { searchPlaces } from "./searchPlaces";

const dataset = await buildPlacesDataset();
const findPlace = (text: string) => searchPlaces(dataset, { text })[0];
const listStopKeys = (place: Place) =>
  findPlaceStopIndexes(dataset, place)
    ?.map((stopIndex) => getStopId(dataset, stopIndex).replace("test:", ""))
    .sort() ?? null;

it.each([
  ["city hall", ["hall"]],
  ["grand central", ["central", "stand3", "stand4"]],
  ["belfast", ["central", "stand3", "stand4"]],
  ["derry", ["derry", "derryBus"]],
  ["dublin", ["busaras", "connolly"]],
  ["belcoo", ["belcoo"]],
  ["botanic avenue", null],
  ["waterfront", null],
])("%s stands for %j", (text, expected) => {
  expect(listStopKeys(findPlace(text))).toEqual(expected);
  expect(listStopKeys({ ...findPlace(text), id: "old:1" })).toEqual(expected);
  expect(listStopKeys({ ...findPlace(text), category: undefined })).toEqual(expected);
});

it("routes from the coordinates of a stop that no longer exists", () => {
  expect(listStopKeys({ ...findPlace("city hall"), id: "old:1", name: "Old Corner" })).toBeNull();
});

it("reads neither the search index nor the addresses", () => {
  const places = ["belfast", "city hall", "botanic avenue"].map(findPlace);
  const getSection = vi.spyOn(dataset, "getSection");
  for (const place of places) findPlaceStopIndexes(dataset, { ...place, id: "old:1" });
  const sectionNames = getSection.mock.calls.map(([{ name }]) => name);
  expect(sectionNames).toContain("towns");
  expect(sectionNames).not.toContain("searchIndex");
  expect(sectionNames).not.toContain("addresses");
});
