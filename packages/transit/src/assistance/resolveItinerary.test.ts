import { isTransitLeg, planRequestSchema, toRideReference } from "@thonder/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import {
  buildJourneyDataset,
  buildTestJourney,
  JOURNEY_TIMETABLE,
} from "../../../../test/assistance/buildTestJourney";
import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { buildTestOverlay } from "../../../../test/datasets/buildTestOverlay";
import { getTestStop } from "../../../../test/datasets/getTestStop";
import { parseTestTimetable } from "../../../../test/datasets/parseTestTimetable";
import { describeItinerary, planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import {
  compileRandomTimetable,
  RANDOM_STOP_KEYS,
  randomTimetable,
} from "../../../../test/datasets/randomTimetable";
import { TEST_DATE } from "../../../../test/support/testTime";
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

it("keeps the walk to a continuation of the trip that the traveller left early", () => {
  const blockDataset = buildTestDataset(
    "in A 08:00 B 08:10 C 08:30 block=1\nout C 08:30 D 08:50 block=1",
    { stops: { C: { at: [3000, 300] } } },
  );
  const overlay = buildTestOverlay(blockDataset, [
    { trip: "in-1", date: TEST_DATE, delayMinutes: [1] },
  ]);
  const [planned] = planTestJourneys(blockDataset, "A", "D", "08:00", { overlay }).itineraries;
  const [from, to] = ["A", "D"].map((key) => getTestStop(blockDataset, key));
  const references = planned.legs.filter(isTransitLeg).map(toRideReference);

  expect(describeItinerary(planned)).toBe("A 08:01 in B 08:11, walk 390 m, C 08:30 out D 08:50");
  expect(
    resolveItinerary(blockDataset, { ...request, from, to, rides: references }, overlay),
  ).toEqual(planned);
});

/**
 * Returns the trips with a varying delay that call twice at one stop at one timetable time. A ride
 * reference cannot tell those calls apart, although their expected times may differ.
 */
function listAmbiguousTripIds({ text, updates }) {
  return parseTestTimetable(text).flatMap(({ id, stopTimes }) => {
    const callKeys = stopTimes.map(({ stopKey, arrivalSeconds }) => `${stopKey} ${arrivalSeconds}`);
    const delays = new Set(updates.find(({ trip }) => trip === id)?.delayMinutes);
    return delays.size > 1 && new Set(callKeys).size < callKeys.length ? `test:${id}` : [];
  });
}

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
        const ambiguousTripIds = listAmbiguousTripIds(timetable);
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
            if (rides.some(({ tripId }) => ambiguousTripIds.includes(tripId))) continue;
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
