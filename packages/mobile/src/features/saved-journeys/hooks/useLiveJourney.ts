import {
  BOARD_REFRESH_INTERVAL_MS,
  HOUR_MS,
  isTransitLeg,
  LIVE_DATA_EXPIRY_MS,
  MINUTE_MS,
  toEpochMs,
  toRideReference,
} from "@thonder/domain";
import { useEffect } from "react";

import { useApiQuery } from "@/api/useApiQuery";
import { useSettledError } from "@/api/useSettledError";
import { useNow } from "@/hooks/useNow";
import { correctDeviceTime } from "@/store/clockStore";
import { type SavedJourney, updateSavedJourney } from "@/store/savedJourneysStore";

import { getJourneyState, type JourneyState } from "../lib/journeyState";

/** Further ahead there are no predictions, only cancellations and new timetables. */
const LIVE_WINDOW_MS = 3 * HOUR_MS;
const DISTANT_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

interface LiveJourney extends JourneyState {
  nowMs: number;
  error: Error | null;
  refresh: () => void;
}

/** Refreshes the rides of `journey` while the screen is active, and stores each response. */
export function useLiveJourney(journey: SavedJourney): LiveJourney {
  const nowMs = useNow(MINUTE_MS, journey.updatedAtMs + LIVE_DATA_EXPIRY_MS);
  const { id, legs, departAt } = journey.itinerary;
  const isNear = toEpochMs(departAt) - nowMs < LIVE_WINDOW_MS;
  const query = useApiQuery(
    "refreshRides",
    { rides: legs.filter(isTransitLeg).map(toRideReference) },
    { pollIntervalMs: isNear ? BOARD_REFRESH_INTERVAL_MS : DISTANT_REFRESH_INTERVAL_MS },
  );
  const error = useSettledError(query);

  const { data, dataUpdatedAt, refetch } = query;
  useEffect(() => {
    if (!data) return;
    const updatedAtMs = correctDeviceTime(dataUpdatedAt);
    updateSavedJourney(id, { updates: data.updates, updatedAtMs }, { silent: true });
  }, [id, data, dataUpdatedAt]);

  return { ...getJourneyState(journey, nowMs), nowMs, error, refresh: refetch };
}
