import type { Place } from "@thonder/domain";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui";
import { addFavourite, useFavourite } from "@/store/favouritesStore";

import { removeFavouriteWithUndo } from "../lib/removeFavouriteWithUndo";
import { strings } from "../strings";

export function FavouriteButton({ place }: { place: Place }): ReactNode {
  const favourite = useFavourite(place.id);
  return (
    <IconButton
      icon={Star}
      label={favourite ? strings.remove : strings.add}
      color={favourite ? "primary" : "text"}
      filled={favourite !== undefined}
      onPress={() => (favourite ? removeFavouriteWithUndo(favourite) : addFavourite(place))}
    />
  );
}
