export const strings = {
  tabs: {
    index: "Plan",
    departures: "Departures",
    map: "Map",
    updates: "Updates",
    wallet: "Wallet",
  },
  tabWithBadge: (label: string, badge: string | number): string => `${label}, ${badge} unread`,
  screenError: {
    heading: "Sorry",
    title: "This screen hit a problem",
    message: "Your tickets and favourites are safe, and the wallet still works.",
    retryLabel: "Retry",
    walletLabel: "Open wallet",
  },
  layoutError: "The rest of Thonder hit a problem. Your tickets still work.",
} as const;
