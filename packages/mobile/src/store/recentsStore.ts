import {
  formatInstant,
  instantSchema,
  isSamePlace,
  type Place,
  placeSchema,
} from "@thonder/domain";
import { randomUUID } from "expo-crypto";
import { z } from "zod";

import { isCurrentLocation } from "@/lib/currentLocation";
import { toStoredPlace } from "@/lib/toStoredPlace";

import { getNowMs } from "./clockStore";
import { createPersistedStore } from "./persistence/createPersistedStore";

const MAX_RECENT_COUNT = 10;

const recentSearchSchema = z.object({
  id: z.uuid(),
  from: placeSchema,
  to: placeSchema,
  searchedAt: instantSchema,
});
export type RecentSearch = z.infer<typeof recentSearchSchema>;
type JourneyEnds = Pick<RecentSearch, "from" | "to">;

const store = createPersistedStore<{ recents: RecentSearch[] }>({
  name: "recents",
  formatVersion: 1,
  schema: z.object({ recents: z.array(recentSearchSchema) }),
  initialState: { recents: [] },
});

/** `recents` is ordered from newest to oldest. */
export const useRecentsStore = store.useStore;
export const loadRecents = store.load;

function isSameEnd(first: Place, second: Place): boolean {
  return (isCurrentLocation(first) && isCurrentLocation(second)) || isSamePlace(first, second);
}

export function isSameSearch(first: JourneyEnds, second: JourneyEnds): boolean {
  return isSameEnd(first.from, second.from) && isSameEnd(first.to, second.to);
}

function mergeRecents(newer: RecentSearch[], older: RecentSearch[]): RecentSearch[] {
  const distinctOlder = older.filter(
    (recent) => !newer.some((other) => isSameSearch(recent, other)),
  );
  return [...newer, ...distinctOlder].slice(0, MAX_RECENT_COUNT);
}

export function addRecentSearch({ from, to }: JourneyEnds): void {
  const recent = {
    id: randomUUID(),
    from: toStoredPlace(from),
    to: toStoredPlace(to),
    searchedAt: formatInstant(getNowMs()),
  };
  void store.update(({ recents }) => ({ recents: mergeRecents([recent], recents) }));
}

export function clearRecentSearches(): void {
  void store.update(() => ({ recents: [] }));
}

export function restoreRecentSearches(clearedRecents: RecentSearch[]): void {
  void store.update(({ recents }) => ({ recents: mergeRecents(recents, clearedRecents) }));
}
