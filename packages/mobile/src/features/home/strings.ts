import { MAX_DAYS_AHEAD, type PlanMode } from "@thonder/domain";

import type { PlanDraftError } from "@/store/planDraftStore";

export const strings = {
  title: "Where to?",
  settings: "Settings",
  pickerTitle: { from: "Where from?", to: "Where to?", parkedAt: "Where is your car?" },
  timeMode: "Depart or arrive",
  timeModes: { depart: "Depart", arrive: "Arrive" },
  timeLabel: { depart: "Depart at", arrive: "Arrive by" },
  now: "Now",
  leaveNow: "Leave now",
  modesLabel: "Ways to travel",
  modes: {
    bus: "Bus",
    coach: "Coach",
    rail: "Rail",
    parkAndRide: "Park and ride",
    bike: "Bike",
  } satisfies Record<PlanMode, string>,
  keepOneMode: "Keep at least one way to travel.",
  chooseCarPark: "Going back to a parked car?",
  parkedAt: (name: string): string => `Back to your car at ${name}`,
  remove: "Remove",
  accessibility: "Accessibility",
  accessibilityHint: "Step-free, less walking",
  plan: "Plan",
  recentSearches: "Recent searches",
  mainStations: "Go to a main station",
  outsideRegion: "You seem to be outside the area we cover, so choose where to start.",
  errors: {
    missing_from: "Choose where you're starting from.",
    missing_to: "Choose where you're going.",
    same_place: "From and To are the same place. Change one of them.",
    date_too_far: `You can plan up to ${MAX_DAYS_AHEAD} days ahead. Choose an earlier date.`,
    location_unavailable: "We couldn't use your location. Choose a stop or address instead.",
    invalid_link: "That link is incomplete or out of date. Start a new search here.",
  } satisfies Record<PlanDraftError, string>,
} as const;
