export const strings = {
  currentLocation: "Current location",
  savedPlaces: { home: "Home", work: "Work" },
  yesterday: "Yesterday",
  today: "Today",
  tomorrow: "Tomorrow",
  platform: "Platform",
  stand: "Stand",
  undo: "Undo",
} as const;
