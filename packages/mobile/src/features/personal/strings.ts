import type { ItineraryTag } from "@thonder/domain";

import { formatDuration } from "@/lib/format";
import type { SavedPlaceKey } from "@/store/savedPlacesStore";

export const strings = {
  walkSpeed: "Walking speed",
  walkSpeedHint: (minutes: number): string => `A kilometre takes you about ${minutes} minutes.`,
  walkSpeeds: { slow: "Slow", average: "Average", brisk: "Brisk" },
  extraChange: "Extra time to change",
  extraChangeHint: "Added to every change between buses and trains.",
  extraMinutes: (minutes: number): string => (minutes === 0 ? "None" : formatDuration(minutes)),
  places: "Your places",
  notSet: "Not set",
  add: { home: "Add home", work: "Add work" } satisfies Record<SavedPlaceKey, string>,
  goTo: { home: "Plan a journey home", work: "Plan a journey to work" } satisfies Record<
    SavedPlaceKey,
    string
  >,
  pickerTitle: { home: "Where is home?", work: "Where do you work?" } satisfies Record<
    SavedPlaceKey,
    string
  >,
  saved: (label: string): string => `${label} saved on this phone`,
  remove: (label: string): string => `Remove ${label}`,
  removed: (label: string): string => `${label} removed`,
  tags: {
    fastest: "Fastest",
    fewestChanges: "Fewest changes",
    leastWalking: "Least walking",
  } satisfies Record<ItineraryTag, string>,
} as const;
