import {
  type Geometry,
  getBearingDegrees,
  getDistanceMetres,
  type Position,
  SECOND_MS,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { TripPrediction } from "../realtime/realtimeOverlay";
import { getEventSeconds, type TripRun } from "../realtime/tripRun";
import {
  getGeometryLengthMetres,
  getRideGeometry,
  getServiceDayStartMs,
  getTripStopCount,
} from "../timetable";

export interface RunLocation extends Position {
  bearing: number;
  nextPatternStopIndex: number;
}

/** Returns the point at `fraction` of the length of `geometry`, and the direction there. */
function interpolateGeometry(geometry: Geometry, fraction: number): Position & { bearing: number } {
  let remainingMetres = getGeometryLengthMetres(geometry) * fraction;
  let from = { lat: geometry[0][0], lon: geometry[0][1] };
  for (let index = 1; index < geometry.length; index++) {
    const to = { lat: geometry[index][0], lon: geometry[index][1] };
    const lengthMetres = getDistanceMetres(from, to);
    if (remainingMetres < lengthMetres) {
      const ratio = remainingMetres / lengthMetres;
      return {
        lat: from.lat + (to.lat - from.lat) * ratio,
        lon: from.lon + (to.lon - from.lon) * ratio,
        bearing: getBearingDegrees(from, to),
      };
    }
    remainingMetres -= lengthMetres;
    from = to;
  }
  return { ...from, bearing: 0 };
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
  const { lat, lon, bearing } = interpolateGeometry(
    getRideGeometry(dataset, tripIndex, nextIndex - 1, nextIndex),
    seconds > fromSeconds ? (seconds - fromSeconds) / (toSeconds - fromSeconds) : 0,
  );
  return { lat, lon, bearing, nextPatternStopIndex: nextIndex };
}
