import type { ReactNode } from "react";

import { FavouriteStops } from "@/features/favourites/components/FavouriteStops";
import { HomeView } from "@/features/home/components/HomeView";

export default function HomeRoute(): ReactNode {
  return <HomeView afterForm={<FavouriteStops />} />;
}
