import { DAY_MS, type EndpointRequest, type Fallback, SECOND_MS, toEpochMs } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { createPrimaryVariant } from "../planning/listSearchVariants";
import { createPlanContext } from "../planning/planContext";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import type { Journey } from "../routing";
import { findStopIndex, getStopPlace } from "../timetable";
import { findBestJourney, summarizeJourney } from "./findBestJourney";

/** Finds the earliest arrival for a traveller who reaches each stop just after its departure. */
export function findFallbacks(
  dataset: Dataset,
  { missedDepartures, ...options }: EndpointRequest<"findFallbacks">,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): Fallback[] {
  // Departures from one stop share its street searches.
  const stopIds = new Set(missedDepartures.map(({ stopId }) => stopId));
  return [...stopIds].flatMap((stopId) => {
    const stopIndex = findStopIndex(dataset, stopId);
    if (stopIndex === -1) return [];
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
    return departures.map((departure) => {
      const timeMs = toEpochMs(departure.departAt) + SECOND_MS;
      // The best journey after an earlier departure stays the best for as long as it can be caught.
      if (journey === null || journey.departureMs < timeMs)
        journey = findBestJourney(context, variant, timeMs, timeMs + DAY_MS);
      return { ...departure, journey: journey && summarizeJourney(dataset, journey) };
    });
  });
}
