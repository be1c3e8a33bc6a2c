import fc from "fast-check";
import Papa from "papaparse";
import { expect, it } from "vitest";

import { createDamagedTextArbitrary } from "../../../../test/support/createDamagedTextArbitrary";
import { ImportError } from "../report";
import { parseMoneyMinor } from "./numberCells";
import { parseSpreadsheet } from "./parseSpreadsheet";

const COLUMNS = { required: ["station", "day_return"], optional: ["note"] } as const;
const CLEAN_TEXT = "station,day_return\nLarne Town,14.50\nNewry,23\n";

async function parsePrices(text: string) {
  const rows = await parseSpreadsheet(text, "fares.csv", COLUMNS);
  return rows.map(
    (row) => `${row.requireText("station")} ${row.parse("day_return", parseMoneyMinor)}`,
  );
}

it.each([
  ["the clean table", CLEAN_TEXT],
  ["semicolons and decimal commas", "station;day_return\nLarne Town;14,50\nNewry;23,00"],
  ["tabs and pound signs", "station\tday_return\nLarne Town\t£14.50\nNewry\t£ 23"],
  ["a separator hint", "sep=;\nstation;day_return\nLarne Town;14,5\nNewry;23"],
  [
    "other case, order and spacing",
    " Day Return , STATION ,extra\n14.50, Larne\u00A0 Town ,x\n23,Newry,",
  ],
  [
    "titles and empty rows",
    `Fares; by station, 2027\nStation\n,,\n${CLEAN_TEXT.replaceAll("\n", "\n,\n\n")}`,
  ],
  ["a repeated header", "station,day_return\nLarne Town,14.50\nstation,day_return\nNewry,23"],
  ["mixed line endings", "station,day_return\r\nLarne Town,14.50\rNewry,23\n"],
  ["trailing delimiters", "station,day_return\nLarne Town,14.50,,\nNewry,23,"],
])("reads %s", async (_label, text) => {
  expect(await parsePrices(text)).toEqual(["Larne Town 1450", "Newry 2300"]);
});

it.each([
  ["fares.csv: is empty", " \n"],
  ["fares.csv: is empty", ",,\n,,\n"],
  [
    'fares.csv line 2: header "station,price" has no column "day_return"',
    "Fares\nstation;price\nNewry;23",
  ],
  ['fares.csv line 1: column "station" appears twice', "station,day_return,Station\n"],
  [
    'fares.csv line 2: "Larne,14,50" has 3 values but the header has 2',
    "station,day_return\nLarne,14,50",
  ],
  [
    'fares.csv line 6: Day Return "free" is not a number',
    'Fares\nstation,Day Return\n"Larne\nTown",1\n\nNewry,free',
  ],
  ["fares.csv line 2: day_return is empty", "station,day_return\nNewry"],
  ["fares.csv line 2: row exceeds the limit", `station,day_return\n"${"x,1\n".repeat(400_000)}`],
])("refuses a table with: %s", async (expectedMessage, text) => {
  await expect(parsePrices(text)).rejects.toThrow(expectedMessage);
});

it("accepts the first of a column's header names that is present", async () => {
  const [row] = await parseSpreadsheet("y,Latitude\n1,2", "places.csv", {
    required: ["lat"],
    headerNames: { lat: ["lat", "latitude", "y"] },
  });
  expect(row.getText("lat")).toBe("2");
});

it("keeps characters and line numbers intact across chunks", async () => {
  const rows = await parseSpreadsheet(
    `station,day_return\n${'"Dún\nLaoghaire 🚆","£1"\n'.repeat(20_000)}`,
    "fares.csv",
    COLUMNS,
  );
  expect(new Set(rows.map((row) => row.getText("station")))).toEqual(new Set(["Dún Laoghaire 🚆"]));
  expect(rows.at(-1)?.lineNumber).toBe(40_000);
});

it("reads back any cells that a spreadsheet writes", async () => {
  const cell = fc.stringMatching(/^[a-z,;|"'£]{1,8}$/);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell)),
      fc.constantFrom(",", ";", "\t", "|"),
      async (records, delimiter) => {
        const text = Papa.unparse([COLUMNS.required, ...records], { delimiter });
        const rows = await parseSpreadsheet(text, "fares.csv", COLUMNS);
        expect(rows.map(({ cells }) => cells)).toEqual(records);
      },
    ),
  );
});

it("gives rows or an ImportError for any damaged table", async () => {
  await fc.assert(
    fc.asyncProperty(createDamagedTextArbitrary(CLEAN_TEXT), async (text) => {
      const result = await parsePrices(text).catch((error) => error);
      if (!Array.isArray(result)) expect(result).toBeInstanceOf(ImportError);
    }),
    { numRuns: 500 },
  );
});
