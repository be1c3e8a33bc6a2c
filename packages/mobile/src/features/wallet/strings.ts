export const strings = {
  title: "Wallet",
  eyebrow: "On this phone, online or not",
  buy: "Buy",
  empty: {
    title: "No tickets yet",
    message: "Rail tickets that you buy are kept here, ready to scan even with no signal.",
  },
  groups: { active: "Active", upcoming: "Upcoming", finished: "Used/Expired" },
  states: {
    checking: "Checking payment",
    pending: "Confirming",
    upcoming: "Upcoming",
    active: "Active",
    used: "Used",
    expired: "Expired",
    refunded: "Refunded",
  },
  today: "today",
  validToday: (time: string): string => `Valid today until ${time}`,
  validUntil: (dateAndTime: string): string => `Valid until ${dateAndTime}`,
  expiredOn: (day: string): string => `Expired ${day}`,
  usedOn: (day: string): string => `Used ${day}`,
  sample: "Sample",
  sampleTicket: "Sample ticket, not for travel",
  showBarcode: "Show barcode",
  remove: "Remove",
  removed: "Ticket removed",
  retry: "Retry",
  dismiss: "Dismiss",

  unreadWallet: {
    title: "Couldn't open your wallet",
    message: "This phone's storage didn't respond. Your tickets haven't been changed.",
  },
  unsaved: {
    title: "Couldn't save your wallet",
    message:
      "Free up some storage. Until then, you may need a connection to see your newest ticket.",
  },
  unreadable: {
    title: "A ticket needs restoring",
    message: "It couldn't be read from this phone. We'll fetch it again when you're online.",
  },
  unrecoverable: "A damaged ticket couldn't be restored. Ask at the station, with your receipt.",
  unpaid: {
    title: "Payment didn't go through",
    message: (route: string): string => `You haven't been charged for ${route}.`,
    tryAgain: "Try again",
  },

  detail: {
    title: "Your ticket",
    barcode: "Ticket barcode",
    scanHint: "Scan at a ticket machine, or type the reference",
    reference: "Reference",
    validFrom: "Valid from",
    validUntil: "Valid until",
    price: "Price",
    collected: "Collected",
    markedAsUsed: "Marked as used",
    finished: { used: "This ticket has been used", expired: "This ticket has expired" },
    notices: {
      checking: {
        title: "Checking payment",
        message:
          "We haven't heard whether your payment went through, so please don't pay again yet. If it did, your ticket will appear here.",
      },
      pending: {
        title: "Payment received",
        message:
          "Your barcode will appear here once the ticket is issued. If it can't be issued in time, we'll refund you in full.",
      },
      refunded: {
        title: "This ticket was refunded",
        message:
          "It can't be used to travel. The money is going back to the card that you paid with.",
      },
    },
    markAsUsed: "Mark as used",
    markAsUnused: "Mark as not used",
    confirmUse: {
      title: "Mark this ticket as used?",
      message:
        "It will move to Used/Expired, where you can remove it. Do this once you've finished travelling.",
    },
    addPassenger: "Add another passenger",
    buyAgain: "Buy again",
    remove: "Remove from wallet",
    missing: {
      title: "This ticket isn't on this phone",
      message: "It may have been removed, or bought on another phone.",
    },
    openWallet: "Open wallet",
  },
} as const;
