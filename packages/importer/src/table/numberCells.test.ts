import fc from "fast-check";
import { expect, it } from "vitest";

import {
  parseCount,
  parseLatitude,
  parseLongitude,
  parseMoneyMinor,
  parseNumber,
} from "./numberCells";

it.each([
  ["1,5", parseNumber, 1.5],
  ["0,125", parseNumber, 0.125],
  ["1.234,5", parseNumber, 1234.5],
  ["1,234,567", parseNumber, 1_234_567],
  ["1,200", parseCount, 1200],
  ["1 200", parseCount, 1200],
  ["120,00", parseCount, 120],
  ["£9.60", parseMoneyMinor, 960],
  ["9,6 £", parseMoneyMinor, 960],
  ["GBP 23", parseMoneyMinor, 2300],
  ["9.6000000000001", parseMoneyMinor, 960],
  ["54,597", parseLatitude, 54.597],
  ["−5.93°", parseLongitude, -5.93],
])("parses %s", (text, parseCell, expected) => {
  expect(parseCell(text)).toBe(expected);
});

it.each([
  ["1,234", parseNumber, "is ambiguous"],
  ["0x10", parseNumber, "is not a number"],
  ["1e999", parseNumber, "is not a number"],
  ["1.5", parseCount, "is not a non-negative integer"],
  ["14.500", parseMoneyMinor, "is ambiguous"],
  ["€14.50", parseMoneyMinor, "is not an amount in pounds"],
  ["-1", parseMoneyMinor, "is negative"],
  ["0.125", parseMoneyMinor, "is not a whole number of pence"],
  ["374065.17", parseLatitude, "is not a latitude"],
])("refuses %s", (text, parseCell, expectedReason) => {
  expect(parseCell(text)).toEqual({ reason: expect.stringContaining(expectedReason) });
});

it("reads back any amount as a British, German or French spreadsheet formats it", () => {
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      fc.constantFrom("en-GB", "de-DE", "fr-FR"),
      (amountMinor, locale) => {
        const text = (amountMinor / 100).toLocaleString(locale, {
          style: "currency",
          currency: "GBP",
          currencyDisplay: "narrowSymbol",
        });
        expect(parseMoneyMinor(text)).toBe(amountMinor);
      },
    ),
  );
});
