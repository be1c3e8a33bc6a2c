import {
  formatRegionalTime,
  getLegArrival,
  getLegDeparture,
  isTransitLeg,
  type Itinerary,
  type JourneyProgress,
  type TransitLeg,
} from "@thonder/domain";

import { countMinutesBetween, formatPlatform, formatTimeWithDay, joinDetails } from "@/lib/format";
import { formatRide } from "@/lib/rides";

import { progressStrings as strings } from "../strings";

const MAX_COUNTDOWN_MINUTES = 12 * 60;

export interface ProgressDescription {
  headline: string;
  detail: string;
}

function describePlatform({ fromPlatform, mode }: TransitLeg): string | null {
  return fromPlatform && formatPlatform(fromPlatform, mode);
}

function describeBoarding(ride: TransitLeg): string {
  return joinDetails([strings.rideFrom(formatRide(ride), ride.fromName), describePlatform(ride)]);
}

/** Returns the ride that the traveller is on, or else the next one. */
export function findCurrentRide(
  { legs }: Itinerary,
  { legIndex }: JourneyProgress,
): TransitLeg | undefined {
  return legs.slice(legIndex).find(isTransitLeg);
}

export function describeProgress(
  itinerary: Itinerary,
  progress: JourneyProgress,
  nowMs: number,
): ProgressDescription {
  const ride = findCurrentRide(itinerary, progress);
  switch (progress.phase) {
    case "upcoming": {
      const minutes = countMinutesBetween(nowMs, itinerary.departAt);
      return {
        headline:
          minutes <= MAX_COUNTDOWN_MINUTES
            ? strings.leaveIn(minutes)
            : formatTimeWithDay(itinerary.departAt, nowMs),
        detail: ride ? describeBoarding(ride) : "",
      };
    }
    case "street": {
      const { mode, toName, arrive } = progress.leg;
      return {
        headline: strings.streetTo(strings.street[mode], toName),
        detail: ride
          ? joinDetails([strings.thenRide(formatRide(ride)), describePlatform(ride)])
          : strings.minutesToGo(Math.max(1, countMinutesBetween(nowMs, arrive))),
      };
    }
    case "waiting": {
      const { leg } = progress;
      return {
        headline: leg.staysOnBoard
          ? strings.stayOnBoard
          : strings.boardIn(countMinutesBetween(nowMs, getLegDeparture(leg))),
        detail: describeBoarding(leg),
      };
    }
    case "riding": {
      const { leg, legIndex, remainingStopCount, nextStopName } = progress;
      const nextLeg = itinerary.legs.at(legIndex + 1);
      const instruction =
        nextLeg && isTransitLeg(nextLeg) && nextLeg.staysOnBoard
          ? strings.stayOnAt(leg.toName)
          : strings.getOff(leg.toName, formatRegionalTime(getLegArrival(leg)));
      return {
        headline: strings.stopsLeft(remainingStopCount),
        detail: joinDetails(
          [instruction, remainingStopCount > 1 && strings.nextStop(nextStopName)],
          "\n",
        ),
      };
    }
    case "arrived":
      return { headline: strings.arrived, detail: "" };
  }
}
