import { getDistanceMetres, type Place, placeSchema } from "@thonder/domain";
import { z } from "zod";

import { toStoredPlace } from "@/lib/toStoredPlace";

import { createPersistedStore } from "./persistence/createPersistedStore";

export const SAVED_PLACE_KEYS = ["home", "work"] as const;
export type SavedPlaceKey = (typeof SAVED_PLACE_KEYS)[number];

/** One door can be found as an address, a postcode or a position. */
const SAME_ADDRESS_METRES = 100;

const store = createPersistedStore<Record<SavedPlaceKey, Place | null>>({
  name: "savedPlaces",
  formatVersion: 1,
  schema: z.object({ home: placeSchema.nullable(), work: placeSchema.nullable() }),
  initialState: { home: null, work: null },
});

export const useSavedPlacesStore = store.useStore;
export const loadSavedPlaces = store.load;

export function setSavedPlace(key: SavedPlaceKey, place: Place | null): void {
  void store.update(() => ({ [key]: place && toStoredPlace(place) }));
}

export function isAtSavedPlace(place: Place, savedPlace: Place | null): boolean {
  return savedPlace !== null && getDistanceMetres(place, savedPlace) <= SAME_ADDRESS_METRES;
}
