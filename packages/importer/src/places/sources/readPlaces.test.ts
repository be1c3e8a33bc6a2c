import { placeSchema } from "@thonder/domain";
import { searchPlaces } from "@thonder/transit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { compileTestNetwork } from "../../../../../test/datasets/buildTestDataset";
import { buildTestNetwork } from "../../../../../test/datasets/buildTestNetwork";
import { listSkips } from "../../../../../test/datasets/listSkips";
import { createDamagedTextArbitrary } from "../../../../../test/support/createDamagedTextArbitrary";
import { BuildReport, ImportError } from "../../report";
import type { PlacesSource } from "./placesSourceSchema";
import { parsePlaces } from "./readPlaces";

async function parseSource(text: string, fields: Partial<PlacesSource> = {}) {
  const report = new BuildReport();
  const records = await parsePlaces(
    text,
    "places",
    { type: "places", id: "p", kind: "poi", ...fields },
    report,
  );
  return {
    records,
    skips: listSkips(report),
  };
}

function createGeoJson(...features: [name: string, type: string, coordinates: unknown][]) {
  return JSON.stringify({
    type: "FeatureCollection",
    features: features.map(([name, type, coordinates]) => ({
      type: "Feature",
      properties: { NAME: name },
      geometry: { type, coordinates },
    })),
  });
}

const SQUARE = [
  [
    [-6, 54],
    [-5, 54],
    [-5, 55],
    [-6, 55],
    [-6, 54],
  ],
];

describe("CSV", () => {
  it("reads a file as a spreadsheet saves it", async () => {
    const { records } = await parseSource(
      "name,lat,lon,capacity\nCairnshill Site,54.5478,-5.901,720",
    );
    expect(records).toMatchObject([
      {
        id: "p:cairnshill-site@54.5478,-5.9010",
        name: "Cairnshill Site",
        lat: 54.5478,
        lon: -5.901,
        capacity: 720,
      },
    ]);
    expect(
      await parseSource(
        "Car parks\r\n\r\nName; Latitude ;LONGITUDE;Capacity\r\n Cairnshill  Site ;54,5478;-5,901;720\r\n;;;\r\n",
      ),
    ).toEqual({ records, skips: [] });
  });

  it("keeps a place whose capacity is faulty, and reports the value", async () => {
    expect(
      await parseSource("name,lat,lon,type,capacity\nZoo,54.6,-5.9,Car Park,n/a"),
    ).toMatchObject({
      records: [{ name: "Zoo", type: "carpark", capacity: undefined }],
      skips: ['places line 2: capacity "n/a" is not a non-negative integer'],
    });
  });

  it("maps columns", async () => {
    const { records } = await parseSource("No,Location,Y,X\n7,Gasworks,54.59,-5.92", {
      columns: { id: "No", name: "Location", lat: "Y", lon: "X" },
    });
    expect(records).toMatchObject([{ id: "p:7", name: "Gasworks", lat: 54.59, lon: -5.92 }]);
  });

  it("standardises postcodes and reports malformed ones", async () => {
    expect(
      await parseSource("postcode,lat,lon\nbt15gs,54.6,-5.9\nBTB5 6SW,54.6,-5.9", {
        kind: "postcode",
      }),
    ).toMatchObject({
      records: [{ id: "p:BT15GS", name: "BT1 5GS" }],
      skips: ['places line 3: postcode "BTB5 6SW" is not a UK postcode or an Eircode'],
    });
  });

  it.each([
    ["2,,54.6,-5.9", "places line 3: name is empty"],
    ["2,Zoo,0,0", 'places line 3: lat "0" with longitude 0 is a placeholder, not a position'],
    ["1,Zoo,54.6,-5.9", 'places line 3: id "1" is already the id of another place'],
    ["1,Castle,54.9,-5.9", 'places line 3: id "1" is already the id of another place'],
  ])("skips and reports the row %s", async (row, expected) => {
    expect(await parseSource(`id,name,lat,lon\n1,Castle,54.6,-5.9\n${row}`)).toMatchObject({
      records: [{ name: "Castle" }],
      skips: [expected],
    });
  });

  it.each([
    ["name,lat\nZoo,54.6", 'has no column "lon"'],
    ["name,lat,lon\n", "places: has no places"],
    ["name,lat,lon\nZoo,373824,334005", 'places line 2: lat "373824"'],
  ])("refuses %j", async (text, expected) => {
    await expect(parseSource(text)).rejects.toThrow(expected);
  });
});

describe("GBFS", () => {
  it.each(["Gasworks", [{ text: "Gasworks", language: "en" }]].map((name) => ({ name })))(
    "reads a station named $name",
    async ({ name }) => {
      const stations = [{ station_id: "A-7", name, lat: 54.59, lon: -5.92, capacity: 19 }, null];
      expect(
        await parseSource(JSON.stringify({ data: { stations } }), { kind: "bikeStation" }),
      ).toMatchObject({
        records: [{ id: "p:A-7", name: "Gasworks", lat: 54.59, lon: -5.92, capacity: 19 }],
        skips: [expect.stringContaining("feature 2")],
      });
    },
  );
});

describe("GeoJSON", () => {
  it("reads points, lines and polygons, and reports a feature without a geometry", async () => {
    const text = createGeoJson(
      ["A", "Point", [-5.9, 54.6, 12]],
      ["B", "LineString", SQUARE[0].slice(0, 3)],
      ["C", "Polygon", SQUARE],
      ["D", "Point", null],
    );
    expect(await parseSource(text, { kind: "locality" })).toMatchObject({
      records: [
        { name: "A", lat: 54.6, lon: -5.9 },
        { name: "B", lat: 54, lon: -5 },
        { name: "C", lat: 54.5, lon: -5.5, bounds: [-6, 54, -5, 55] },
      ],
      skips: ["places feature 4: lacks properties or a point, line or polygon geometry"],
    });
  });

  it.each([
    ['{"type":"FeatureColl', "places: is not valid JSON"],
    ["[]", "places: is not a GeoJSON FeatureCollection"],
    [createGeoJson(["A", "Point", [334_186, 377_179]]), 'places feature 1: geometry lat "377179'],
  ])("refuses %s", async (text, expected) => {
    await expect(parseSource(text)).rejects.toThrow(expected);
  });
});

it.each([
  "id,name,lat,lon,type,capacity,min_lon,min_lat,max_lon,max_lat\n1,Kells,54.6,-5.9,town,4,-6,54,-5,55\n2,Kesh,54.5,-7.7,,,,,,\n3,Keady,54.2,-6.7,,,,,,\n",
  createGeoJson(["Kells", "Polygon", SQUARE], ["Kesh", "Point", [-7.7, 54.5, 0]]),
])("gives valid places or a named error for damaged file %#", async (text) => {
  const kinds = fc.constantFrom<PlacesSource["kind"]>("locality", "street", "bikeStation");
  await fc.assert(
    fc.asyncProperty(createDamagedTextArbitrary(text), kinds, async (damagedText, kind) => {
      const result = await parseSource(damagedText, { kind }).catch((error: Error) => error);
      if (result instanceof Error) return void expect(result).toBeInstanceOf(ImportError);
      const dataset = compileTestNetwork(buildTestNetwork("1 A 08:00 B 08:10"), {
        placeRecords: result.records,
      });
      expect(
        placeSchema.array().safeParse(searchPlaces(dataset, { text: "ke" })).error,
      ).toBeUndefined();
    }),
  );
});
