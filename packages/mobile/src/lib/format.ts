import {
  countDaysUntil,
  formatRegionalTime,
  getRegionalDate,
  type InstantLike,
  MINUTE_MS,
  toEpochMs,
  type Place,
  type TransitMode,
} from "@thonder/domain";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { strings } from "./strings";

const NAME_BY_DAY_OFFSET = new Map<number, string>([
  [-1, strings.yesterday],
  [0, strings.today],
  [1, strings.tomorrow],
]);

/** Counts whole clock minutes, so that the result agrees with the two times as displayed. */
export function countMinutesBetween(start: InstantLike, end: InstantLike): number {
  return Math.floor(toEpochMs(end) / MINUTE_MS) - Math.floor(toEpochMs(start) / MINUTE_MS);
}

/** Returns "45 min", "2 h" or "1 h 5 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "140 m", "1.2 km" or "25 km". */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.max(10, Math.round(metres / 10) * 10);
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  return `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))} km`;
}

/** Returns "340 g" or "2.7 kg". */
export function formatMass(grams: number): string {
  return grams < 1000 ? `${grams} g` : `${Number((grams / 1000).toFixed(1))} kg`;
}

/** Returns "1 stop" or "4 stops". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Returns "Thu 7 Jan" for a `YYYY-MM-DD` date. */
export function formatShortDate(calendarDate: string): string {
  return format(parseISO(calendarDate), "EEE d MMM");
}

/** Returns "Thursday 7 January" for a `YYYY-MM-DD` date. */
export function formatLongDate(calendarDate: string): string {
  return format(parseISO(calendarDate), "EEEE d MMMM");
}

/** Returns "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan" for a `YYYY-MM-DD` date. */
export function formatDay(calendarDate: string, nowMs: number): string {
  return (
    NAME_BY_DAY_OFFSET.get(countDaysUntil(calendarDate, nowMs)) ?? formatShortDate(calendarDate)
  );
}

/** Returns the day of `instant`, or null when that is today. */
export function formatDayMarker(instant: InstantLike, nowMs: number): string | null {
  const calendarDate = getRegionalDate(instant);
  return calendarDate === getRegionalDate(nowMs) ? null : formatDay(calendarDate, nowMs);
}

/** Returns "08:05" today, and otherwise "Tomorrow, 08:05" or "Sat 9 Jan, 08:05". */
export function formatTimeWithDay(instant: InstantLike, nowMs: number): string {
  return joinDetails([formatDayMarker(instant, nowMs), formatRegionalTime(instant)], ", ");
}

/** Joins the non-empty `details`. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
  separator = " · ",
): string {
  return details.filter(Boolean).join(separator);
}

type NamedPlace = Pick<Place, "name" | "category" | "locality">;

/** Adds the town to a street, whose name alone is rarely unique: "Main Street, Bangor". */
export function formatPlaceName({ name, category, locality }: NamedPlace): string {
  return joinDetails([name, category === "street" && locality], ", ");
}

/** Returns "Lisburn to Portrush". */
export function formatJourneyEnds({ from, to }: Record<"from" | "to", NamedPlace>): string {
  if (from.locality === to.locality) return `${from.name} to ${to.name}`;
  return `${formatPlaceName(from)} to ${formatPlaceName(to)}`;
}

/** Returns "Platform 4" for rail, and otherwise "Stand 9". */
export function formatPlatform(platformCode: string, mode: TransitMode): string {
  return `${mode === "rail" ? strings.platform : strings.stand} ${platformCode}`;
}
