import type { Place } from "@thonder/domain";
import { type ReactNode, useState } from "react";

import { SearchLayout } from "@/components/layout";

import { CurrentLocationOption } from "./CurrentLocationOption";
import { PickerModal } from "./PickerModal";
import { PlaceSearchField } from "./PlaceSearchField";
import { PlaceSearchResults } from "./PlaceSearchResults";
import { PlaceSuggestions } from "./PlaceSuggestions";
import { usePlaceSearch } from "./usePlaceSearch";

interface PlacePickerProps {
  title: string;
  allowCurrentLocation?: boolean;
  /** The caller closes the picker by unmounting it. */
  onSelect: (place: Place) => void;
  onClose: () => void;
}

/** The full-screen place search. */
export function PlacePicker({
  title,

  allowCurrentLocation,

  onSelect,
  onClose,
}: PlacePickerProps): ReactNode {
  const [text, setText] = useState("");
  const search = usePlaceSearch(text, "all");

  function selectFirstResult(): void {
    const { data, isPlaceholderData } = search.query;
    const isCurrent = search.queryText === text.trim() && !isPlaceholderData;
    if (isCurrent && data?.places.length) onSelect(data.places[0]);
  }

  return (
    <PickerModal title={title} onClose={onClose}>
      <SearchLayout
        field={
          <PlaceSearchField
            autoFocus
            scope="all"
            value={text}
            onChangeText={setText}
            onSubmitEditing={selectFirstResult}
          />
        }
        results={search.isActive && <PlaceSearchResults search={search} onSelect={onSelect} />}
      >
        {allowCurrentLocation && <CurrentLocationOption onSelect={onSelect} />}
        <PlaceSuggestions onSelect={onSelect} />
      </SearchLayout>
    </PickerModal>
  );
}
