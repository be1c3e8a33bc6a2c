import { Redirect, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { StaleDataBanner } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { ItinerarySkeleton } from "@/components/transit";
import { Banner } from "@/components/ui";
import { useNow } from "@/hooks/useNow";
import { formatJourneyEnds } from "@/lib/format";
import { getReplacementHref, type PlanSearch } from "@/lib/planLink";

import { useItinerary } from "../hooks/useItinerary";
import { detailStrings as strings } from "../strings";
import { ItineraryDetail, type ItinerarySlots } from "./ItineraryDetail";
import { PlanErrorState } from "./PlanErrorState";

interface ItineraryViewProps extends ItinerarySlots {
  search: PlanSearch;
  itineraryId: string;
}

export function ItineraryView({ search, itineraryId, ...slots }: ItineraryViewProps): ReactNode {
  const router = useRouter();
  const nowMs = useNow();
  const { request, query, itinerary, isMissing } = useItinerary(search, itineraryId);
  const replacementHref = getReplacementHref(search, nowMs);

  if (!itinerary && isMissing) return <Redirect href={replacementHref} />;
  if (!itinerary) {
    return (
      <Screen showBack title={formatJourneyEnds(search)} eyebrow={strings.title}>
        {query.error ? (
          <PlanErrorState search={search} error={query.error} onRetry={query.refetch} />
        ) : (
          <ItinerarySkeleton />
        )}
      </Screen>
    );
  }
  return (
    <ItineraryDetail
      {...slots}
      request={request}
      itinerary={itinerary}
      notices={
        <>
          <StaleDataBanner
            error={query.error}
            updatedAtMs={query.dataUpdatedAt}
            onRetry={query.refetch}
          />
          {isMissing && (
            <Banner
              tone="warning"
              message={strings.changed}
              detail={strings.changedDetail}
              onPress={() => router.dismissTo(replacementHref)}
            />
          )}
        </>
      }
    />
  );
}
