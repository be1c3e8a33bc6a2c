import { getLegArrival, getLegDeparture, type Leg } from "@thonder/domain";

import { countMinutesBetween } from "@/lib/format";

import { strings } from "../strings";

const MIN_LONG_WAIT_MINUTES = 120;

export function describeLongWaits(legs: Leg[]): string[] {
  return legs.slice(1).flatMap((leg, previousIndex) => {
    const minutes = countMinutesBetween(getLegArrival(legs[previousIndex]), getLegDeparture(leg));
    return minutes >= MIN_LONG_WAIT_MINUTES ? [strings.longWait(minutes, leg.fromName)] : [];
  });
}
