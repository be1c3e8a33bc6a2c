import { DAY_MS, type EndpointRequest, type Fallback, SECOND_MS, toEpochMs } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { createPrimaryVariant } from "../planning/listSearchVariants";
import { createPlanContext } from "../planning/planContext";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import type { Journey } from "../routing";
import { findStopIndex, getStopPlace } from "../timetable";
import { findBestJourney, summarizeJourney } from "./findBestJourney";

/**
 * Yields the earliest arrival for a traveller who reaches each stop just after its departure.
 * Each result costs at most one search, and other queries may run between two results.
 */
export function* findFallbacks(
  dataset: Dataset,
  { missedDepartures, ...options }: EndpointRequest<"findFallbacks">,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): Generator<Fallback> {
  // Departures from one stop share its street searches.
  for (const stopId of new Set(missedDepartures.map((departure) => departure.stopId))) {
    const stopIndex = findStopIndex(dataset, stopId);
    if (stopIndex === -1) continue;
    const departures = missedDepartures
      .filter((departure) => departure.stopId === stopId)
      .sort((first, second) => toEpochMs(first.departAt) - toEpochMs(second.departAt));
    const from = getStopPlace(dataset, stopIndex);
    const context = createPlanContext(
      dataset,
      { ...options, from, time: departures[0].departAt, timeMode: "depart" },
      overlay,
    );
    const variant = createPrimaryVariant(context);
    let journey: Journey | null = null;
    for (const departure of departures) {
      const timeMs = toEpochMs(departure.departAt) + SECOND_MS;
      // The best journey after an earlier departure stays the best for as long as it can be caught.
      if (journey === null || journey.departureMs < timeMs)
        journey = findBestJourney(context, variant, timeMs, timeMs + DAY_MS);
      yield { ...departure, journey: journey && summarizeJourney(dataset, journey) };
    }
  }
}
