import {
  formatInstant,
  getLegArrival,
  getLegDeparture,
  type JourneyProblem,
  listRemainingStops,
  MINUTE_MS,
  type Place,
  toEpochMs,
} from "@thonder/domain";

import { omitParkAndRide } from "@/lib/getReturnSearch";
import type { PlanSearch } from "@/lib/planLink";
import { getRidePlace, getTransitEnd } from "@/lib/rides";
import type { SavedJourney } from "@/store/savedJourneysStore";

/** A search from a stop adds no change time of its own. */
const ALIGHTING_MS = 2 * MINUTE_MS;

interface ChangePoint {
  place: Place;
  readyAtMs: number;
}

function getChangePoint({ cause, ride, previousRide }: JourneyProblem, nowMs: number): ChangePoint {
  const isOnBoard = cause === "alightingSkipped" && nowMs >= toEpochMs(getLegDeparture(ride));
  const lastCall = listRemainingStops(ride, nowMs).at(-1);
  if (isOnBoard && lastCall) {
    return {
      // The server finds the stop by its id; an intermediate stop carries no position.
      place: { ...getRidePlace(ride, "to"), id: lastCall.stopId, name: lastCall.name },
      readyAtMs: toEpochMs(lastCall.expected ?? lastCall.scheduled) + ALIGHTING_MS,
    };
  }
  if (!previousRide)
    return { place: getRidePlace(ride, "from"), readyAtMs: toEpochMs(ride.depart) };
  return {
    place: getRidePlace(previousRide, "to"),
    readyAtMs: toEpochMs(getLegArrival(previousRide)) + ALIGHTING_MS,
  };
}

/** Returns the search from the last stop that the traveller can still reach as planned. */
function getChangePointSearch(
  { request, itinerary }: SavedJourney,
  problem: JourneyProblem,
  nowMs: number,
): PlanSearch {
  const { place, readyAtMs } = getChangePoint(problem, nowMs);
  // From here on, a car or bike that was left at the first stop is out of reach.
  const hasBikeAhead = getTransitEnd(itinerary, "to").streetModes.includes("bike");
  const modes = request.modes.filter((mode) => mode !== "bike" || hasBikeAhead);
  return {
    ...request,
    timeMode: "depart",
    from: place,
    time: readyAtMs > nowMs ? formatInstant(readyAtMs) : null,
    modes: request.parkedAt ? modes : omitParkAndRide(modes),
  };
}

/** Lists the search from the change point, and before setting off also the one from the start. */
export function listReplanSearches(
  journey: SavedJourney,
  problem: JourneyProblem,
  nowMs: number,
): PlanSearch[] {
  const { request, itinerary } = journey;
  const changePointSearch = getChangePointSearch(journey, problem, nowMs);
  if (nowMs >= toEpochMs(itinerary.departAt)) return [changePointSearch];

  // The original search also offers the journeys that leave earlier.
  const startSearch: PlanSearch =
    toEpochMs(request.time) > nowMs ? request : { ...request, time: null, timeMode: "depart" };
  return problem.previousRide ? [changePointSearch, startSearch] : [startSearch];
}
