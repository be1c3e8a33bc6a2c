import { type InstantLike, MINUTE_MS, SECOND_MS, toEpochMs } from "@thonder/domain";

import { formatDuration } from "@/lib/format";

import { strings } from "../strings";

/** Returns "6 s ago" or "3 min ago". */
export function formatAge(updatedAt: InstantLike, nowMs: number): string {
  const ageMs = Math.max(0, nowMs - toEpochMs(updatedAt));
  return ageMs < MINUTE_MS
    ? strings.age.seconds(Math.floor(ageMs / SECOND_MS))
    : strings.age.duration(formatDuration(Math.floor(ageMs / MINUTE_MS)));
}
