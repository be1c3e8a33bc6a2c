import type { Place } from "@thonder/domain";
import type { ReactNode } from "react";

import { ListCard, Section } from "@/components/ui";

import { PlaceRow } from "./PlaceRow";

interface PlaceSectionProps {
  title: string;
  places: readonly Place[];
  onSelect: (place: Place) => void;
}

/** A titled list of places without their lines; draws nothing when `places` is empty. */
export function PlaceSection({ title, places, onSelect }: PlaceSectionProps): ReactNode {
  if (places.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            place={{ ...place, lines: undefined }}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
