import type { TransitMode } from "@thonder/domain";

import { formatCount } from "@/lib/format";

export const strings = {
  title: "Departures",
  finderEyebrow: "Any stop or station",
  nearbyStops: "Nearby stops",
  centralStops: "Stops in central Belfast",
  noNearbyStops: "There are no stops near you.",
  mainStations: "Main stations",
  savedBoards: "Recently viewed",
  findNearby: "Show stops near me",
  locationHint: {
    undetermined: "Uses your location while the app is open",
    unavailable: "Couldn't find you. Check that location is switched on.",
  },
  offlineDetail: "Search needs a connection. Boards that you have opened are still readable.",

  boardEyebrow: (time: string): string => `Updated ${time}`,
  modeFilter: "Show departures by",
  allModes: "All",
  modes: { bus: "Bus", coach: "Coach", rail: "Rail" } satisfies Record<TransitMode, string>,
  noDeparturesTitle: "No departures in the next 7 days",
  noDeparturesMessage: "Try another stop nearby, or plan a journey from here.",
  stopRemovedTitle: "We can't find that stop",
  stopRemovedMessage: "It may have closed or moved. Search for it by name.",
  findStop: "Find a stop",
} as const;

export const tripStrings = {
  title: "Stops and times",
  headsign: (destination: string): string => `To ${destination}`,
  departure: (day: string, time: string, stopName: string): string =>
    `${day}, ${time} from ${stopName}`,
  track: "Track",
  cancelled: "This service isn't running. Check the board for the next one.",
  earlierStops: (count: number): string => formatCount(count, "earlier stop"),
  skipped: "Not stopping",
  setDownOnly: "Sets down only",
  pickUpOnly: "Picks up only",
  yourStop: "Your stop",
  scheduledTime: (time: string): string => `Timetabled ${time}`,
  notFoundTitle: "We can't find that service",
  notFoundMessage: "The timetable may have changed. Open the stop's board for its latest times.",
} as const;
