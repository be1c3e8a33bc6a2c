import { createPositionPlace, HOUR_MS, type Place, type Position } from "@thonder/domain";
import type { ReactNode } from "react";

import { useApiQuery } from "@/api/useApiQuery";
import { joinDetails } from "@/lib/format";
import type { JourneyEnd } from "@/lib/rides";

import { strings } from "../strings";
import { JourneyEndButtons } from "./JourneyEndButtons";
import { MapSheet } from "./MapSheet";

interface PinSheetProps {
  position: Position;
  onChoose: (end: JourneyEnd, place: Place) => void;
  onClose: () => void;
}

/** The pin can be chosen before it has a name, and when the lookup fails. */
export function PinSheet({ position, onChoose, onClose }: PinSheetProps): ReactNode {
  const { data, isPending } = useApiQuery("reverseGeocode", position, { staleTimeMs: HOUR_MS });
  const place = data?.place ?? createPositionPlace(position, strings.place.droppedPin);
  return (
    <MapSheet
      label={strings.place.droppedPin}
      eyebrow={
        isPending
          ? strings.place.finding
          : joinDetails([data?.place && strings.place.droppedPin, place.locality])
      }
      title={place.name}
      onClose={onClose}
    >
      <JourneyEndButtons onPress={(end) => onChoose(end, place)} />
    </MapSheet>
  );
}
