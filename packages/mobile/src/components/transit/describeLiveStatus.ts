import { countMinutesBetween } from "@/lib/format";

import { strings } from "./strings";

export interface LiveTimes {
  scheduled: string;
  /** Null without a live prediction. */
  expected: string | null;
  cancelled?: boolean;
}

interface LiveStatusDescription {
  status: "cancelled" | "timetable" | "onTime" | "late" | "early";
  text: string;
}

export function describeLiveStatus({
  scheduled,
  expected,
  cancelled,
}: LiveTimes): LiveStatusDescription {
  if (cancelled) return { status: "cancelled", text: strings.cancelled };
  if (expected === null) return { status: "timetable", text: strings.timetable };
  const delayMinutes = countMinutesBetween(scheduled, expected);
  if (delayMinutes > 0) return { status: "late", text: strings.late(delayMinutes) };
  if (delayMinutes < 0) return { status: "early", text: strings.early(-delayMinutes) };
  return { status: "onTime", text: strings.onTime };
}
