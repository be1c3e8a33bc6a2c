export const strings = {
  tabs: {
    index: "Plan",
    departures: "Departures",
    map: "Map",
    updates: "Updates",
    wallet: "Wallet",
  },
  tabWithBadge: (label: string, badge: string | number): string => `${label}, ${badge} unread`,
} as const;
