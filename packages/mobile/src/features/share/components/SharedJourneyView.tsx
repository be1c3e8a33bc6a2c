import { BOARD_REFRESH_INTERVAL_MS, omitLiveData } from "@thonder/domain";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useApiQuery } from "@/api/useApiQuery";
import { ErrorState, InvalidLinkRedirect, StaleDataBanner } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { ItinerarySkeleton } from "@/components/transit";
import { useLiveDataAge } from "@/hooks/useLiveDataAge";
import { useNow } from "@/hooks/useNow";
import { usePlanRequest } from "@/hooks/usePlanRequest";
import type { DetailRenderer } from "@/lib/DetailRenderer";
import { formatJourneyEnds } from "@/lib/format";
import { getReplacementHref } from "@/lib/planLink";

import { decodeShareToken, type SharedJourney } from "../lib/shareToken";
import { strings } from "../strings";

function ResolvedJourney({
  journey,
  renderDetail,
}: {
  journey: SharedJourney;
  renderDetail: DetailRenderer;
}): ReactNode {
  const nowMs = useNow();
  const { search, walkSpeedKph, rides } = journey;
  const request = usePlanRequest(search, rides[0].depart);
  const { time, timeMode, ...options } = request;
  const { data, dataUpdatedAt, error, refetch } = useApiQuery(
    "resolveItinerary",
    { ...options, walkSpeedKph, rides },
    { pollIntervalMs: BOARD_REFRESH_INTERVAL_MS },
  );

  const { isExpired } = useLiveDataAge(dataUpdatedAt);

  if (data?.itinerary === null) return <Redirect href={getReplacementHref(search, nowMs)} />;
  if (data?.itinerary) {
    const notices = <StaleDataBanner error={error} updatedAtMs={dataUpdatedAt} onRetry={refetch} />;
    const itinerary = isExpired ? omitLiveData(data.itinerary) : data.itinerary;
    return renderDetail({ request, itinerary, notices });
  }
  return (
    <Screen showBack title={formatJourneyEnds(search)} eyebrow={strings.eyebrow}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ItinerarySkeleton />}
    </Screen>
  );
}

export function SharedJourneyView({
  token,
  renderDetail,
}: {
  token: unknown;
  renderDetail: DetailRenderer;
}): ReactNode {
  const journey = decodeShareToken(token);
  return journey ? (
    <ResolvedJourney journey={journey} renderDetail={renderDetail} />
  ) : (
    <InvalidLinkRedirect />
  );
}
