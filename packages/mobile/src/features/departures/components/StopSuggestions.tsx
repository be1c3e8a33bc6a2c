import type { Place } from "@thonder/domain";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";

import { MainStations } from "@/components/places";
import { IconTile, ListCard, ListRow, Section, SkeletonList } from "@/components/ui";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { isLocationUsable, requestLocation } from "@/store/locationStore";

import { strings } from "../strings";
import { NearbyStops } from "./NearbyStops";

/** Nearby stops and the main stations. Without a position in the region, central Belfast stands in. */
export function StopSuggestions({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const location = useDeviceLocation();
  const { status, position, referencePosition } = location;
  return (
    <>
      {(status === "undetermined" || status === "unavailable") && (
        <ListCard>
          <ListRow
            title={strings.findNearby}
            subtitle={strings.locationHint[status]}
            leading={<IconTile icon={LocateFixed} />}
            onPress={requestLocation}
          />
        </ListCard>
      )}
      {isLocationUsable(location) && (
        <Section title={strings.nearbyStops}>
          {position ? (
            <NearbyStops position={position} showsDistance onSelect={onSelect} />
          ) : (
            <SkeletonList rowCount={3} />
          )}
        </Section>
      )}
      <MainStations title={strings.mainStations} onSelect={onSelect} />
      {(status === "denied" || status === "outsideRegion") && (
        <Section title={strings.centralStops}>
          <NearbyStops position={referencePosition} showsDistance={false} onSelect={onSelect} />
        </Section>
      )}
    </>
  );
}
