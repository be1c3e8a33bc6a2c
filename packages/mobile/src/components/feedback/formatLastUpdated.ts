import { formatRegionalTime } from "@thonder/domain";

import { formatDayMarker, joinDetails } from "@/lib/format";

import { strings } from "./strings";

export function formatLastUpdated(updatedAtMs: number, nowMs: number): string {
  return joinDetails([
    strings.lastUpdated(formatRegionalTime(updatedAtMs)),
    formatDayMarker(updatedAtMs, nowMs),
  ]);
}
