import type { Place, Position } from "@thonder/domain";
import type { ReactNode } from "react";

import { useApiQuery } from "@/api/useApiQuery";
import { ErrorState } from "@/components/feedback";
import { PlaceRow } from "@/components/places";
import { Banner, ListCard, SkeletonList } from "@/components/ui";

import { strings } from "../strings";

const STOP_COUNT = 6;

interface NearbyStopsProps {
  position: Position;
  /** False when `position` is not the device's, so that a distance from it would mislead. */
  showsDistance: boolean;
  onSelect: (place: Place) => void;
}

export function NearbyStops({ position, showsDistance, onSelect }: NearbyStopsProps): ReactNode {
  const { data, error, refetch } = useApiQuery(
    "findNearbyPlaces",
    { ...position, limit: STOP_COUNT },
    { keepPreviousData: true },
  );
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={3} />;
  if (data.places.length === 0) return <Banner tone="neutral" message={strings.noNearbyStops} />;
  return (
    <ListCard>
      {data.places.map((place) => (
        <PlaceRow
          key={place.id}
          place={showsDistance ? place : { ...place, distanceMetres: undefined }}
          onPress={() => onSelect(place)}
        />
      ))}
    </ListCard>
  );
}
