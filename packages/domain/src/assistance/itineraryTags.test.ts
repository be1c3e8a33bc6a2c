import { expect, it } from "vitest";

import { buildTestJourney } from "../../../../test/assistance/buildTestJourney";
import { formatInstant, MINUTE_MS } from "../time/instant";
import { applyRideUpdates } from "./applyRideUpdates";
import { listItineraryTags } from "./itineraryTags";

function listAllTags(...rows) {
  const itineraries = rows.map(([minutes, changes, walkMinutes]) => ({
    legs: [],
    departAt: formatInstant(0),
    arriveAt: formatInstant(minutes * MINUTE_MS),
    changes,
    walkMinutes,
  }));
  return itineraries.map((itinerary) => listItineraryTags(itinerary, itineraries));
}

it("tags the best result on each criterion", () => {
  expect(listAllTags([40, 1, 12], [55, 0, 15], [50, 2, 3])).toEqual([
    ["fastest"],
    ["fewestChanges"],
    ["leastWalking"],
  ]);
});

it("tags nothing when the results are alike, or when most share the best value", () => {
  expect(listAllTags([40, 0, 5]).flat()).toEqual([]);
  expect(listAllTags([40, 0, 5], [41, 0, 6]).flat()).toEqual([]);
  expect(listAllTags([40, 0, 5], [40, 0, 5], [60, 1, 20]).flat()).toEqual([]);
});

it("does not call a journey the fastest because its first ride is late", () => {
  const { itinerary, getUpdates } = buildTestJourney();
  const delayed = applyRideUpdates(itinerary, getUpdates({ trip: "8A-1", delayMinutes: [3] }));
  expect(listItineraryTags(delayed, [delayed, itinerary])).toEqual([]);
});
