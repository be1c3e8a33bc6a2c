import type { TransitMode } from "@thonder/domain";

export const strings = {
  currentLocation: "Current location",
  locating: "Finding where you are…",
  savedPlaces: { home: "Home", work: "Work" },
  yesterday: "Yesterday",
  today: "Today",
  tomorrow: "Tomorrow",
  platform: "Platform",
  stand: "Stand",
  noTimetable: (modes: TransitMode[]): string =>
    `No ${modes.map((mode) => `${mode} `).join("or ")}timetable for this date yet`,
  undo: "Undo",
  linkFailed: "Couldn't open that page. Check that this phone has a web browser.",
} as const;
