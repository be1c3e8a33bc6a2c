import type { Itinerary } from "../planning/itinerary";
import { MINUTE_MS, toEpochMs } from "../time/instant";
import { omitLiveData } from "./applyRideUpdates";

export type ItineraryTag = "fastest" | "fewestChanges" | "leastWalking";

interface Criterion {
  tag: ItineraryTag;
  getCost: (itinerary: Itinerary) => number;
  /** The least advantage over another itinerary that a traveller would notice. */
  minAdvantage: number;
}

/** Counts from the timetable start, so that a late first ride does not make a journey look faster. */
function getTravelMinutes(itinerary: Itinerary): number {
  const startMs = toEpochMs(omitLiveData(itinerary).departAt);
  return Math.round((toEpochMs(itinerary.arriveAt) - startMs) / MINUTE_MS);
}

const CRITERIA: readonly Criterion[] = [
  { tag: "fastest", getCost: getTravelMinutes, minAdvantage: 2 },
  { tag: "fewestChanges", getCost: ({ changes }) => changes, minAdvantage: 1 },
  { tag: "leastWalking", getCost: ({ walkMinutes }) => walkMinutes, minAdvantage: 2 },
];

/** Returns each criterion on which `itinerary` is the best, and clearly beats half of the results. */
export function listItineraryTags(
  itinerary: Itinerary,
  itineraries: readonly Itinerary[],
): ItineraryTag[] {
  return CRITERIA.filter(({ getCost, minAdvantage }) => {
    const advantages = itineraries.map((other) => getCost(other) - getCost(itinerary));
    const beatenCount = advantages.filter((advantage) => advantage >= minAdvantage).length;
    return Math.min(...advantages) >= 0 && beatenCount >= itineraries.length / 2;
  }).map(({ tag }) => tag);
}
