import { expect, it } from "vitest";

import { buildTestJourney } from "../../../../test/assistance/buildTestJourney";
import { MINUTE_MS } from "../time/instant";
import { applyRideUpdates } from "./applyRideUpdates";
import { isLastOfDay, listChanges, listTightChanges } from "./changes";

const { itinerary, getUpdates } = buildTestJourney();

it("leaves the walk out of the time to spare", () => {
  expect(listChanges(itinerary.legs)).toMatchObject([
    { legIndex: 3, departing: { line: "Coast" }, spareMs: 4 * MINUTE_MS },
  ]);
});

it("does not count staying on board as a change", () => {
  expect(listChanges(itinerary.legs.map((leg) => ({ ...leg, staysOnBoard: true })))).toEqual([]);
});

it.each([
  ["8A-1", 0, 0, 1],
  ["8A-1", 4, 0, 1],
  ["8A-1", 5, 0, 0],
  ["Coast-1", 1, 0, 0],
  ["Coast-1", 1, 10, 1],
])(
  "with %s delayed by %i min and %i extra minutes, finds %i tight changes",
  (trip, delay, extraChangeMinutes, expectedCount) => {
    const { legs } = applyRideUpdates(itinerary, getUpdates({ trip, delayMinutes: [delay] }));
    expect(listTightChanges(legs, extraChangeMinutes)).toHaveLength(expectedCount);
  },
);

it("does not call a night bus the last one when the next follows soon after 04:00", () => {
  const fallback = {
    departAt: "2027-01-13T03:40:00Z",
    journey: { arriveAt: "2027-01-13T04:30:00Z" },
  };
  expect(isLastOfDay(fallback, "2027-01-13T04:00:00Z")).toBe(false);
});
