import { findFare, listFareStations } from "@thonder/transit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { buildFaresDataset, FARES_HEADER } from "../../../../test/tickets/buildFaresDataset";
import { BuildReport, ImportError } from "../report";

const CLEAN_TABLE = `${FARES_HEADER}\nBelfast Botanic,Helen's Bay,7.50,12.00,30.00,3.75,6.00,\n`;
const EXPECTED_PRICES = {
  adult: { single: 750, dayReturn: 1200, threeDaySelect: 3000 },
  child: { single: 375, dayReturn: 600, threeDaySelect: null },
};

function findPrices(dataset, origin, destination) {
  return findFare(dataset, {
    originStationId: `test:${origin}`,
    destStationId: `test:${destination}`,
  })?.prices;
}

it.each([
  ["clean", CLEAN_TABLE],
  ["ids", `${FARES_HEADER}\ntest:A,B,7.5,12,30,3.75,6,`],
  ["a platform id", `${FARES_HEADER}\nA1,test:B,7.5,12,30,3.75,6,`],
  ["loose names", `${FARES_HEADER}\n BOTANIC ,helens bay Rail Station,£7.50,£12,30,3.75,6,`],
  ["a repeated row", `${CLEAN_TABLE}A,B,7.5,12,30,3.75,6,`],
  [
    "a spreadsheet layout",
    "Fares 2027\r\n\r\nTo;From;Adult single (£);Adult day return;Adult three-day select;Child single;Child day return;Child three-day select\r\n;;;\r\nHelen’s Bay;Botanic;7,50;12,00;30;3,75;6;\r\n",
  ],
])("reads a table with %s, in both directions", async (_description, text) => {
  const dataset = await buildFaresDataset(text);
  expect([findPrices(dataset, "A", "B"), findPrices(dataset, "B", "A")]).toEqual([
    EXPECTED_PRICES,
    EXPECTED_PRICES,
  ]);
});

it("lets the opposite direction have prices of its own", async () => {
  const dataset = await buildFaresDataset(`${CLEAN_TABLE}B,A,9,,,,,`);
  expect([
    findPrices(dataset, "A", "B").adult.single,
    findPrices(dataset, "B", "A").adult.single,
  ]).toEqual([750, 900]);
});

it("lists stations by name, and reports the pairs that have no fare", async () => {
  const report = new BuildReport();
  const dataset = await buildFaresDataset(`${CLEAN_TABLE}Botanic,Bangor,9,,,,,`, report);
  expect(listFareStations(dataset).map(({ id }) => id)).toEqual(["test:C", "test:A", "test:B"]);
  expect(findPrices(dataset, "C", "B")).toBeUndefined();
  expect(report.warnings).toEqual(["pairs of fare stations without a fare: 1"]);
});

it.each([
  ["Botanic,Bangr,1,,,,,", 'line 3: destination "Bangr" is not the id or name of a station'],
  ["Botanic,Omagh,1,,,,,", 'line 3: destination "Omagh" is not the id or name of a station'],
  ["Newtown,Bangor,1,,,,,", "use one of these ids: test:D, test:E"],
  ["A1,Botanic,1,,,,,", "is the same station as the origin"],
  ["A,B,1,,,,,", "has other prices from this origin in fares.csv line 2"],
  ["A,C,0,,,,,", 'adult_single "0" is zero'],
  ["A,C,1450,,,,,", "prices are in pounds, not pence"],
  ["A,C,€5,,,,,", 'adult_single "€5"'],
  ["A,C,,,,,,", "has no price"],
  [",C,1,,,,,", "origin is empty"],
])("refuses the row %s", async (row, message) => {
  await expect(buildFaresDataset(CLEAN_TABLE + row)).rejects.toThrow(message);
});

it("refuses a table without rows", async () => {
  await expect(buildFaresDataset(FARES_HEADER)).rejects.toThrow(ImportError);
});

it("gives valid fares or an ImportError for any damaged table", async () => {
  const editArbitrary = fc.tuple(
    fc.nat(CLEAN_TABLE.length),
    fc.nat(6),
    fc.oneof(
      fc.constantFrom('"', ",", ";", "\n", "-", "1e9", "\0", "__proto__"),
      fc.string({ unit: "binary", maxLength: 3 }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), async (edits) => {
      const text = edits.reduce(
        (table, [index, deleteCount, insertion]) =>
          table.slice(0, index) + insertion + table.slice(index + deleteCount),
        CLEAN_TABLE,
      );
      const result = await buildFaresDataset(text).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(ImportError);
      else expect(listFareStations(result)).toHaveLength(2);
    }),
    { numRuns: 400 },
  );
});
