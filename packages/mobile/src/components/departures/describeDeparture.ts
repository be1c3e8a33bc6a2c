import { type Departure, formatRegionalTime } from "@thonder/domain";

import {
  countMinutesBetween,
  formatDuration,
  formatPlatform,
  formatTimeWithDay,
  joinDetails,
} from "@/lib/format";

import { describeLiveStatus } from "../transit/describeLiveStatus";
import { getDepartureTime } from "./listCurrentDepartures";
import { strings } from "./strings";

const MAX_COUNTDOWN_MINUTES = 59;

/** Returns the minutes until `departure`, or null when its clock time is shown instead. */
export function getCountdownMinutes(departure: Departure, nowMs: number): number | null {
  const minutes = countMinutesBetween(nowMs, getDepartureTime(departure));
  return departure.cancelled || minutes < 0 || minutes > MAX_COUNTDOWN_MINUTES ? null : minutes;
}

/** Returns "Expected 08:13", or null unless a prediction differs from the timetable. */
export function describeExpectedTime({ scheduled, expected }: Departure): string | null {
  return expected !== null && countMinutesBetween(scheduled, expected) !== 0
    ? strings.expected(formatRegionalTime(expected))
    : null;
}

/** Returns the sentence that a screen reader announces for `departure`. */
export function describeDeparture(departure: Departure, nowMs: number): string {
  const { line, destination, scheduled, platform, mode } = departure;
  const minutes = getCountdownMinutes(departure, nowMs);
  return joinDetails(
    [
      strings.lineTo(line, destination),
      formatTimeWithDay(scheduled, nowMs),
      platform && formatPlatform(platform, mode),
      describeLiveStatus(departure).text,
      describeExpectedTime(departure),
      minutes !== null &&
        (minutes === 0 ? strings.due : strings.inDuration(formatDuration(minutes))),
    ],
    ", ",
  );
}
