import type { Leg } from "@thonder/domain";

import { countMinutesBetween } from "./format";

/** Returns the live departure time of `leg`, or else the timetabled one. */
export function getLegDeparture(leg: Leg): string {
  return leg.expectedDepart ?? leg.depart;
}

/** Returns the live arrival time of `leg`, or else the timetabled one. */
export function getLegArrival(leg: Leg): string {
  return leg.expectedArrive ?? leg.arrive;
}

export function getLegMinutes(leg: Leg): number {
  return Math.max(1, countMinutesBetween(getLegDeparture(leg), getLegArrival(leg)));
}
