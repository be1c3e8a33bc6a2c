import { useQueryClient } from "@tanstack/react-query";
import type { Place } from "@thonder/domain";
import type { ReactNode } from "react";

import { PlaceSection } from "@/components/places";
import { useFavouritesStore } from "@/store/favouritesStore";

import type { Board } from "../hooks/useBoard";
import { strings } from "../strings";

const MAX_BOARD_COUNT = 8;

/** The stops, other than favourites, whose boards are in the query cache; the newest first. */
export function SavedBoards({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { favourites } = useFavouritesStore();
  const stops = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: ["departures"] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Board | undefined)?.stop ?? []);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  for (const { placeId } of favourites) stopsById.delete(placeId);
  return (
    <PlaceSection
      title={strings.savedBoards}
      places={[...stopsById.values()].slice(0, MAX_BOARD_COUNT)}
      onSelect={onSelect}
    />
  );
}
