import { formatDuration } from "@/lib/format";

export const strings = {
  share: "Share journey",
  failed: "Couldn't share that journey. Please try again.",
  eyebrow: "Shared journey",
  ride: (ride: string, from: string, to: string, arrival: string): string =>
    `${ride} from ${from} to ${to}, arriving ${arrival}`,
  stayOnBoard: (to: string, arrival: string): string =>
    `Stay on board to ${to}, arriving ${arrival}`,
  walk: (minutes: number, to: string): string => `Walk ${formatDuration(minutes)} to ${to}`,
  expected: (scheduled: string, expected: string): string => `${scheduled} (expected ${expected})`,
  sample: "Sample timetable, not for travel.",
  link: (url: string): string => `Open in Thonder for live times:\n${url}`,
} as const;
