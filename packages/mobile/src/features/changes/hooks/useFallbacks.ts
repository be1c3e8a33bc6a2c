import {
  type Change,
  getLegArrival,
  isTransitLeg,
  type Itinerary,
  listTightChanges,
  MINUTE_MS,
  type PlanRequest,
  toMissedDeparture,
} from "@thonder/domain";

import { useApiQuery } from "@/api/useApiQuery";
import { useNow } from "@/hooks/useNow";
import { omitParkAndRide } from "@/lib/getReturnSearch";
import { getRideOptions } from "@/lib/rides";

import { describeFallback, type FallbackDescription } from "../lib/describeFallback";

interface Fallbacks {
  isLoading: boolean;
  findFallback: (change: Change) => FallbackDescription | undefined;
}

function usesBike({ legs }: Itinerary): boolean {
  return legs.some(({ mode }) => mode === "bike");
}

/** `itinerary` has a tight change. It shares one request with the others in `itineraries`. */
export function useFallbacks(
  request: PlanRequest,
  itinerary: Itinerary,
  itineraries: Itinerary[],
): Fallbacks {
  const nowMs = useNow();
  const { from, ...options } = getRideOptions(request, itinerary);
  // A bike gives an itinerary its own destination and modes.
  const batch = usesBike(itinerary) ? [itinerary] : itineraries.filter((other) => !usesBike(other));
  const missedDepartures = batch
    .flatMap(({ legs }) => listTightChanges(legs, request.extraChangeMinutes))
    .map(toMissedDeparture);
  const modes = options.parkedAt ? options.modes : omitParkAndRide(options.modes);
  const { data, isFetching } = useApiQuery(
    "findFallbacks",
    { ...options, modes, missedDepartures },
    { pollIntervalMs: MINUTE_MS, staleTimeMs: MINUTE_MS },
  );

  const lastRide = itinerary.legs.filter(isTransitLeg).at(-1);
  const plannedArrival =
    options.to !== request.to && lastRide ? getLegArrival(lastRide) : itinerary.arriveAt;

  function findFallback(change: Change): FallbackDescription | undefined {
    const missed = toMissedDeparture(change);
    const fallback = data?.fallbacks.find(
      ({ stopId, departAt }) => stopId === missed.stopId && departAt === missed.departAt,
    );
    return fallback && describeFallback(fallback, plannedArrival, nowMs);
  }

  return { isLoading: isFetching && !data, findFallback };
}
