import { tzOffset } from "@date-fns/tz";

import { DAY_MS, MINUTE_MS } from "./instant";

const MAX_CACHED_DAY_COUNT = 1024;

/** A lookup formats a date through `Intl`, which on a phone is an interpreted polyfill. */
const dayStartOffsetsMs = new Map<string, number>();

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;
}

function getDayStartOffsetMs(epochDay: number, timeZone: string): number {
  const key = `${timeZone} ${epochDay}`;
  let offsetMs = dayStartOffsetsMs.get(key);
  if (offsetMs === undefined) {
    if (dayStartOffsetsMs.size >= MAX_CACHED_DAY_COUNT) dayStartOffsetsMs.clear();
    offsetMs = lookUpOffsetMs(epochDay * DAY_MS, timeZone);
    dayStartOffsetsMs.set(key, offsetMs);
  }
  return offsetMs;
}

/** Returns the UTC offset of `timeZone` at `epochMs`. No zone changes its offset twice in a day. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(epochDay, timeZone);
  return offsetMs === getDayStartOffsetMs(epochDay + 1, timeZone)
    ? offsetMs
    : lookUpOffsetMs(epochMs, timeZone);
}
