import { formatInstant, type JourneySummary, SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { PlanContext } from "../planning/planContext";
import type { SearchVariant } from "../planning/searchVariant";
import { createTripFilter, MAX_CHANGE_COUNT } from "../planning/travelRules";
import { findEarliestArrival, type Journey } from "../routing";
import { getLine, getLineMode, getStopName, getTripLineIndex } from "../timetable";

/**
 * Searches from `timeMs` towards `limitMs`: forward in time for the earliest arrival, or backward
 * for the latest departure.
 */
export function findBestJourney(
  { dataset, overlay }: PlanContext,
  { access, egress, rules, tripFilter }: SearchVariant,
  timeMs: number,
  limitMs: number,
): Journey | null {
  return findEarliestArrival(
    dataset,
    {
      access,
      egress,
      timeMs,
      timeMode: limitMs >= timeMs ? "depart" : "arrive",
      horizonSeconds: Math.abs(limitMs - timeMs) / SECOND_MS,
      maxChangeCount: MAX_CHANGE_COUNT,
      transferRules: rules,
      tripFilter: createTripFilter(dataset, rules, tripFilter),
    },
    overlay,
  );
}

export type JourneyOutline = Omit<Journey, "access" | "egress">;

export function summarizeJourney(dataset: Dataset, journey: JourneyOutline): JourneySummary {
  const [{ tripIndex, fromStopIndex, departureMs }] = journey.rides;
  const lineIndex = getTripLineIndex(dataset, tripIndex);
  return {
    departAt: formatInstant(journey.departureMs),
    arriveAt: formatInstant(journey.arrivalMs),
    changes: journey.changeCount,
    firstRide: {
      mode: getLineMode(dataset, lineIndex),
      line: getLine(dataset, lineIndex).line,
      fromName: getStopName(dataset, fromStopIndex),
      departAt: formatInstant(departureMs),
    },
  };
}
