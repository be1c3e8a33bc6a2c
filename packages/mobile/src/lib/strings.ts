export const strings = {
  currentLocation: "Current location",
  yesterday: "Yesterday",
  today: "Today",
  tomorrow: "Tomorrow",
} as const;
