import { type Position, SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { TripPrediction } from "../realtime/realtimeOverlay";
import { getEventSeconds, type TripRun } from "../realtime/tripRun";
import { getServiceDayStartMs, getTripStopCount } from "../timetable";
import { interpolateSegment } from "./interpolateSegment";

export interface RunLocation extends Position {
  bearing: number;
  nextPatternStopIndex: number;
}

/**
 * Returns where the run is at `nowMs` by `prediction`, or else by the timetable, at a constant
 * speed between stops. Returns null before its first departure and from its last arrival.
 */
export function interpolateRun(
  dataset: Dataset,
  { tripIndex, serviceDay }: TripRun,
  prediction: TripPrediction | undefined,
  nowMs: number,
): RunLocation | null {
  const seconds = (nowMs - getServiceDayStartMs(dataset, serviceDay)) / SECOND_MS;
  const lastStopIndex = getTripStopCount(dataset, tripIndex) - 1;
  if (
    seconds < getEventSeconds(dataset, tripIndex, prediction, 0, "departure") ||
    seconds >= getEventSeconds(dataset, tripIndex, prediction, lastStopIndex, "arrival")
  )
    return null;

  // Binary search for the first arrival after `seconds`.
  let nextIndex = 1;
  for (let highIndex = lastStopIndex; nextIndex < highIndex;) {
    const middleIndex = (nextIndex + highIndex) >> 1;
    if (getEventSeconds(dataset, tripIndex, prediction, middleIndex, "arrival") > seconds)
      highIndex = middleIndex;
    else nextIndex = middleIndex + 1;
  }
  const fromSeconds = getEventSeconds(dataset, tripIndex, prediction, nextIndex - 1, "departure");
  const toSeconds = getEventSeconds(dataset, tripIndex, prediction, nextIndex, "arrival");
  const { lat, lon, bearing } = interpolateSegment(
    dataset,
    tripIndex,
    nextIndex,
    seconds > fromSeconds ? (seconds - fromSeconds) / (toSeconds - fromSeconds) : 0,
  );
  return { lat, lon, bearing, nextPatternStopIndex: nextIndex };
}
