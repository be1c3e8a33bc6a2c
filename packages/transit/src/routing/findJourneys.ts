import type { Dataset } from "../dataset";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import type { Journey, JourneyQuery, StopAccess } from "./journeyQuery";
import { JourneySearch } from "./JourneySearch";

/** Returns every journey in the window that is optimal on departure, arrival and changes. */
export function findOptimalJourneys<Access extends StopAccess>(
  dataset: Dataset,
  query: JourneyQuery<Access>,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): Journey<Access>[] {
  const search = new JourneySearch(dataset, overlay, query);
  const journeys: Journey<Access>[] = [];
  while (!search.isFinished) journeys.push(...search.findNextJourneys());
  return journeys.sort(
    (first, second) => first.departureMs - second.departureMs || first.arrivalMs - second.arrivalMs,
  );
}

/** Returns the journey that arrives first, or with `timeMode: "arrive"` the one that departs last. */
export function findEarliestArrival<Access extends StopAccess>(
  dataset: Dataset,
  query: Omit<JourneyQuery<Access>, "windowSeconds" | "maxTimeLossSeconds">,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): Journey<Access> | null {
  const fullQuery = { ...query, windowSeconds: query.horizonSeconds, maxTimeLossSeconds: 0 };
  return new JourneySearch(dataset, overlay, fullQuery).findNextJourneys()[0] ?? null;
}
