import type { Place } from "@thonder/domain";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";

import { SAVED_PLACE_ICONS } from "@/components/places";
import { Column, IconButton, IconTile, ListCard, ListRow, Row, Section } from "@/components/ui";
import { strings as sharedStrings } from "@/lib/strings";
import {
  SAVED_PLACE_KEYS,
  type SavedPlaceKey,
  setSavedPlace,
  useSavedPlacesStore,
} from "@/store/savedPlacesStore";
import { showUndoToast } from "@/store/toastStore";

import { strings } from "../strings";
import { SavedPlacePicker } from "./SavedPlacePicker";

function removeSavedPlace(key: SavedPlaceKey, place: Place): void {
  setSavedPlace(key, null);
  showUndoToast(strings.removed(sharedStrings.savedPlaces[key]), () => setSavedPlace(key, place));
}

export function SavedPlacesSection(): ReactNode {
  const savedPlaces = useSavedPlacesStore();
  const [editedKey, setEditedKey] = useState<SavedPlaceKey | null>(null);
  return (
    <Section title={strings.places}>
      <ListCard>
        {SAVED_PLACE_KEYS.map((key) => {
          const place = savedPlaces[key];
          const label = sharedStrings.savedPlaces[key];
          return (
            <Row key={key}>
              <Column fill>
                <ListRow
                  title={label}
                  subtitle={place?.name ?? strings.notSet}
                  leading={
                    <IconTile icon={SAVED_PLACE_ICONS[key]} tone={place ? "primary" : "neutral"} />
                  }
                  trailing={place ? null : undefined}
                  onPress={() => setEditedKey(key)}
                />
              </Column>
              {place && (
                <IconButton
                  icon={X}
                  label={strings.remove(label)}
                  variant="plain"
                  color="textSecondary"
                  onPress={() => removeSavedPlace(key, place)}
                />
              )}
            </Row>
          );
        })}
      </ListCard>
      {editedKey && <SavedPlacePicker placeKey={editedKey} onClose={() => setEditedKey(null)} />}
    </Section>
  );
}
