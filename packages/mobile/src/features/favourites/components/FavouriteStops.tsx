import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ListCard, Section } from "@/components/ui";
import { useFavouritesStore } from "@/store/favouritesStore";

import { strings } from "../strings";
import { FavouriteRow } from "./FavouriteRow";
import { FavouritesAge } from "./FavouritesAge";

/** The favourite stops with their next departures; draws nothing when there are none. */
export function FavouriteStops(): ReactNode {
  const router = useRouter();
  const { favourites } = useFavouritesStore();
  if (favourites.length === 0) return null;
  return (
    <Section
      title={strings.title}
      action={{
        label: strings.edit,
        "aria-label": strings.editLabel,
        onPress: () => router.push("/favourites"),
      }}
    >
      <ListCard>
        {favourites.map(({ placeId, place }) => (
          <FavouriteRow key={placeId} place={place} />
        ))}
      </ListCard>
      <FavouritesAge favourite={favourites[0]} />
    </Section>
  );
}
