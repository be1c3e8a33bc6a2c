import fc from "fast-check";
import { expect, it } from "vitest";

import { formatInstant, MINUTE_MS } from "../time";
import { findQuietHoursEndMs, isInQuietHours } from "./quietHours";

it.each([
  ["before the start", "22:00", "07:00", "2027-01-13T21:59:59Z", null],
  ["at the start", "22:00", "07:00", "2027-01-13T22:00:00Z", "2027-01-14T07:00:00Z"],
  ["after midnight", "22:00", "07:00", "2027-01-14T06:59:59Z", "2027-01-14T07:00:00Z"],
  ["at the end", "22:00", "07:00", "2027-01-14T07:00:00Z", null],
  ["within one hour", "13:10", "13:40", "2027-01-13T13:20:00Z", "2027-01-13T13:40:00Z"],
  ["in summer time", "22:00", "07:00", "2027-07-01T21:00:00Z", "2027-07-02T06:00:00Z"],
  ["with equal times", "07:00", "07:00", "2027-01-13T07:00:00Z", null],
  ["when unset", null, null, "2027-01-13T03:00:00Z", null],
  ["as the clocks go forward", "22:00", "07:00", "2027-03-27T23:00:00Z", "2027-03-28T06:00:00Z"],
  ["as the clocks go back", "22:00", "07:00", "2027-10-30T22:00:00Z", "2027-10-31T07:00:00Z"],
  ["when the end is skipped", "22:00", "01:30", "2027-03-28T00:30:00Z", "2027-03-28T01:00:00Z"],
  ["in the repeated hour", "22:00", "01:30", "2027-10-31T01:10:00Z", "2027-10-31T01:30:00Z"],
])("finds the end of quiet hours %s", (_description, quietStart, quietEnd, now, expected) => {
  expect(findQuietHoursEndMs({ quietStart, quietEnd }, Date.parse(now))).toBe(
    expected && Date.parse(expected),
  );
});

it("always ends quiet hours at a later boundary, around both clock changes", () => {
  const time = fc.nat(143).map((index) => formatInstant(index * 10 * MINUTE_MS).slice(11, 16));
  const day = fc.constantFrom("2027-03-27T12:00:00Z", "2027-10-30T12:00:00Z");
  fc.assert(
    fc.property(time, time, day, fc.nat(1440), (quietStart, quietEnd, start, minutes) => {
      const quietHours = { quietStart, quietEnd };
      const nowMs = Date.parse(start) + minutes * MINUTE_MS;
      fc.pre(isInQuietHours(quietHours, nowMs));
      const endMs = findQuietHoursEndMs(quietHours, nowMs)!;
      expect(endMs).toBeGreaterThan(nowMs);
      expect([endMs - 1, endMs].map((epochMs) => isInQuietHours(quietHours, epochMs))).toEqual([
        true,
        false,
      ]);
    }),
    { numRuns: 500 },
  );
});
