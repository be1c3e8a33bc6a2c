import { createPositionPlace, type Place } from "@thonder/domain";
import type { ReactNode } from "react";

import { PlacePicker } from "@/components/places";
import { isCurrentLocation } from "@/lib/currentLocation";
import { strings as sharedStrings } from "@/lib/strings";
import { type SavedPlaceKey, setSavedPlace } from "@/store/savedPlacesStore";
import { showToast } from "@/store/toastStore";

import { strings } from "../strings";

export function SavedPlacePicker({
  placeKey,
  onClose,
}: {
  placeKey: SavedPlaceKey;
  onClose: () => void;
}): ReactNode {
  const label = sharedStrings.savedPlaces[placeKey];

  function savePlace(place: Place): void {
    // "Current location" would follow the phone, so it is stored as a fixed position.
    setSavedPlace(placeKey, isCurrentLocation(place) ? createPositionPlace(place, label) : place);
    showToast({ message: strings.saved(label) });
    onClose();
  }

  return (
    <PlacePicker
      title={strings.pickerTitle[placeKey]}
      allowCurrentLocation
      onSelect={savePlace}
      onClose={onClose}
    />
  );
}
