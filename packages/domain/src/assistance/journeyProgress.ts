import {
  getLegArrival,
  getLegDeparture,
  type IntermediateStop,
  isTransitLeg,
  type Leg,
  type StreetLeg,
  type TransitLeg,
} from "../planning/itinerary";
import { toEpochMs } from "../time/instant";

export type JourneyProgress = { legIndex: number } & (
  | { phase: "upcoming" }
  | { phase: "street"; leg: StreetLeg }
  | { phase: "waiting"; leg: TransitLeg }
  /** `remainingStopCount` includes the stop at which the traveller alights. */
  | { phase: "riding"; leg: TransitLeg; remainingStopCount: number; nextStopName: string }
  | { phase: "arrived" }
);

export function listRemainingStops(
  { intermediateStops }: TransitLeg,
  nowMs: number,
): IntermediateStop[] {
  return intermediateStops.filter(
    ({ scheduled, expected }) => toEpochMs(expected ?? scheduled) > nowMs,
  );
}

/** Returns where the times of `legs` put the traveller at `nowMs`. It uses no position. */
export function getJourneyProgress(legs: readonly Leg[], nowMs: number): JourneyProgress {
  if (nowMs < toEpochMs(getLegDeparture(legs[0]))) return { phase: "upcoming", legIndex: 0 };
  const legIndex = legs.findIndex((leg) => nowMs < toEpochMs(getLegArrival(leg)));
  if (legIndex === -1) return { phase: "arrived", legIndex: legs.length };

  const leg = legs[legIndex];
  if (!isTransitLeg(leg)) return { phase: "street", legIndex, leg };
  if (nowMs < toEpochMs(getLegDeparture(leg))) return { phase: "waiting", legIndex, leg };
  const remainingStops = listRemainingStops(leg, nowMs);
  return {
    phase: "riding",
    legIndex,
    leg,
    remainingStopCount: remainingStops.length + 1,
    nextStopName: remainingStops.at(0)?.name ?? leg.toName,
  };
}
