import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";

import { JourneyEndFields } from "@/components/places";
import { Banner } from "@/components/ui";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { createCurrentLocationPlace, isCurrentLocation } from "@/lib/currentLocation";
import { formatPlaceName } from "@/lib/format";
import { isLocationUsable } from "@/store/locationStore";
import { updatePlanDraft, usePlanDraftStore } from "@/store/planDraftStore";

import { strings } from "../strings";

const CURRENT_LOCATION_STYLE = { icon: LocateFixed, highlighted: true };

export function DraftEndFields({ onEdit }: { onEdit: (field: "from" | "to") => void }): ReactNode {
  const { from: chosenFrom, to, error } = usePlanDraftStore();
  const location = useDeviceLocation();
  // Planning replaces this position with a fresh one.
  const defaultFrom =
    isLocationUsable(location) && !isCurrentLocation(to)
      ? createCurrentLocationPlace(location.referencePosition)
      : null;
  const from = chosenFrom ?? defaultFrom;
  return (
    <>
      <JourneyEndFields
        from={{
          name: from ? formatPlaceName(from) : undefined,
          ...(isCurrentLocation(from) && CURRENT_LOCATION_STYLE),
          error: error === "missing_from" ? strings.errors[error] : undefined,
          onPress: () => onEdit("from"),
        }}
        to={{
          name: to ? formatPlaceName(to) : undefined,
          ...(isCurrentLocation(to) && CURRENT_LOCATION_STYLE),
          error:
            error === "missing_to" || error === "same_place" ? strings.errors[error] : undefined,
          onPress: () => onEdit("to"),
        }}
        onSwap={() => updatePlanDraft({ from: to, to: from })}
      />
      {!from && location.status === "outsideRegion" && (
        <Banner tone="neutral" message={strings.outsideRegion} />
      )}
      {error === "location_unavailable" && <Banner tone="danger" message={strings.errors[error]} />}
    </>
  );
}
