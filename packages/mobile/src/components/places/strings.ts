import type { Place, PlaceCategory } from "@thonder/domain";

import { strings as sharedStrings } from "@/lib/strings";

export const strings = {
  from: "From",
  to: "To",
  swap: "Swap From and To",
  fromPlaceholder: "Choose a start",
  toPlaceholder: "Choose a destination",
  pickerTitle: { from: "Where from?", to: "Where to?" },
  searchLabel: { all: "Stop, station or address", stops: "Stop or station" },
  favourites: "Favourite stops",
  recents: "Recent places",
  mainStations: "Main stations",
  offlineDetail: "Search needs a connection. Your favourites and recent places still work.",
  noMatchTitle: "No places found",
  noMatchMessage: (text: string): string =>
    `Nothing matches “${text}”. Check the spelling, or try a nearby town or street.`,
  locationHint: {
    undetermined: "Use where you are now",
    available: "Use where you are now",
    locating: sharedStrings.locating,
    outsideRegion: "You seem to be outside the area we cover",
    unavailable: "Couldn't find you. Check that location is switched on.",
  },
  locationDenied: "Location is off for Thonder. Search for a place instead.",
  kinds: { stop: "Stop", station: "Station" },
  busKinds: { stop: "Bus stop", station: "Bus station" },
  railStation: "Rail station",
  interchange: "Bus and rail station",
  bikeStation: "Bike station",
  categories: {
    town: "Town",
    street: "Street",
    house: "Address",
    postcode: "Postcode",
    poi: "Place",
    parkAndRide: "Park and ride",
    position: "Point on the map",
  } satisfies Record<PlaceCategory, string>,
  towards: (destination: string): string => `Towards ${destination}`,
  stepFree: "Step-free",
  notStepFree: "Not step-free",
  stepFreeUnconfirmed: "Step-free access not confirmed",
  formerName: ({ name, change }: NonNullable<Place["formerName"]>, currentName: string): string =>
    change === "renamed"
      ? `${name} has been renamed ${currentName}`
      : `${name} has been replaced by ${currentName}`,
  lines: (names: string[]): string => `lines ${names.join(", ")}`,
} as const;
