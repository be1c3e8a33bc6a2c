import { getMainStations, listBikeStations, listCarParks, searchPlaces } from "@thonder/transit";
import { expect, it } from "vitest";

import {
  buildPlacesDataset,
  createPlaceRecord,
} from "../../../../test/datasets/buildPlacesDataset";
import { compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork, getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import type { PlaceRecord } from "../network/placeRecord";

const dataset = await buildPlacesDataset();

function searchRecords(text: string, placeRecords: PlaceRecord[]) {
  const network = buildTestNetwork("rail A 08:00 B 08:10", {
    stops: { A: { name: "Botanic", isStation: true } },
  });
  return searchPlaces(compileTestNetwork(network, { placeRecords }), { text });
}

it("leads the main stations with one of each town", () => {
  expect(
    getMainStations(dataset)
      .slice(0, 4)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(["test:bangor", "test:central", "test:connolly", "test:derry"]);
});

it("lists park and ride sites and station car parks", () => {
  expect(listCarParks(dataset).toSorted((a, b) => b.capacity - a.capacity)).toMatchObject([
    {
      place: { name: "Cairnshill Park & Ride", category: "parkAndRide" },
      capacity: 720,
    },
    {
      place: { name: "Bangor Station Car Park", locality: "Bangor" },
      capacity: 250,
    },
  ]);
});

it("lists bike stations with their bundled counts, which may be unknown", () => {
  expect(listBikeStations(dataset).map(({ bikeAvailability }) => bikeAvailability)).toEqual([
    { freeBikes: 5, emptyDocks: 11, updatedAt: null },
    { freeBikes: null, emptyDocks: null, updatedAt: null },
  ]);
});

it("merges a repeated postcode at a position that a misplaced row does not move", () => {
  const records = [50_000, 100, 110, 90, 80].map((east) =>
    createPlaceRecord("postcode", "BT1 5GS", [east, 0]),
  );
  expect(searchRecords("bt1", records)).toMatchObject([getTestPosition(100, 0)]);
});

it("merges spellings of one street and keeps the one with its author's letter case", () => {
  const records = [
    createPlaceRecord("street", "ST. ANNES RD", [0, 0]),
    createPlaceRecord("street", "Saint Anne's Road", [200, 0], { id: "osm:1" }),
  ];
  expect(searchRecords("annes", records)).toMatchObject([
    { id: records[0].id, name: "Saint Anne's Road" },
  ]);
});

it("drops a point of interest that is a station of the timetable", () => {
  expect(
    searchRecords("botanic", [createPlaceRecord("poi", "Botanic", [30, 0], { type: "station" })]),
  ).toMatchObject([{ kind: "station" }]);
});

it("merges a site that two sources name differently, but not two branches in one source", () => {
  const records = [
    createPlaceRecord("locality", "Belfast", [0, 0]),
    createPlaceRecord("poi", "Europa Hotel", [0, 0]),
    createPlaceRecord("poi", "The Europa Hotel Belfast Ltd", [300, 0], { id: "food:1" }),
    createPlaceRecord("poi", "Tesco", [0, 0]),
    createPlaceRecord("poi", "Tesco", [300, 0]),
  ];
  expect(searchRecords("europa", records)).toHaveLength(1);
  expect(searchRecords("tesco", records)).toHaveLength(2);
});

it("learns a street from the addresses of two points of interest", () => {
  const records = ["Butcher", "Baker"].map((name, index) =>
    createPlaceRecord("poi", name, [index * 50, 0], {
      address: `${index + 1} Main Street, Bushmills`,
    }),
  );
  expect(searchRecords("main street", records)).toMatchObject([
    { name: "Main Street", category: "street" },
  ]);
  expect(searchRecords("main street", records.slice(1))).toEqual([]);
});

it("lists a landmark once, at the part that is nearest to a stop", () => {
  const parts = [900, 100].map((north) => ({
    ...createPlaceRecord("poi", "City Airport", [0, north]),
    type: "aerodrome",
  }));
  expect(searchRecords("city airport", parts)).toMatchObject([getTestPosition(0, 100)]);
});
