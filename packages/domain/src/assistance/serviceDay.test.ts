import fc from "fast-check";
import { expect, it } from "vitest";

import { HOUR_MS } from "../time/instant";
import { getServiceDate, getServicePeriod } from "./serviceDay";

it("changes date at 04:00 regional time", () => {
  expect(getServiceDate("2027-07-02T02:59:00Z")).toBe("2027-07-01");
  expect(getServiceDate("2027-07-02T03:00:00Z")).toBe("2027-07-02");
});

it("puts each instant around a clock change inside the period of its service date", () => {
  const clockChange = fc.constantFrom("2027-03-28T01:00:00Z", "2027-10-31T01:00:00Z");
  fc.assert(
    fc.property(
      clockChange,
      fc.noBias(fc.integer({ min: -24 * HOUR_MS, max: 6 * HOUR_MS })),
      (instant, offsetMs) => {
        const timeMs = Date.parse(instant) + offsetMs;
        const { startMs, endMs } = getServicePeriod(getServiceDate(timeMs));
        expect(timeMs).toBeGreaterThanOrEqual(startMs);
        expect(timeMs).toBeLessThan(endMs);
      },
    ),
  );
});
