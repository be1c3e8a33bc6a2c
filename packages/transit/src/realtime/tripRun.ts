import { SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import {
  getArrivalSeconds,
  getDepartureSeconds,
  getServiceDayStartMs,
  getTripStopIndexes,
} from "../timetable";
import { formatCachedInstant } from "./cachedTimeFormats";
import { StopTimeState, type TripPrediction } from "./realtimeOverlay";

/** One trip on one service day. */
export interface TripRun {
  tripIndex: number;
  /** The service date in days since 1970-01-01. */
  serviceDay: number;
}

export type StopEvent = "arrival" | "departure";

/** A prediction outside these bounds names the wrong trip or day, and is skipped. */
export const MAX_DELAY_SECONDS = 12 * 3600;
export const MAX_ADVANCE_SECONDS = 3600;

/** Returns the stops that the trip calls at, with the platform changes of `prediction`. */
export function getLiveStopIndexes(
  dataset: Dataset,
  tripIndex: number,
  prediction: TripPrediction | undefined,
): Int32Array {
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const assigned = prediction?.assignedStopIndexes;
  return assigned
    ? stopIndexes.map((stopIndex, index) => assigned.get(index) ?? stopIndex)
    : stopIndexes;
}

/** Returns the seconds from the start of the service day, by `prediction` or else the timetable. */
export function getEventSeconds(
  dataset: Dataset,
  tripIndex: number,
  prediction: TripPrediction | undefined,
  patternStopIndex: number,
  event: StopEvent,
): number {
  if (prediction)
    return (event === "arrival" ? prediction.arrivalSeconds : prediction.departureSeconds)[
      patternStopIndex
    ];
  return event === "arrival"
    ? getArrivalSeconds(dataset, tripIndex, patternStopIndex)
    : getDepartureSeconds(dataset, tripIndex, patternStopIndex);
}

/** Returns the timetable instant of one arrival or departure, and its live prediction if any. */
export function getStopEventInstants(
  dataset: Dataset,
  { tripIndex, serviceDay }: TripRun,
  prediction: TripPrediction | undefined,
  patternStopIndex: number,
  event: StopEvent,
): { scheduled: string; expected: string | null } {
  const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
  const scheduledSeconds = getEventSeconds(dataset, tripIndex, undefined, patternStopIndex, event);
  const scheduled = formatCachedInstant(dayStartMs + scheduledSeconds * SECOND_MS);
  if (prediction?.stopTimeStates[patternStopIndex] !== StopTimeState.predicted)
    return { scheduled, expected: null };
  const expectedSeconds = getEventSeconds(dataset, tripIndex, prediction, patternStopIndex, event);
  return { scheduled, expected: formatCachedInstant(dayStartMs + expectedSeconds * SECOND_MS) };
}
