import {
  createPositionPlace,
  formatInstant,
  isTransitLeg,
  planRequestSchema,
  resolveRegionalTime,
  toRideReference,
} from "@thonder/domain";
import { planJourneys, refreshRides } from "@thonder/transit";

import { buildTestDataset } from "../datasets/buildTestDataset";
import { getTestPosition, type TestStopOptions } from "../datasets/buildTestNetwork";
import { buildTestOverlay, type TestTripUpdate } from "../datasets/buildTestOverlay";
import { TEST_DATE } from "../support/testTime";

export const JOURNEY_TIMETABLE = `
  8A     A 08:00  B 08:05  C 08:10
  Coast  D 08:16  E 08:25  F 08:32  G 08:40
  Coast  D 09:11  E 09:20  F 09:27  G 09:35
`;

export const JOURNEY_STOPS: Record<string, TestStopOptions> = {
  A: { at: [0, 0] },
  B: { at: [3000, 0] },
  C: { at: [6000, 0] },
  D: { at: [6000, 123] },
  E: { at: [9000, 0] },
  F: { at: [12_000, 0] },
  G: { at: [15_000, 0] },
};

export function getTestTimeMs(clockTime: string) {
  return resolveRegionalTime(TEST_DATE, clockTime);
}

export function buildJourneyDataset(
  text = JOURNEY_TIMETABLE,
  stops: Record<string, TestStopOptions> = JOURNEY_STOPS,
) {
  return buildTestDataset(text, { stops, lines: { Coast: { serviceType: "nationalRail" } } });
}

/** Walk at 07:55, the 8A from A to C, a 2-minute walk, the train from D to G, and a walk to 08:45. */
export function buildTestJourney() {
  const dataset = buildJourneyDataset();
  const request = planRequestSchema.parse({
    from: { ...createPositionPlace(getTestPosition(0, 307.6), "1 Elm Street"), category: "house" },
    to: { ...createPositionPlace(getTestPosition(15_000, 307.6), "Museum"), category: "poi" },
    time: formatInstant(getTestTimeMs("07:30")),
  });
  const [itinerary] = planJourneys(dataset, request).itineraries;
  const rides = itinerary.legs.filter(isTransitLeg).map(toRideReference);

  function buildOverlay(...tripUpdates: Omit<TestTripUpdate, "date">[]) {
    return buildTestOverlay(
      dataset,
      tripUpdates.map((update) => ({ ...update, date: TEST_DATE })),
    );
  }
  function getUpdates(...tripUpdates: Omit<TestTripUpdate, "date">[]) {
    return refreshRides(dataset, rides, buildOverlay(...tripUpdates));
  }
  return { dataset, request, itinerary, rides, buildOverlay, getUpdates };
}
