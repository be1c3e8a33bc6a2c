import type { RequestErrorKind } from "@/api/RequestError";

export const strings = {
  retry: "Retry",
  refresh: "Refresh",
  liveUnavailable: "Live times are unavailable, so these are timetable times.",
  lastUpdated: (time: string): string => `Last updated ${time}`,
  sampleTimetable: "Sample timetable, not for travel",
  rateLimited: { title: "Too many requests", message: "Wait a minute, then try again." },
  errors: {
    offline: { title: "You're offline", message: "Check your signal or Wi-Fi, then try again." },
    timeout: {
      title: "That took too long",
      message: "The connection is slow or we're busy. Please try again.",
    },
    server: {
      title: "Something went wrong",
      message: "The problem is at our end. Please try again in a moment.",
    },
    invalidResponse: {
      title: "Can't reach Thonder",
      message: "If you're on public Wi-Fi, sign in to it or switch to mobile data.",
    },
    refused: {
      title: "That didn't work",
      message: "Try again. If it keeps happening, check for an update to the app.",
    },
  } satisfies Record<RequestErrorKind, { title: string; message: string }>,
} as const;
