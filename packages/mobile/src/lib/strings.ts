export const strings = {
  currentLocation: "Current location",
  yesterday: "Yesterday",
  today: "Today",
  tomorrow: "Tomorrow",
  platform: "Platform",
  stand: "Stand",
} as const;
