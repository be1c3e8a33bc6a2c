import type { Place } from "@thonder/domain";
import type { ReactNode } from "react";

import { useNetwork } from "@/api/useNetwork";
import { OfflineBanner } from "@/components/feedback";
import { useIsOnline } from "@/hooks/useIsOnline";
import { isCurrentLocation } from "@/lib/currentLocation";
import { useFavouritesStore } from "@/store/favouritesStore";
import { useRecentsStore } from "@/store/recentsStore";

import { PlaceSection } from "./PlaceSection";
import { SavedPlaceOptions } from "./SavedPlaceOptions";
import { strings } from "./strings";

interface PlaceSuggestionsProps {
  onSelect: (place: Place) => void;
}

/** Keeps the first occurrence of each place in `candidates` that is not in `listedPlaces`. */
function omitListedPlaces(candidates: Place[], listedPlaces: Place[]): Place[] {
  const placesById = new Map(candidates.map((place) => [place.id, place]));
  for (const { id } of listedPlaces) placesById.delete(id);
  return [...placesById.values()];
}

export function PlaceSuggestions({ onSelect }: PlaceSuggestionsProps): ReactNode {
  const isOnline = useIsOnline();
  const { favourites } = useFavouritesStore();
  const { recents } = useRecentsStore();
  const network = useNetwork();

  const favouritePlaces = favourites.map(({ place }) => place);
  const recentPlaces = omitListedPlaces(
    recents.flatMap(({ from, to }) => [to, from]),
    favouritePlaces,
  ).filter((place) => !isCurrentLocation(place));
  const mainStations = omitListedPlaces(network.data?.mainStations ?? [], [
    ...favouritePlaces,
    ...recentPlaces,
  ]);

  return (
    <>
      {!isOnline && <OfflineBanner detail={strings.offlineDetail} />}
      <SavedPlaceOptions onSelect={onSelect} />
      <PlaceSection title={strings.favourites} places={favouritePlaces} onSelect={onSelect} />
      <PlaceSection title={strings.recents} places={recentPlaces} onSelect={onSelect} />
      {isOnline && (
        <PlaceSection title={strings.mainStations} places={mainStations} onSelect={onSelect} />
      )}
    </>
  );
}
