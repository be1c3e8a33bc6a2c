import { placeSchema } from "@thonder/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildPlacesDataset } from "../../../../test/datasets/buildPlacesDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { searchPlaces } from "./searchPlaces";

const dataset = await buildPlacesDataset();
const searchText = (text: string) => searchPlaces(dataset, { text });

describe("matching", () => {
  it.each([
    ["st annes", "St Anne's Road"],
    ["Saint Anne's", "St Anne's Road"],
    ["St Anne’s", "St Anne's Road"],
    ["anne st", "Anne Street"],
    ["culturlann", "Cultúrlann McAdam Ó Fiaich"],
    ["BUSARAS", "Busáras Bus Station"],
    ["bot", "Botanic Avenue"],
    ["avenue botanic", "Botanic Avenue"],
    ["botanic ave.", "Botanic Avenue"],
    ["botnaic", "Botanic Avenue"],
    ["castle court", "CastleCourt"],
    ["castlecourt royal avenue", "CastleCourt"],
    ["cityhall", "City Hall"],
    ["cairnshil p&r", "Cairnshill Park & Ride"],
    ["carnshil", "Cairnshill Park & Ride"],
    ["bt15gs", "BT1 5GS"],
    ["bt1 5", "BT1 5GS"],
    ["12 botanic", "12 Botanic Avenue"],
    ["12 Botanic Ave, Belfast BT7 1JG, Northern Ireland", "12 Botanic Avenue"],
    ["7 botanic avenue", "Botanic Avenue"],
    ["botanic avenue shaftesbury", "Botanic Avenue"],
    ["lanyon train station", "Belfast Lanyon Place"],
  ])("%s finds %s first", (text, expected) => {
    expect(searchText(text)[0].name).toBe(expected);
  });

  it.each(["Derry", "Londonderry", "L'Derry", "derry/londonderry"])(
    "%s finds the city and its station",
    (text) => {
      expect(searchText(text).slice(0, 2)).toMatchObject([
        { name: "Derry~Londonderry", category: "town" },
        { name: "Derry~Londonderry", kind: "station" },
      ]);
    },
  );

  it("finds Dublin as a town although no source lists it", () => {
    expect(searchText("dublin")[0]).toMatchObject({
      name: "Dublin",
      kind: "address",
      category: "town",
    });
  });

  it("lists a street once, without its houses", () => {
    expect(searchText("botanic avenue").map(({ name }) => name)).toEqual(["Botanic Avenue"]);
  });

  it("lists a station without its stands, and omits stops that nothing serves", () => {
    expect(searchText("grand central").map(({ id }) => id)).toEqual(["test:central"]);
    expect(searchText("closed")).toEqual([]);
  });

  it("keeps only stops and stations in the stops scope", () => {
    expect(searchPlaces(dataset, { text: "bangor", scope: "stops" })).toMatchObject([
      { id: "test:bangor" },
    ]);
  });
});

describe("ranking", () => {
  const getFirstLocality = (query: Parameters<typeof searchPlaces>[1]) =>
    searchPlaces(dataset, query)[0].locality;

  it("prefers the street in the town that the query names", () => {
    expect(getFirstLocality({ text: "high st bangor" })).toBe("Bangor");
  });

  it("prefers the nearer of two equal matches", () => {
    expect(getFirstLocality({ text: "high street", position: getTestPosition(15_000, 7000) })).toBe(
      "Bangor",
    );
    expect(getFirstLocality({ text: "high street" })).toBe("Belfast");
  });

  it("ranks from Belfast for a position outside the region", () => {
    expect(getFirstLocality({ text: "high street", position: { lat: 55.9, lon: -3.2 } })).toBe(
      "Belfast",
    );
  });

  it("returns the same leading places at any limit", () => {
    fc.assert(
      fc.property(
        fc.constantFrom("b", "belfast", "st", "c", "station"),
        fc.integer({ min: 1, max: 8 }),
        (text, limit) => {
          expect(searchPlaces(dataset, { text, limit })).toEqual(
            searchPlaces(dataset, { text, limit: 100 }).slice(0, limit),
          );
        },
      ),
    );
  });
});

describe("result details", () => {
  it.each([
    ["Belfast Central", "test:lanyon", "Belfast Central", "renamed"],
    ["Great Victoria Street station", "test:central", "Great Victoria Street station", "replaced"],
    ["Europa", "test:central", "Europa Buscentre", "replaced"],
  ])("%s finds today's station and names the change", (text, id, name, change) => {
    expect(searchText(text)[0]).toMatchObject({ id, formerName: { name, change } });
  });

  it.each(["belfast", "lanyon place", "station"])("%s mentions no former name", (text) => {
    const places = searchText(text);
    expect(places).not.toHaveLength(0);
    expect(places.filter(({ formerName }) => formerName)).toEqual([]);
  });

  it("gives each side of a road its town, direction and lines", () => {
    expect(searchText("ulster museum")).toMatchObject([
      { locality: "Belfast", towards: "Erinvale", lines: [{ line: "8A" }] },
      { locality: "Belfast", towards: "City Centre", lines: [{ line: "8A" }] },
    ]);
  });

  it("gives a point of interest its street", () => {
    expect(searchText("castlecourt")[0]).toMatchObject({ category: "poi", street: "Royal Avenue" });
  });
});

describe("bad input", () => {
  it.each(["", "🚌🚆", "?!.,--", "\ud800", "constructor", "z".repeat(100), "bangor ".repeat(1500)])(
    "returns nothing for query %#",
    (text) => {
      expect(searchText(text)).toEqual([]);
    },
  );

  it("returns distinct, valid places for any text", () => {
    const word = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("st", "12", "b", "belfast", "the", "centrl"),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 20 }), (words) => {
        const places = placeSchema.array().parse(searchText(words.join(" ")));
        expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
      }),
    );
  });
});
