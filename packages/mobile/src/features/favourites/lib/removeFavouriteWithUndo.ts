import { type Favourite, removeFavourite, restoreFavourite } from "@/store/favouritesStore";
import { showToast } from "@/store/toastStore";

import { strings } from "../strings";

export function removeFavouriteWithUndo(favourite: Favourite): void {
  removeFavourite(favourite.placeId);
  showToast({
    message: strings.removed(favourite.place.name),
    action: { label: strings.undo, onPress: () => restoreFavourite(favourite) },
  });
}
