import {
  formatInstant,
  type Itinerary,
  MINUTE_MS,
  type PlanRequest,
  toEpochMs,
} from "@thonder/domain";

import { hasRide } from "@/lib/rides";

export type ResultsPage = Pick<PlanRequest, "time" | "timeMode">;

/** Returns null without a timetabled itinerary, since a walk or ride is the same at any time. */
export function getAdjacentPages(
  itineraries: Itinerary[],
): Record<"earlier" | "later", ResultsPage> | null {
  const timetabled = itineraries.filter(hasRide);
  if (timetabled.length === 0) return null;
  const firstArrivalMs = Math.min(...timetabled.map(({ arriveAt }) => toEpochMs(arriveAt)));
  const lastDepartureMs = Math.max(...timetabled.map(({ departAt }) => toEpochMs(departAt)));
  return {
    earlier: { timeMode: "arrive", time: formatInstant(firstArrivalMs - MINUTE_MS) },
    later: { timeMode: "depart", time: formatInstant(lastDepartureMs + MINUTE_MS) },
  };
}
