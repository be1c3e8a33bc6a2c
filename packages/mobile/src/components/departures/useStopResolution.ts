import type { Place } from "@thonder/domain";
import { useEffect } from "react";

import { getErrorCode } from "@/api/RequestError";
import { useApiQuery } from "@/api/useApiQuery";
import { replaceFavouritePlace, useFavourite } from "@/store/favouritesStore";

type StopResolution = "known" | "resolving" | "removed";

/**
 * When `boardError` says that `stopId` is not in the timetable and it is a favourite, finds the
 * same stop by its name and position, and moves the favourite to the new id.
 */
export function useStopResolution(
  stopId: string,
  boardError: unknown,
  onResolve?: (place: Place) => void,
): StopResolution {
  const favourite = useFavourite(stopId);
  const isUnknown = getErrorCode(boardError) === "stop_not_found";
  const input = isUnknown && favourite ? { place: favourite.place } : null;
  const { data, isPending } = useApiQuery("resolvePlace", input);
  const replacement = data?.place?.id === stopId ? null : data?.place;

  useEffect(() => {
    if (!replacement) return;
    replaceFavouritePlace(stopId, replacement);
    onResolve?.(replacement);
  }, [stopId, replacement, onResolve]);

  if (!isUnknown) return "known";
  return input && (isPending || replacement) ? "resolving" : "removed";
}
