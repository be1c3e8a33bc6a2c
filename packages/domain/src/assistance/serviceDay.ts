import { addCalendarDays } from "../time/calendarDate";
import { HOUR_MS, type InstantLike } from "../time/instant";
import { formatRegionalTime, getRegionalDate, resolveRegionalTime } from "../time/regionalTime";

/** A traveller's day includes the night that follows it, whichever date a feed gives those trips. */
const DAY_BOUNDARY_TIME = "04:00";

/** A service whose gaps are at most this long has not stopped for the night. */
export const MAX_NIGHT_HEADWAY_MS = 2 * HOUR_MS;

/** Returns the `YYYY-MM-DD` date of the 04:00 to 04:00 period that contains `instant`. */
export function getServiceDate(instant: InstantLike): string {
  const date = getRegionalDate(instant);
  return formatRegionalTime(instant) < DAY_BOUNDARY_TIME ? addCalendarDays(date, -1) : date;
}

export function getServicePeriod(serviceDate: string): { startMs: number; endMs: number } {
  return {
    startMs: resolveRegionalTime(serviceDate, DAY_BOUNDARY_TIME),
    endMs: resolveRegionalTime(addCalendarDays(serviceDate, 1), DAY_BOUNDARY_TIME),
  };
}
