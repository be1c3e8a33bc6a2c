import { isTransitLeg, type Leg, type TransitLeg } from "../planning/itinerary";
import { isMissedChange, listChanges } from "./changes";
import type { RideUpdate } from "./ride";

export interface JourneyProblem {
  cause: Exclude<RideUpdate["status"], "running"> | "missedChange";
  /** The ride that cannot be taken as planned, and its index in `Itinerary.legs`. */
  ride: TransitLeg;
  legIndex: number;
  previousRide: TransitLeg | undefined;
}

/** Returns the first ride that fails. `legs` are those to which `updates` have been applied. */
export function findJourneyProblem(
  legs: readonly Leg[],
  updates: readonly RideUpdate[],
): JourneyProblem | null {
  const rides = legs.filter(isTransitLeg);
  const missedRide = listChanges(legs).find(isMissedChange)?.departing;
  for (const [rideIndex, ride] of rides.entries()) {
    const status = updates[rideIndex]?.status ?? "running";
    if (status === "running" && ride !== missedRide) continue;
    return {
      cause: status === "running" ? "missedChange" : status,
      ride,
      legIndex: legs.indexOf(ride),
      previousRide: rides[rideIndex - 1],
    };
  }
  return null;
}
