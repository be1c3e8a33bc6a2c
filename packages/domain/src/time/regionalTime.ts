import * as z from "zod";

import { formatEpochDay, toEpochDay } from "./calendarDate";
import { getOffsetMs } from "./getOffsetMs";
import { DAY_MS, formatInstant, type InstantLike, toEpochMs } from "./instant";

export const REGION_TIME_ZONE = "Europe/London";

/** A 24-hour `HH:mm` wall-clock time. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** Returns the epoch milliseconds whose UTC fields equal the wall clock of `timeZone` at `instant`. */
function toWallClockMs(instant: InstantLike, timeZone: string): number {
  const epochMs = toEpochMs(instant);
  return epochMs + getOffsetMs(epochMs, timeZone);
}

export function getRegionalEpochDay(
  instant: InstantLike,
  timeZone: string = REGION_TIME_ZONE,
): number {
  return Math.floor(toWallClockMs(instant, timeZone) / DAY_MS);
}

/** Returns the regional `YYYY-MM-DD` date of `instant`. */
export function getRegionalDate(instant: InstantLike): string {
  return formatEpochDay(getRegionalEpochDay(instant));
}

/** Returns the regional `HH:mm` time of `instant`. */
export function formatRegionalTime(instant: InstantLike): string {
  return formatInstant(toWallClockMs(instant, REGION_TIME_ZONE)).slice(11, 16);
}

/**
 * Returns the epoch milliseconds of `clockTime` on `calendarDate`. A repeated wall-clock time
 * resolves to its first occurrence; a skipped one moves forward by the length of the gap.
 */
export function resolveRegionalTime(
  calendarDate: string,
  clockTime: string,
  timeZone: string = REGION_TIME_ZONE,
): number {
  const wallClockMs = Date.parse(`${calendarDate}T${clockTime}:00Z`);
  const [earlierOffsetResultMs, laterOffsetResultMs] = [-DAY_MS, DAY_MS].map(
    (shiftMs) => wallClockMs - getOffsetMs(wallClockMs + shiftMs, timeZone),
  );
  return (
    [earlierOffsetResultMs, laterOffsetResultMs].find(
      (epochMs) => toWallClockMs(epochMs, timeZone) === wallClockMs,
    ) ?? earlierOffsetResultMs
  );
}

/** Returns the number of regional calendar days from `instant` to `calendarDate`. */
export function countDaysUntil(calendarDate: string, instant: InstantLike): number {
  return toEpochDay(calendarDate) - getRegionalEpochDay(instant);
}
