import { isSamePlace, type Place } from "@thonder/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { SAVED_PLACE_ICONS, useQuickPlan } from "@/components/places";
import { Card, IconLabel, Row } from "@/components/ui";
import { strings as sharedStrings } from "@/lib/strings";
import { isLocationUsable, useLocationStore } from "@/store/locationStore";
import { getPlanDraft } from "@/store/planDraftStore";
import {
  SAVED_PLACE_KEYS,
  type SavedPlaceKey,
  useSavedPlacesStore,
} from "@/store/savedPlacesStore";
import { spacing } from "@/theme";

import { strings } from "../strings";
import { SavedPlacePicker } from "./SavedPlacePicker";

interface ShortcutProps {
  placeKey: SavedPlaceKey;
  place: Place | null;
  onPress: () => void;
}

function Shortcut({ placeKey, place, onPress }: ShortcutProps): ReactNode {
  const label = sharedStrings.savedPlaces[placeKey];
  return (
    <Card
      aria-label={(place ? strings.goTo : strings.add)[placeKey]}
      onPress={onPress}
      style={styles.shortcut}
    >
      <IconLabel
        icon={SAVED_PLACE_ICONS[placeKey]}
        variant="label"
        color={place ? "primary" : "textSecondary"}
        label={place ? label : strings.add[placeKey]}
      />
    </Card>
  );
}

/** Plans to Home or Work from the form's From, and asks for a start only when there is none. */
export function SavedPlaceShortcuts(): ReactNode {
  const { planJourney, endPicker } = useQuickPlan();
  const savedPlaces = useSavedPlacesStore();
  const hasLocation = useLocationStore(isLocationUsable);
  const [editedKey, setEditedKey] = useState<SavedPlaceKey | null>(null);

  function planToPlace(to: Place): void {
    const draft = getPlanDraft();
    // A form that starts at the destination still holds the outward trip.
    const isReturn = draft.from !== null && isSamePlace(draft.from, to);
    const returnStart = hasLocation ? null : draft.to;
    planJourney({ from: isReturn ? returnStart : draft.from, to });
  }

  return (
    <>
      <Row wrap align="stretch">
        {SAVED_PLACE_KEYS.map((key) => {
          const place = savedPlaces[key];
          return (
            <Shortcut
              key={key}
              placeKey={key}
              place={place}
              onPress={() => (place ? planToPlace(place) : setEditedKey(key))}
            />
          );
        })}
      </Row>
      {editedKey && <SavedPlacePicker placeKey={editedKey} onClose={() => setEditedKey(null)} />}
      {endPicker}
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: "45%",
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
  },
});
