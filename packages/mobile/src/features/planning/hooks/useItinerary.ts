import { formatInstant, type Itinerary, omitLiveData, type PlanRequest } from "@thonder/domain";
import { useState } from "react";

import type { ApiQueryResult } from "@/api/useApiQuery";
import { useLiveDataAge } from "@/hooks/useLiveDataAge";
import { usePlanRequest } from "@/hooks/usePlanRequest";
import type { PlanSearch } from "@/lib/planLink";
import { getNowMs } from "@/store/clockStore";

import { usePlanQuery } from "./usePlanQuery";

interface ItineraryState {
  request: PlanRequest;
  query: ApiQueryResult<"plan">;
  /** The last version seen, which stays on screen if a refresh no longer offers it. */
  itinerary: Itinerary | undefined;
  /** True when the latest response lacks the itinerary. */
  isMissing: boolean;
}

export function useItinerary(search: PlanSearch, itineraryId: string): ItineraryState {
  const [openedAtMs] = useState(getNowMs);
  const request = usePlanRequest(search, formatInstant(openedAtMs));
  const query = usePlanQuery(request);
  const latest = query.data?.itineraries.find(({ id }) => id === itineraryId);
  const { dataUpdatedAt } = query;
  const [lastSeen, setLastSeen] = useState({ itinerary: latest, dataUpdatedAt });
  if (latest && (latest !== lastSeen.itinerary || dataUpdatedAt !== lastSeen.dataUpdatedAt))
    setLastSeen({ itinerary: latest, dataUpdatedAt });
  const { isExpired } = useLiveDataAge(lastSeen.dataUpdatedAt);
  const itinerary =
    lastSeen.itinerary && isExpired ? omitLiveData(lastSeen.itinerary) : lastSeen.itinerary;
  return { request, query, itinerary, isMissing: query.data !== undefined && !latest };
}
