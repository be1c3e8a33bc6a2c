import fc from "fast-check";
import { expect, it } from "vitest";

import { buildTestJourney } from "../../../../test/assistance/buildTestJourney";
import { formatRegionalTime } from "../time/regionalTime";
import { applyRideUpdates, omitLiveData } from "./applyRideUpdates";

const { itinerary, getUpdates } = buildTestJourney();

function applyDelays(busMinutes, trainMinutes) {
  return applyRideUpdates(
    itinerary,
    getUpdates(
      { trip: "8A-1", delayMinutes: [busMinutes] },
      { trip: "Coast-1", delayMinutes: [trainMinutes] },
    ),
  );
}

it("moves each walk with the ride that it leads to or follows", () => {
  const { departAt, arriveAt, legs } = applyDelays(3, 10);
  const walkTimes = legs.filter(({ mode }) => mode === "walk").map(({ depart }) => depart);
  expect([departAt, ...walkTimes, arriveAt].map(formatRegionalTime)).toEqual([
    "07:58",
    "07:58",
    "08:13",
    "08:50",
    "08:55",
  ]);
});

it("restores the timetable after any delays", () => {
  const delay = fc.integer({ min: -3, max: 90 });
  fc.assert(
    fc.property(delay, delay, (busMinutes, trainMinutes) => {
      expect(omitLiveData(applyDelays(busMinutes, trainMinutes))).toEqual(itinerary);
    }),
  );
});
