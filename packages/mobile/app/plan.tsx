import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { InvalidLinkRedirect } from "@/components/feedback";
import { ItineraryFares } from "@/features/buy/components/ItineraryFares";
import { ResultsView } from "@/features/planning/components/ResultsView";
import { decodePlanSearch } from "@/lib/planLink";

export default function ResultsRoute(): ReactNode {
  const params = useLocalSearchParams();
  const search = decodePlanSearch(params);
  if (!search) return <InvalidLinkRedirect />;
  return (
    <ResultsView
      key={JSON.stringify(search)}
      search={search}
      renderItineraryNotes={({ itinerary }) => <ItineraryFares itinerary={itinerary} />}
      isReplacement={params.replacement === "true"}
    />
  );
}
