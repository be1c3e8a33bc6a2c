import { formatInstant, idSchema, instantSchema, type Place, placeSchema } from "@thonder/domain";
import { z } from "zod";

import { toStoredPlace } from "@/lib/toStoredPlace";

import { getNowMs } from "./clockStore";
import { createPersistedStore } from "./persistence/createPersistedStore";

const favouriteSchema = z.object({
  placeId: idSchema,
  place: placeSchema,
  addedAt: instantSchema,
  sortOrder: z.int(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

const store = createPersistedStore<{ favourites: Favourite[] }>({
  name: "favourites",
  formatVersion: 1,
  schema: z.object({ favourites: z.array(favouriteSchema) }),
  initialState: { favourites: [] },
});

/** `favourites` is ordered by `sortOrder`. */
export const useFavouritesStore = store.useStore;
export const loadFavourites = store.load;

function updateFavourites(updater: (favourites: Favourite[]) => Favourite[]): void {
  void store.update(({ favourites }) => ({
    favourites: updater(favourites).map((favourite, sortOrder) => ({ ...favourite, sortOrder })),
  }));
}

function omitFavourite(favourites: Favourite[], placeId: string): Favourite[] {
  return favourites.filter((favourite) => favourite.placeId !== placeId);
}

function insertFavourite(
  favourites: Favourite[],
  favourite: Favourite,
  index: number,
): Favourite[] {
  const others = omitFavourite(favourites, favourite.placeId);
  return [...others.slice(0, index), favourite, ...others.slice(index)];
}

export function addFavourite(place: Place): void {
  const favourite = {
    placeId: place.id,
    place: toStoredPlace(place),
    addedAt: formatInstant(getNowMs()),
    sortOrder: 0,
  };
  updateFavourites((favourites) => insertFavourite(favourites, favourite, favourites.length));
}

export function removeFavourite(placeId: string): void {
  updateFavourites((favourites) => omitFavourite(favourites, placeId));
}

/** Puts a removed `favourite` back at its `sortOrder`. */
export function restoreFavourite(favourite: Favourite): void {
  updateFavourites((favourites) => insertFavourite(favourites, favourite, favourite.sortOrder));
}

export function moveFavourite(placeId: string, toIndex: number): void {
  updateFavourites((favourites) => {
    const moved = favourites.find((favourite) => favourite.placeId === placeId);
    return moved ? insertFavourite(favourites, moved, Math.max(0, toIndex)) : favourites;
  });
}

/** Points the favourite `placeId` at `place`, which a new timetable lists under another id. */
export function replaceFavouritePlace(placeId: string, place: Place): void {
  updateFavourites((favourites) => {
    const replaced = favourites.find((favourite) => favourite.placeId === placeId);
    if (!replaced) return favourites;
    const replacement = { ...replaced, placeId: place.id, place: toStoredPlace(place) };
    return insertFavourite(omitFavourite(favourites, placeId), replacement, replaced.sortOrder);
  });
}

export function useFavourite(placeId: string): Favourite | undefined {
  return useFavouritesStore(({ favourites }) =>
    favourites.find((favourite) => favourite.placeId === placeId),
  );
}
