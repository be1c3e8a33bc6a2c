import { formatDuration } from "@/lib/format";

export const strings = {
  rail: "Rail",
  cancelled: "Cancelled",
  timetable: "Timetable",
  onTime: "On time",
  late: (minutes: number): string => `${formatDuration(minutes)} late`,
  early: (minutes: number): string => `${formatDuration(minutes)} early`,
} as const;
