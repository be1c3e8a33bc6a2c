import type { ReactNode } from "react";

import { useSavedJourneysStore } from "@/store/savedJourneysStore";

import { SavedJourneyCard } from "./SavedJourneyCard";

export function SavedJourneyCards(): ReactNode {
  const { journeys } = useSavedJourneysStore();
  return journeys.map((journey, index) => (
    <SavedJourneyCard key={journey.itinerary.id} journey={journey} isCompact={index > 0} />
  ));
}
