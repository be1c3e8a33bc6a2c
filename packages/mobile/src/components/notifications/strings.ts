export const strings = {
  channelNames: { travelUpdates: "Travel updates", reminders: "Journey reminders" },
  blockedTitle: "Notifications are turned off for Thonder",
  blockedDetail: "Allow them in your phone's settings, then come back here.",
  openSettings: "Open settings",
} as const;
