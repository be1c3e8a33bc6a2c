import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatInstant } from "./instant";
import {
  countDaysUntil,
  formatRegionalTime,
  getRegionalDate,
  resolveRegionalTime,
} from "./regionalTime";

describe("regional time", () => {
  it.each([
    ["2027-01-13", "08:00", "2027-01-13T08:00:00.000Z"],
    ["2027-03-28", "08:00", "2027-03-28T07:00:00.000Z"],
    ["2027-03-28", "01:30", "2027-03-28T01:30:00.000Z"],
    ["2027-10-31", "01:30", "2027-10-31T00:30:00.000Z"],
    ["2027-10-31", "08:00", "2027-10-31T08:00:00.000Z"],
  ])("resolves %s %s to %s", (calendarDate, clockTime, expected) => {
    expect(formatInstant(resolveRegionalTime(calendarDate, clockTime))).toBe(expected);
  });

  it("counts days from the regional date, not the UTC date", () => {
    expect(countDaysUntil("2027-07-02", "2027-06-30T23:30:00Z")).toBe(1);
  });

  it("agrees with Intl.DateTimeFormat", () => {
    const formatter = new Intl.DateTimeFormat("sv-SE", {
      timeZone: "Europe/London",
      dateStyle: "short",
      timeStyle: "short",
    });
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }), (epochMs) => {
        expect(`${getRegionalDate(epochMs)} ${formatRegionalTime(epochMs)}`).toBe(
          formatter.format(epochMs),
        );
      }),
    );
  });
});
