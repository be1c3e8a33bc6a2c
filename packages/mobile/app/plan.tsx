import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { InvalidLinkRedirect } from "@/components/feedback";
import { ItineraryFares } from "@/features/buy/components/ItineraryFares";
import { TightChangeNote } from "@/features/changes/components/TightChangeNote";
import { listTagLabels } from "@/features/personal/lib/listTagLabels";
import { ResultsView } from "@/features/planning/components/ResultsView";
import { LegNotices } from "@/features/updates/components/DisruptionNotices";
import { LastWayBack } from "@/features/way-back/components/LastWayBack";
import { NoWayBackNote } from "@/features/way-back/components/NoWayBackNote";
import { decodePlanSearch } from "@/lib/planLink";

export default function ResultsRoute(): ReactNode {
  const params = useLocalSearchParams();
  const search = decodePlanSearch(params);
  if (!search) return <InvalidLinkRedirect />;
  return (
    <ResultsView
      key={JSON.stringify(search)}
      search={search}
      getItineraryTags={listTagLabels}
      renderItineraryNotes={({ request, itinerary, itineraries }) => (
        <>
          <LegNotices legs={itinerary.legs} collapsedCount={1} />
          <TightChangeNote request={request} itinerary={itinerary} itineraries={itineraries} />
          <NoWayBackNote request={request} itinerary={itinerary} />
          <ItineraryFares itinerary={itinerary} />
        </>
      )}
      renderFooter={(context) => <LastWayBack {...context} />}
      isReplacement={params.replacement === "true"}
    />
  );
}
