import type { Place } from "@thonder/domain";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { useNetwork } from "@/api/useNetwork";
import { Banner } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { isCurrentLocation } from "@/lib/currentLocation";
import { useFavouritesStore } from "@/store/favouritesStore";
import { useRecentsStore } from "@/store/recentsStore";

import { isStopOrStation } from "./describePlace";
import { PlaceSection } from "./PlaceSection";
import { SavedPlaceOptions } from "./SavedPlaceOptions";
import { strings } from "./strings";
import type { PlaceScope } from "./usePlaceSearch";

interface PlaceSuggestionsProps {
  scope: PlaceScope;
  onSelect: (place: Place) => void;
}

/** Keeps the first occurrence of each place in `candidates` that is not in `listedPlaces`. */
function omitListedPlaces(candidates: Place[], listedPlaces: Place[]): Place[] {
  const placesById = new Map(candidates.map((place) => [place.id, place]));
  for (const { id } of listedPlaces) placesById.delete(id);
  return [...placesById.values()];
}

export function PlaceSuggestions({ scope, onSelect }: PlaceSuggestionsProps): ReactNode {
  const isOnline = useIsOnline();
  const { favourites } = useFavouritesStore();
  const { recents } = useRecentsStore();
  const network = useNetwork();

  const favouritePlaces = favourites.map(({ place }) => place);
  const recentPlaces = omitListedPlaces(
    recents.flatMap(({ from, to }) => [to, from]),
    favouritePlaces,
  ).filter((place) => (scope === "stops" ? isStopOrStation(place) : !isCurrentLocation(place)));
  const mainStations = omitListedPlaces(network.data?.mainStations ?? [], [
    ...favouritePlaces,
    ...recentPlaces,
  ]);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message={strings.offline}
          detail={strings.offlineDetail}
        />
      )}
      {scope === "all" && <SavedPlaceOptions onSelect={onSelect} />}
      <PlaceSection title={strings.favourites} places={favouritePlaces} onSelect={onSelect} />
      <PlaceSection title={strings.recents} places={recentPlaces} onSelect={onSelect} />
      {isOnline && (
        <PlaceSection title={strings.mainStations} places={mainStations} onSelect={onSelect} />
      )}
    </>
  );
}
