import { isTransitLeg, planRequestSchema, toRideReference } from "@thonder/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import {
  buildJourneyDataset,
  buildTestJourney,
  JOURNEY_TIMETABLE,
} from "../../../../test/assistance/buildTestJourney";
import { getTestStop } from "../../../../test/datasets/getTestStop";
import { describeItinerary } from "../../../../test/datasets/planTestJourneys";
import {
  compileRandomTimetable,
  RANDOM_STOP_KEYS,
  randomTimetable,
} from "../../../../test/datasets/randomTimetable";
import { planJourneys } from "../planning";
import { resolveItinerary } from "./resolveItinerary";

const { dataset, request, itinerary, rides, buildOverlay } = buildTestJourney();

it("builds the planned itinerary even where the caller's change time would hide it", () => {
  expect(resolveItinerary(dataset, { ...request, extraChangeMinutes: 10, rides })).toEqual(
    itinerary,
  );
});

it("returns null for a cancellation, a missed change or a retimed trip", () => {
  const resolveWith = (tripUpdate) =>
    resolveItinerary(dataset, { ...request, rides }, buildOverlay(tripUpdate));
  expect(resolveWith({ trip: "Coast-1", cancelled: true })).toBeNull();
  expect(resolveWith({ trip: "8A-1", delayMinutes: [5] })).toBeNull();
  expect(resolveWith({ trip: "8A-1", delayMinutes: [3] })).toMatchObject({ id: itinerary.id });
  const retimedDataset = buildJourneyDataset(JOURNEY_TIMETABLE.replace("08:16", "08:18"));
  expect(resolveItinerary(retimedDataset, { ...request, rides })).toBeNull();
});

it("rebuilds every itinerary that a plan returns on random timetables", () => {
  const stopPair = fc.uniqueArray(fc.constantFrom(...RANDOM_STOP_KEYS), {
    minLength: 2,
    maxLength: 2,
  });
  let itineraryCount = 0;
  fc.assert(
    fc.property(
      randomTimetable,
      fc.array(stopPair, { minLength: 4, maxLength: 4 }),
      (timetable, stopPairs) => {
        const { dataset, overlay } = compileRandomTimetable(timetable);
        for (const stopKeys of stopPairs) {
          const [from, to] = stopKeys.map((key) => getTestStop(dataset, key));
          const request = planRequestSchema.parse({
            from,
            to,
            time: `${timetable.date}T21:00:00Z`,
          });
          for (const planned of planJourneys(dataset, request, overlay).itineraries) {
            const rides = planned.legs.filter(isTransitLeg).map(toRideReference);
            if (rides.length === 0) continue;
            const resolved = resolveItinerary(dataset, { ...request, rides }, overlay);
            expect(resolved && describeItinerary(resolved)).toBe(describeItinerary(planned));
            itineraryCount++;
          }
        }
      },
    ),
    { numRuns: 60 },
  );
  expect(itineraryCount).toBeGreaterThan(100);
});
