import { setImmediate } from "node:timers/promises";

import {
  ApiError,
  countDaysUntil,
  DAY_MS,
  type Fallback,
  MAX_DAYS_AHEAD,
  type MissedDeparture,
  toEpochMs,
} from "@thonder/domain";
import { findFallbacks, findLastJourney, refreshRides, resolveItinerary } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { LiveQueryDependencies } from "../realtime/overlayProvider";

/** The results of one plan lie within its 7 days of look-ahead plus one day of travel. */
const MAX_RESULT_SPAN_DAYS = 8;
const MAX_SERVICE_DAYS_AHEAD = MAX_DAYS_AHEAD + MAX_RESULT_SPAN_DAYS;

/** Each distinct day costs a schedule, so this bounds the work of one request. */
function assertBoundedSpan(missedDepartures: readonly MissedDeparture[]): void {
  const timesMs = missedDepartures.map(({ departAt }) => toEpochMs(departAt));
  if (Math.max(...timesMs) - Math.min(...timesMs) > MAX_RESULT_SPAN_DAYS * DAY_MS)
    throw new ApiError(
      "invalid_request",
      `missedDepartures must span at most ${MAX_RESULT_SPAN_DAYS} days`,
    );
}

export function createAssistanceHandlers({
  dataset,
  getOverlay,
}: LiveQueryDependencies): EndpointHandlers<
  "findLastJourney" | "findFallbacks" | "refreshRides" | "resolveItinerary"
> {
  return {
    async findLastJourney(request, { nowMs }) {
      if (countDaysUntil(request.serviceDate, nowMs) > MAX_SERVICE_DAYS_AHEAD)
        throw new ApiError(
          "date_too_far",
          `serviceDate must be at most ${MAX_SERVICE_DAYS_AHEAD} days ahead`,
        );
      const overlay = await getOverlay(nowMs);
      const result = findLastJourney(dataset, request, overlay);
      return { ...result, ...dataset.stamp, realtimeStatus: overlay.status };
    },

    async findFallbacks(request, { nowMs }) {
      assertBoundedSpan(request.missedDepartures);
      const overlay = await getOverlay(nowMs);
      const fallbacks: Fallback[] = [];
      for (const fallback of findFallbacks(dataset, request, overlay)) {
        fallbacks.push(fallback);
        // Thirty searches in a row would block the instance's other requests.
        await setImmediate();
      }
      return { fallbacks, ...dataset.stamp, realtimeStatus: overlay.status };
    },

    async refreshRides({ rides }, { nowMs }) {
      const overlay = await getOverlay(nowMs);
      const updates = refreshRides(dataset, rides, overlay);
      return { updates, ...dataset.stamp, realtimeStatus: overlay.status };
    },

    async resolveItinerary(request, { nowMs }) {
      const overlay = await getOverlay(nowMs);
      const resolved = resolveItinerary(dataset, request, overlay);
      const itinerary = resolved && toEpochMs(resolved.arriveAt) >= nowMs ? resolved : null;
      return { itinerary, ...dataset.stamp, realtimeStatus: overlay.status };
    },
  };
}
