import type { ReactNode } from "react";

import { StopFinderView } from "@/features/departures/components/StopFinderView";
import { FavouriteStops } from "@/features/favourites/components/FavouriteStops";

export default function DeparturesRoute(): ReactNode {
  return <StopFinderView favourites={<FavouriteStops />} />;
}
