import { MAX_DAYS_AHEAD, type SelectionErrorCode } from "@thonder/domain";

import type { TravelPlan } from "./lib/travelPlans";

export const strings = {
  title: "Buy a ticket",
  eyebrow: "Rail ticket",
  noFares: {
    title: "Tickets aren't on sale here yet",
    message: "You can buy your ticket at the station.",
  },
  planJourney: "Plan a journey",
  noFareForPair: "There's no fare between these stations in the app. Ask at the station.",
  selectionErrors: {
    same_station: "Choose two different stations.",
    date_in_past: "That date has passed. Choose today or a later day.",
    date_too_far: `Tickets go on sale ${MAX_DAYS_AHEAD} days ahead.`,
  } satisfies Record<SelectionErrorCode, string>,

  picker: {
    originStationId: "From station",
    destStationId: "To station",
    placeholder: "Choose a station",
    search: "Search stations",
    recent: "From your tickets",
    all: "All stations",
    noMatch: {
      title: "No such station",
      message: "Check the spelling. Tickets are sold between stations in Northern Ireland.",
    },
  },

  ticketType: "Ticket type",
  singleDetail: "One way on the travel date",
  dayReturnDetail: "There and back on the travel date",
  dayReturnSaving: (price: string): string => `${price} less than two singles`,
  dateRange: (firstDay: string, lastDay: string): string => `${firstDay} to ${lastDay}`,
  notSold: "Not sold for this journey",

  advice: {
    question: "Which is cheapest?",
    prompt: "What trips are you making?",
    plans: {
      oneWay: "One way",
      sameDayReturn: "There and back in a day",
      laterReturn: "Back a day or two later",
      twoDays: "There and back, two days running",
      threeDays: "There and back, three days running",
    } satisfies Record<TravelPlan, string>,
    saving: (price: string): string => `saves ${price}`,
    cheapest: "Cheapest for your trips",
    cheapestWithCount: (ticketCount: number): string =>
      `Cheapest for your trips (you'll need ${ticketCount})`,
  },

  passengerAndDate: "Passenger and date",
  passenger: "Passenger",
  travelDate: "Travel date",
  keptOnPhone: "Tickets are kept on this phone, and are lost if you uninstall the app.",

  pay: "Pay",
  payPrice: (price: string): string => `Pay ${price}`,
  gettingPrice: "Getting your price",
  priceHeld: (timeLeft: string): string => `Price held for ${timeLeft}`,
  priceNotHeld: "Price no longer held",
  priceUnchanged: (price: string): string =>
    `You haven't been charged. The new price is still ${price}.`,
  priceChanged: (oldPrice: string, newPrice: string): string =>
    `You haven't been charged. The price has changed from ${oldPrice} to ${newPrice}.`,
  failures: {
    expired: {
      title: "Price expired",
      message: "You haven't been charged. We're getting a new price.",
    },
    declined: {
      title: "Payment declined",
      message: "You haven't been charged. Try again with another card.",
    },
    unavailable: {
      title: "Payment isn't available yet",
      message: "You can buy this ticket at the station.",
    },
    sheetFailed: {
      title: "Couldn't take your payment",
      message: "You haven't been charged. Please try again.",
    },
    storageFailed: {
      title: "This phone can't store a ticket",
      message: "You haven't been charged. Free up some storage and try again.",
    },
  },
  earlierPurchase: {
    unresolved: {
      title: "Checking payment",
      message: (ticket: string): string =>
        `Your last payment (${ticket}) may have gone through. If you pay again, you could be charged for both.`,
      confirm: "Pay again anyway",
    },
    duplicate: {
      title: "You already have this ticket",
      message: (ticket: string): string =>
        `It's in your wallet (${ticket}). Do you want to pay for another?`,
      confirm: "Buy another",
    },
  },

  itinerary: {
    buy: "Buy rail ticket",
    showTicket: "Show ticket",
    inWallet: "Ticket in your wallet",
    trainOnly: (prices: string): string => `Train only: ${prices}`,
    crossBorder:
      "Cross-border tickets aren't sold in the app. Buy one from the operator or at the station.",
    notSold: "Tickets for this train aren't sold in the app. Buy one at the station.",
  },
} as const;
