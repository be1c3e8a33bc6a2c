import {
  getLegArrival,
  getLegDeparture,
  isTransitLeg,
  type Leg,
  type TransitLeg,
} from "../planning/itinerary";
import { MINUTE_MS, toEpochMs } from "../time/instant";
import type { Fallback, MissedDeparture } from "./assistanceEndpoints";
import { getServiceDate, MAX_NIGHT_HEADWAY_MS } from "./serviceDay";

const TIGHT_CHANGE_MINUTES = 5;

/** A move from one vehicle to another. */
export interface Change {
  departing: TransitLeg;
  /** The index of `departing` in `Itinerary.legs`. */
  legIndex: number;
  /** The time left after the walk, by expected times. Negative when the change is missed. */
  spareMs: number;
}

export function listChanges(legs: readonly Leg[]): Change[] {
  const firstRideIndex = legs.findIndex(isTransitLeg);
  return legs.flatMap((leg, legIndex) => {
    if (!isTransitLeg(leg) || legIndex === firstRideIndex || leg.staysOnBoard) return [];
    const spareMs = toEpochMs(getLegDeparture(leg)) - toEpochMs(getLegArrival(legs[legIndex - 1]));
    return { departing: leg, legIndex, spareMs };
  });
}

export function isMissedChange({ spareMs }: Change): boolean {
  return spareMs < 0;
}

/** Returns the possible changes with under 5 minutes, or under `extraChangeMinutes`, to spare. */
export function listTightChanges(legs: readonly Leg[], extraChangeMinutes: number): Change[] {
  const minSpareMs = Math.max(TIGHT_CHANGE_MINUTES, extraChangeMinutes) * MINUTE_MS;
  return listChanges(legs).filter(
    (change) => !isMissedChange(change) && change.spareMs < minSpareMs,
  );
}

export function toMissedDeparture({ departing }: Change): MissedDeparture {
  return { stopId: departing.fromStopId, departAt: getLegDeparture(departing) };
}

/** True when missing the departure means an overnight wait instead of arriving at `plannedArrival`. */
export function isLastOfDay({ departAt, journey }: Fallback, plannedArrival: string): boolean {
  return (
    journey === null ||
    (getServiceDate(journey.arriveAt) > getServiceDate(departAt) &&
      toEpochMs(journey.arriveAt) - toEpochMs(plannedArrival) > MAX_NIGHT_HEADWAY_MS)
  );
}
