import {
  applyRideUpdates,
  findJourneyProblem,
  getJourneyProgress,
  getLegArrival,
  HOUR_MS,
  isLiveDataExpired,
  type Itinerary,
  type JourneyProblem,
  type JourneyProgress,
  MINUTE_MS,
  omitLiveData,
  toEpochMs,
} from "@thonder/domain";

import type { SavedJourney } from "@/store/savedJourneysStore";

const RETENTION_MS = 30 * MINUTE_MS;
/** Without a refresh since the arrival time, the traveller may be on a vehicle that is very late. */
const UNCONFIRMED_RETENTION_MS = 2 * HOUR_MS;

export interface JourneyState {
  itinerary: Itinerary;
  problem: JourneyProblem | null;
  /** Null once the traveller has reached the ride that cannot be taken. */
  progress: JourneyProgress | null;
}

/** A problem holds until a refresh clears it, even after the prediction behind it has expired. */
export function findSavedProblem({ itinerary, updates }: SavedJourney): JourneyProblem | null {
  return findJourneyProblem(applyRideUpdates(itinerary, updates).legs, updates);
}

export function getJourneyState(journey: SavedJourney, nowMs: number): JourneyState {
  const lastKnown = applyRideUpdates(journey.itinerary, journey.updates);
  const itinerary = isLiveDataExpired(journey.updatedAtMs, nowMs)
    ? omitLiveData(lastKnown)
    : lastKnown;
  const problem = findSavedProblem(journey);
  const progress = getJourneyProgress(itinerary.legs, nowMs);
  const hasRideBeforeProblem =
    problem?.previousRide !== undefined &&
    nowMs < toEpochMs(getLegArrival(problem.previousRide)) &&
    progress.legIndex < problem.legIndex;
  return {
    itinerary,
    problem,
    progress: problem === null || hasRideBeforeProblem ? progress : null,
  };
}

export function isJourneyExpired(
  { itinerary, updates, updatedAtMs }: SavedJourney,
  nowMs: number,
): boolean {
  // After a missed change, an earlier leg can end last.
  const endMs = Math.max(
    ...applyRideUpdates(itinerary, updates).legs.map((leg) => toEpochMs(getLegArrival(leg))),
  );
  return nowMs >= endMs + (updatedAtMs >= endMs ? RETENTION_MS : UNCONFIRMED_RETENTION_MS);
}
