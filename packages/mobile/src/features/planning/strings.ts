import { ACCESSIBLE_MAX_WALK_METRES, type DirectionStep, MAX_DAYS_AHEAD } from "@thonder/domain";

import { formatCount, formatDistance, formatDuration, formatMass } from "@/lib/format";

export const strings = {
  refresh: "Refresh",
  earlier: "Earlier",
  later: "Later",
  loading: "Finding journeys",
  searchTime: { depart: "departing", arrive: "arriving by" },
  leaveNow: "Leave now",
  leaveIn: (minutes: number): string => `Leave in ${formatDuration(minutes)}`,
  departed: "Departed",
  direct: "Direct",
  changes: (count: number): string => formatCount(count, "change"),
  walking: (minutes: number): string =>
    minutes === 0 ? "no walking" : `${formatDuration(minutes)} walk`,
  bikeShare: "Hire bike",
  allTheWay: { walk: "Walk all the way", bike: "Cycle all the way" },
  co2Saved: (grams: number): string => `${formatMass(grams)} CO₂ saved`,
  longWait: (minutes: number, name: string): string =>
    `Long wait at ${name}: ${formatDuration(minutes)}`,
  arrivesOn: (day: string): string => `Arrives ${day}`,
  spokenTimes: (departure: string, arrival: string): string =>
    `Depart ${departure}, arrive ${arrival}`,
  spokenLegSeparator: ", then ",
  noTimetableDetail: "These journeys use the other services only.",
  noMoreThatDay: "No more journeys that day",
  noMoreToday: "No more journeys today",
  nextJourney: (time: string): string => `Next journey: ${time}`,
  journeyGone: "That journey no longer runs as it did",
  journeyGoneDetail: "Here are the current options for the same trip.",
} as const;

export const detailStrings = {
  title: "Journey",
  changed: "This journey has changed",
  changedDetail: "A delay or cancellation may affect it. See the latest options.",
  saveToRecents: "Save to recents",
  savedToRecents: "Saved to recents",
  planReturn: "Plan the return",
  track: "Track",
  trackLine: (line: string): string => `Track ${line}`,
  headsign: (headsign: string): string => `to ${headsign}`,
  stops: (count: number): string => formatCount(count, "stop"),
  scheduledTime: (time: string): string => `timetabled ${time}`,
  stayOnBoard: "Stay on board",
  stayOnBoardDetail: (line: string): string => `The same vehicle carries on as ${line}.`,
  interchangeSides: { bus: "Bus station", rail: "Rail station" },
  change: (minutes: number): string => `${formatDuration(minutes)} to change`,
  wait: (minutes: number): string => `Then wait ${formatDuration(minutes)}`,
  streetModes: { walk: "Walk", bike: "Cycle", car: "Drive" },
  about: (distance: string): string => `about ${distance}`,
  estimatedNote: "Distances marked “about” are estimates.",
  parkingTime: (minutes: number): string => `${formatDuration(minutes)} to park and board`,
  parkAt: (name: string): string => `Park at ${name}`,
  collectCar: "Collect your car here",
  leaveBikeAt: (name: string): string => `Leave your bike at ${name}`,
  takeBikeOnTrain: "Take your bike on the train",
  pickUpBike: "Hire a bike here",
  dropOffBike: (name: string): string => `Dock it at ${name}`,
  freeBikes: (count: number): string => `${formatCount(count, "bike")} free`,
  emptyDocks: (count: number): string => formatCount(count, "empty dock"),
  countsAt: (time: string): string => `at ${time}`,
  availabilityUnconfirmed: "Bike and dock availability not confirmed",
  steps: "steps",
  turns: {
    start: "Head along",
    straight: "Continue onto",
    slightLeft: "Bear left onto",
    left: "Turn left onto",
    slightRight: "Bear right onto",
    right: "Turn right onto",
    uTurn: "Turn back along",
  } satisfies Record<DirectionStep["turn"], string>,
  unnamedWay: { walk: "the path", bike: "the path", car: "the road" },
} as const;

export const noJourneyStrings = {
  changeSearch: "Change search",
  leaveNow: "Leave now instead",
  useAllModes: "Use bus, coach and rail",
  tryParkAndRide: "Try park and ride",
  withoutCar: "Plan without the car",
  withoutAccessibility: "Show all journeys",
  widenWalk: (metres: number): string => `Allow a ${formatDistance(metres)} walk`,
  useStop: {
    from: (name: string): string => `Start from ${name}`,
    to: (name: string): string => `Go to ${name}`,
  },
  nearestStop: (name: string, metres: number): string =>
    `The nearest stop you can use is ${name}, ${formatDistance(metres)} away.`,
  reasons: {
    outside_network: {
      title: "Outside our network",
      message: (place: string): string => `${place} is beyond the area that our services cover.`,
    },
    no_stop_nearby: {
      title: "No stop within walking distance",
      message: (place: string): string => `${place} is further from a stop than your maximum walk.`,
    },
    no_timetable: {
      title: "No timetable yet",
      message: (): string => "Try an earlier date, or check again nearer the time.",
    },
    no_service: {
      title: "No journeys found",
      message: (): string =>
        "We looked a whole week from this time and found nothing that links these places.",
    },
    no_service_for_modes: {
      title: "No journeys that way",
      message: (): string => "The ways to travel that you chose don't link these places.",
    },
    no_park_and_ride: {
      title: "No park and ride for this trip",
      message: (): string => "No car park with a useful onward service lies on your way.",
    },
    accessible_stop_not_step_free: {
      title: "No step-free journey",
      message: (place: string): string => `${place} isn't step-free.`,
    },
    accessible_walk_too_long: {
      title: "No step-free journey",
      message: (): string =>
        `Every journey needs a walk with steps, or one of more than ${ACCESSIBLE_MAX_WALK_METRES} m.`,
    },
    accessible_change_too_short: {
      title: "No step-free journey",
      message: (): string => "Every journey has a change of under 10 minutes.",
    },
    accessible_no_vehicle: {
      title: "No step-free journey",
      message: (): string => "The services on this trip aren't wheelchair accessible.",
    },
  },
  unnamedPlace: "A stop that this trip needs",
  refusals: {
    same_place: { title: "From and To are the same", message: "Choose two different places." },
    date_too_far: {
      title: "That date is too far ahead",
      message: `You can plan up to ${MAX_DAYS_AHEAD} days ahead.`,
    },
    invalid_request: {
      title: "We couldn't read that search",
      message: "Choose the places and time again.",
    },
  },
} as const;
