import { addCalendarDays } from "../time/calendarDate";
import { HOUR_MS } from "../time/instant";
import { formatRegionalTime, getRegionalDate, resolveRegionalTime } from "../time/regionalTime";
import type { UpdatePreference } from "./updatePreference";

export type QuietHours = Pick<UpdatePreference, "quietStart" | "quietEnd">;

/** The start is inclusive and the end exclusive, so equal times are never quiet. */
export function isInQuietHours({ quietStart, quietEnd }: QuietHours, epochMs: number): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const time = formatRegionalTime(epochMs);
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns the end of the quiet hours that contain `nowMs`, or null outside quiet hours. */
export function findQuietHoursEndMs(quietHours: QuietHours, nowMs: number): number | null {
  const { quietEnd } = quietHours;
  if (quietEnd === null || !isInQuietHours(quietHours, nowMs)) return null;
  const candidatesMs = [0, 1, 2].flatMap((dayCount) => {
    const endMs = resolveRegionalTime(addCalendarDays(getRegionalDate(nowMs), dayCount), quietEnd);
    // A clock change may skip `quietEnd` at the start of its hour, or repeat it an hour later.
    return [endMs - (endMs % HOUR_MS), endMs, endMs + HOUR_MS];
  });
  return candidatesMs.find((endMs) => endMs > nowMs && !isInQuietHours(quietHours, endMs)) ?? null;
}
