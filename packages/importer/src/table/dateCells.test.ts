import { expect, it } from "vitest";

import { parseDate } from "./dateCells";

it.each([
  "2027-09-21",
  "2027/9/21",
  "20270921",
  "21/09/2027",
  "9/21/2027",
  "21.09.27",
  "21-Sep-27",
  "21st Sept 2027",
  "Tuesday, September 21, 2027",
  "2027-09-21 00:00:00",
])("parses %s", (text) => {
  expect(parseDate(text)).toBe("2027-09-21");
});

it("accepts a date whose day equals its month", () => {
  expect(parseDate("02/02/2027")).toBe("2027-02-02");
});

it.each([
  ["01/02/2027", "is ambiguous"],
  ["2027-02-30", "is not a date"],
  ["46400", "is not a date"],
])("refuses %s", (text, expectedReason) => {
  expect(parseDate(text)).toEqual({ reason: expect.stringContaining(expectedReason) });
});
