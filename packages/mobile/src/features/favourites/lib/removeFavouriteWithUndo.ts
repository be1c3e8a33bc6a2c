import { type Favourite, removeFavourite, restoreFavourite } from "@/store/favouritesStore";
import { showUndoToast } from "@/store/toastStore";

import { strings } from "../strings";

export function removeFavouriteWithUndo(favourite: Favourite): void {
  removeFavourite(favourite.placeId);
  showUndoToast(strings.removed(favourite.place.name), () => restoreFavourite(favourite));
}
