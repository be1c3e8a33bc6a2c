import type { ReactNode } from "react";

import { FavouriteStops } from "@/features/favourites/components/FavouriteStops";
import { HomeView } from "@/features/home/components/HomeView";
import { SavedPlaceShortcuts } from "@/features/personal/components/SavedPlaceShortcuts";
import { SavedJourneyCards } from "@/features/saved-journeys/components/SavedJourneyCards";

export default function HomeRoute(): ReactNode {
  return (
    <HomeView
      beforeForm={<SavedJourneyCards />}
      afterForm={
        <>
          <SavedPlaceShortcuts />
          <FavouriteStops />
        </>
      }
    />
  );
}
