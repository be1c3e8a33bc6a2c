import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { InvalidLinkRedirect } from "@/components/feedback";
import { LegTicketActions } from "@/features/buy/components/LegTicketActions";
import { ItineraryView } from "@/features/planning/components/ItineraryView";
import { decodePlanSearch } from "@/lib/planLink";

export default function ItineraryRoute(): ReactNode {
  const params = useLocalSearchParams();
  const search = decodePlanSearch(params);
  if (!search || typeof params.id !== "string") return <InvalidLinkRedirect />;
  return (
    <ItineraryView
      key={params.id}
      search={search}
      itineraryId={params.id}
      renderLegContent={({ itinerary, legIndex }) => (
        <LegTicketActions itinerary={itinerary} legIndex={legIndex} />
      )}
    />
  );
}
