import { useMutation } from "@tanstack/react-query";
import type { Place } from "@thonder/domain";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";

import { Banner, IconTile, ListCard, ListRow } from "@/components/ui";
import { createCurrentLocationPlace } from "@/lib/currentLocation";
import { strings as sharedStrings } from "@/lib/strings";
import { requestLocation, useLocationStore } from "@/store/locationStore";

import { strings } from "./strings";

export function CurrentLocationOption({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactNode {
  const status = useLocationStore((location) => location.status);
  const locationRequest = useMutation({ mutationFn: requestLocation });

  function selectCurrentLocation(): void {
    // This callback is skipped after unmount, so a late fix cannot replace another choice.
    locationRequest.mutate(undefined, {
      onSuccess: ({ position }) => position && onSelect(createCurrentLocationPlace(position)),
    });
  }

  if (status === "denied") {
    return locationRequest.isIdle ? null : (
      <Banner tone="neutral" message={strings.locationDenied} />
    );
  }
  return (
    <ListCard>
      <ListRow
        title={sharedStrings.currentLocation}
        subtitle={strings.locationHint[locationRequest.isPending ? "locating" : status]}
        leading={<IconTile icon={LocateFixed} />}
        trailing={null}
        onPress={selectCurrentLocation}
      />
    </ListCard>
  );
}
