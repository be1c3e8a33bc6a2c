import type { Place } from "@thonder/domain";
import type { ReactNode } from "react";

import { IconTile, ListCard, ListRow } from "@/components/ui";
import { strings } from "@/lib/strings";
import { SAVED_PLACE_KEYS, useSavedPlacesStore } from "@/store/savedPlacesStore";

import { SAVED_PLACE_ICONS } from "./savedPlaceIcons";

/** Lists Home and Work, as far as they are set. */
export function SavedPlaceOptions({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const savedPlaces = useSavedPlacesStore();
  const rows = SAVED_PLACE_KEYS.flatMap((key) => {
    const place = savedPlaces[key];
    if (!place) return [];
    return (
      <ListRow
        key={key}
        title={strings.savedPlaces[key]}
        subtitle={place.name}
        leading={<IconTile icon={SAVED_PLACE_ICONS[key]} />}
        trailing={null}
        onPress={() => onSelect(place)}
      />
    );
  });
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}
