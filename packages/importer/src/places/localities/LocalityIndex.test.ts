import { expect, it } from "vitest";

import { createPlaceRecord } from "../../../../../test/datasets/buildPlacesDataset";
import { getTestPosition } from "../../../../../test/datasets/buildTestNetwork";
import { buildLocalities } from "./buildLocalities";
import { LocalityIndex } from "./LocalityIndex";

function createSettlement(name: string, [east, north]: [number, number], halfWidthMetres: number) {
  const southWest = getTestPosition(east - halfWidthMetres, north - halfWidthMetres);
  const northEast = getTestPosition(east + halfWidthMetres, north + halfWidthMetres);
  return createPlaceRecord("locality", name, [east, north], {
    bounds: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
  });
}

const localities = buildLocalities(
  [
    createPlaceRecord("locality", "BELFAST", [0, 0]),
    createPlaceRecord("locality", "HOLYWOOD", [6000, 5000]),
    createPlaceRecord("locality", "CRAIGAVON", [-30_000, -17_000]),
    createPlaceRecord("locality", "LURGAN", [-26_000, -15_000]),
    createPlaceRecord("locality", "Stranmillis", [-300, -2200], { type: "suburb" }),
    createSettlement("BELFAST CITY", [400, 800], 7000),
    createSettlement("HOLYWOOD", [6200, 5000], 1500),
    createSettlement("METROPOLITAN CASTLEREAGH", [4000, -3000], 5000),
    createSettlement("CRAIGAVON URBAN AREA including AGHACOMMON", [-30_000, -17_000], 6000),
    createSettlement("KELLS / CONNOR (ANTRIM LGD)", [-18_000, 23_000], 800),
  ],
  [],
);
const index = new LocalityIndex(localities);

it("merges a town's point with its census area, and keeps the point as its centre", () => {
  expect(localities.map(({ name }) => name)).toEqual([
    "Belfast",
    "Holywood",
    "Craigavon",
    "Lurgan",
    "Stranmillis",
    "Castlereagh",
    "Kells",
  ]);
  expect(localities[0]).toMatchObject({
    ...getTestPosition(0, 0),
    isCity: true,
    hasSourceBounds: true,
  });
  expect(localities[6].aliases).toEqual(["Connor"]);
});

it.each([
  ["a town inside a city's box", 6100, 5200, "Holywood"],
  ["a census district of a city", 4000, -3000, "Belfast"],
  ["a suburb", -300, -2200, "Belfast"],
  ["the edge of a town in a conurbation", -25_000, -13_000, "Lurgan"],
  ["the countryside", -18_000, 27_000, "Kells"],
  ["the sea", 60_000, 0, undefined],
])("locates %s", (_description, east, north, expected) => {
  expect(index.locatePosition(getTestPosition(east, north)).town?.name).toBe(expected);
});

it("lets a search name the suburb as well as the town", () => {
  expect(
    index.locatePosition(getTestPosition(-300, -2300)).searchLocalities.map(({ name }) => name),
  ).toEqual(expect.arrayContaining(["Belfast", "Stranmillis"]));
});
