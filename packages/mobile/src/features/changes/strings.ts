import { formatDuration } from "@/lib/format";

export const strings = {
  tightChange: "Tight change",
  tightChangeAt: (name: string, minutes: number): string =>
    `Tight change at ${name}: ${formatDuration(minutes)} to spare`,
  checking: "Checking what comes next…",
  ifMissed: (cost: string): string => `If you miss it: ${cost}.`,
  nextLater: (minutes: number): string => `next one ${formatDuration(minutes)} later`,
  nextArrivesLater: (minutes: number): string =>
    `next one arrives ${formatDuration(minutes)} later`,
  noTimeLost: "next one arrives no later",
  lastToday: "last one today",
  lastThatDay: "last one that day",
  lastOne: (cost: string): string => `This is the ${cost}.`,
  nextOption: (ride: string, stopName: string, arrival: string): string =>
    `Next is the ${ride} from ${stopName}. Arrival: ${arrival}.`,
} as const;
