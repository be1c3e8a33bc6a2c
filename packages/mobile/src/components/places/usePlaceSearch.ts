import { MIN_QUERY_LENGTH, MINUTE_MS, REGION_CENTRE } from "@thonder/domain";

import { roundUrlCoordinates } from "@/api/roundUrlCoordinates";
import { type ApiQueryResult, useApiQuery } from "@/api/useApiQuery";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSearchText } from "@/hooks/useSearchText";
import { useLocationStore } from "@/store/locationStore";

export type PlaceScope = "all" | "stops";

export interface PlaceSearch {
  /** False while the text is too short or the device is offline. */
  isActive: boolean;
  /** The debounced text that `query` searches for. */
  queryText: string;
  query: ApiQueryResult<"places">;
}

/** Each text has its own cache entry, so a slow response never replaces a later one. */
export function usePlaceSearch(text: string, scope: PlaceScope): PlaceSearch {
  const isOnline = useIsOnline();
  const position = useLocationStore((location) => location.position);
  const queryText = useSearchText(text);
  const isActive = isOnline && text.trim().length >= MIN_QUERY_LENGTH;
  const input =
    isActive && queryText.length >= MIN_QUERY_LENGTH
      ? { q: queryText, scope, ...roundUrlCoordinates(position ?? REGION_CENTRE) }
      : null;
  const query = useApiQuery("places", input, {
    keepPreviousData: input !== null,
    staleTimeMs: MINUTE_MS,
  });
  return { isActive, queryText, query };
}
