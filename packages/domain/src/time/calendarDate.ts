import * as z from "zod";

import { DAY_MS, formatInstant } from "./instant";

/** A `YYYY-MM-DD` date with no time zone. */
export const calendarDateSchema = z.iso.date();

/** Returns the number of days from 1970-01-01 to `calendarDate`. */
export function toEpochDay(calendarDate: string): number {
  return Date.parse(calendarDate) / DAY_MS;
}

export function formatEpochDay(epochDay: number): string {
  return formatInstant(epochDay * DAY_MS).slice(0, 10);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return formatEpochDay(toEpochDay(calendarDate) + dayCount);
}
