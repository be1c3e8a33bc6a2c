import {
  countDaysUntil,
  formatRegionalTime,
  getRegionalDate,
  type JourneySummary,
  type LastJourneyResult,
  toEpochMs,
} from "@thonder/domain";

import { formatCount, formatShortDate, joinDetails } from "@/lib/format";

import { strings } from "../strings";

const EVENING_START_TIME = "19:00";

export interface WayBackAdvice {
  message: string;
  detail?: string;
  /** True when no journey back leaves after the arrival. */
  isWarning: boolean;
  /** The journey to show on a press; null to search from the arrival. */
  lastJourney: JourneySummary | null;
}

function describeDay(serviceDate: string, nowMs: number): string {
  const dayCount = countDaysUntil(serviceDate, nowMs);
  // Until 04:00, the service date is yesterday's.
  if (dayCount === -1) return strings.tonight;
  if (dayCount === 0) return strings.today;
  return dayCount === 1 ? strings.tomorrow : strings.onDate(formatShortDate(serviceDate));
}

function describeLastJourney(
  journey: JourneySummary,
  serviceDate: string,
  day: string,
): WayBackAdvice {
  const time = formatRegionalTime(journey.departAt);
  const isAfterMidnight = getRegionalDate(journey.departAt) !== serviceDate;
  const isTonight =
    day === strings.tonight ||
    (day === strings.today && (isAfterMidnight || time >= EVENING_START_TIME));
  return {
    message: isTonight
      ? strings.lastWayBack(strings.tonight, time)
      : strings.lastWayBack(day, isAfterMidnight ? strings.afterMidnight(time) : time),
    detail: joinDetails([
      strings.arrivesAt(formatRegionalTime(journey.arriveAt)),
      journey.changes === 0 ? strings.direct : formatCount(journey.changes, "change"),
    ]),
    isWarning: false,
    lastJourney: journey,
  };
}

/** Returns null when the way back is a walk, or when a missing timetable could hide a later one. */
export function describeWayBack(
  { journey, runsAllNight, walkable, modesWithoutTimetable }: LastJourneyResult,
  { serviceDate, arriveAt }: { serviceDate: string; arriveAt: string },
  nowMs: number,
): WayBackAdvice | null {
  if (walkable || modesWithoutTimetable.length > 0) return null;
  if (runsAllNight) return { message: strings.allNight, isWarning: false, lastJourney: null };

  const day = describeDay(serviceDate, nowMs);
  const warning = { isWarning: true, lastJourney: null };
  if (journey === null)
    return { ...warning, message: strings.noneAllDay(day), detail: strings.seeNext };
  const departureMs = toEpochMs(journey.departAt);
  if (departureMs >= toEpochMs(arriveAt)) return describeLastJourney(journey, serviceDate, day);
  const describeTime = departureMs < nowMs ? strings.lastLeftAt : strings.lastLeavesAt;
  return {
    ...warning,
    message: strings.noneAfterArrival(day),
    detail: `${describeTime(formatRegionalTime(departureMs))} ${strings.seeNext}`,
  };
}
