import { getLegArrival, getLegDeparture, type Leg } from "@thonder/domain";

import { countMinutesBetween } from "./format";

export function getLegMinutes(leg: Leg): number {
  return Math.max(1, countMinutesBetween(getLegDeparture(leg), getLegArrival(leg)));
}
