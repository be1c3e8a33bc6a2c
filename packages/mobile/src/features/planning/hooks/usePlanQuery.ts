import { HOUR_MS, type PlanRequest, SECOND_MS } from "@thonder/domain";

import { type ApiQueryResult, useApiQuery } from "@/api/useApiQuery";

const LIVE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Results and Itinerary detail share this cache entry, so opening a result needs no request. */
export function usePlanQuery(request: PlanRequest): ApiQueryResult<"plan"> {
  return useApiQuery("plan", request, {
    pollIntervalMs: LIVE_REFRESH_INTERVAL_MS,
    staleTimeMs: LIVE_REFRESH_INTERVAL_MS,
    // After a failed search for another time, the results on screen must still open offline.
    gcTimeMs: HOUR_MS,
  });
}
