import { formatDuration } from "@/lib/format";

export const strings = {
  tightChange: "Tight change",
  checking: "Checking what comes next…",
  nextLater: (minutes: number): string => `next one ${formatDuration(minutes)} later`,
  nextArrivesLater: (minutes: number): string =>
    `next one arrives ${formatDuration(minutes)} later`,
  noTimeLost: "next one arrives no later",
  lastToday: "last one today",
  lastThatDay: "last one that day",
  nextOption: (ride: string, stopName: string, arrival: string): string =>
    `If you miss it: ${ride} from ${stopName}. Arrives ${arrival}.`,
} as const;
