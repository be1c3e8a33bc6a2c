import type { ReactNode } from "react";

import { EditFavouritesView } from "@/features/favourites/components/EditFavouritesView";

export default function FavouritesRoute(): ReactNode {
  return <EditFavouritesView />;
}
