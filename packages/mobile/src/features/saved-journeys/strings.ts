import type { StreetLeg } from "@thonder/domain";

import { formatCount, formatDuration } from "@/lib/format";

export const strings = {
  pinned: "Pinned journey",
  pin: "Pin journey",
  unpin: "Unpin",
  pinnedToast: "Pinned to the Plan tab. It opens offline too.",
  unpinnedToast: "Journey unpinned",
  unpinnedWithReminderToast: "Journey unpinned and reminder cancelled",
  limitReached: (count: number): string =>
    `You can pin ${count} journeys. Unpin one on the Plan tab first.`,
  arrival: (time: string): string => `Arrive ${time}`,
  goneTitle: "This journey is no longer pinned",
  goneMessage: "A pinned journey clears itself after you arrive.",
  planJourney: "Plan a journey",
} as const;

export const progressStrings = {
  leaveIn: (minutes: number): string =>
    minutes === 0 ? "Leave now" : `Leave in ${formatDuration(minutes)}`,
  rideFrom: (ride: string, stopName: string): string => `${ride} from ${stopName}`,
  street: { walk: "Walk", bike: "Cycle", car: "Drive" } satisfies Record<StreetLeg["mode"], string>,
  streetTo: (verb: string, name: string): string => `${verb} to ${name}`,
  minutesToGo: (minutes: number): string => `About ${formatDuration(minutes)} to go`,
  thenRide: (ride: string): string => `Then the ${ride}`,
  boardIn: (minutes: number): string =>
    minutes === 0 ? "Board now" : `Board in ${formatDuration(minutes)}`,
  stayOnBoard: "Stay on board",
  stopsLeft: (count: number): string => `${formatCount(count, "stop")} left`,
  nextStop: (name: string): string => `Next stop ${name}`,
  getOff: (name: string, time: string): string => `Get off at ${name}, ${time}`,
  stayOnAt: (name: string): string => `Stay on board at ${name}`,
  arrived: "Due to have arrived",
  next: "Next",
  now: "Now",
} as const;

export const problemStrings = {
  cancelled: (ride: string, stopName: string): string =>
    `The ${ride} from ${stopName} is cancelled`,
  withdrawn: (ride: string, stopName: string): string =>
    `The ${ride} from ${stopName} is no longer in the timetable`,
  skipped: (ride: string, stopName: string): string => `The ${ride} won't stop at ${stopName}`,
  missedChange: (ride: string, stopName: string): string =>
    `You're likely to miss the ${ride} at ${stopName}`,
  replan: (name: string): string => `Plan again from ${name}`,
  legBadges: {
    cancelled: "Cancelled",
    withdrawn: "No longer runs",
    boardingSkipped: "Not stopping here",
    alightingSkipped: "Not calling at your stop",
    missedChange: "Likely to be missed",
  },
  timetableChanged: "The timetable has changed",
  departureMoved: (ride: string, stopName: string, time: string): string =>
    `The ${ride} from ${stopName} now leaves at ${time}.`,
  arrivalMoved: (ride: string, stopName: string, time: string): string =>
    `The ${ride} now reaches ${stopName} at ${time}.`,
  platformMoved: (ride: string, platform: string): string =>
    `The ${ride} now leaves from ${platform}.`,
} as const;

export const reminderStrings = {
  remindMe: "Remind me",
  reminderAt: (time: string): string => `Reminder ${time}`,
  cancelLabel: (time: string): string => `Reminder ${time}, turn off`,
  setToast: (time: string): string => `Journey pinned. Reminder: ${time}.`,
  collectionAllowance: (minutes: number): string =>
    `That allows ${formatDuration(minutes)} to collect your ticket.`,
  cancelledToast: "Reminder turned off",
  failedToast: "Couldn't set the reminder on this phone. The journey is still pinned.",
  title: (destination: string): string => `Time to leave for ${destination}`,
  problemTitle: (destination: string): string => `Check your journey to ${destination}`,
  departure: (ride: string, stop: string): string => `Timetabled: ${ride} from ${stop}.`,
  collectTicket: (stationName: string): string => `Collect your ticket at ${stationName}.`,
  openForLiveTimes: "Open for live times.",
  exactAlarmsTitle: "Get reminders on time",
  exactAlarmsMessage:
    "Android can hold a reminder back by up to an hour. To prevent that, allow “Alarms & reminders” for Thonder.",
  exactAlarmsConfirm: "Open settings",
  exactAlarmsDecline: "Not now",
} as const;
