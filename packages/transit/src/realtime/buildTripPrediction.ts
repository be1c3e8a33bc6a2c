import type { Dataset } from "../dataset";
import { getArrivalSeconds, getDepartureSeconds, getTripStopCount } from "../timetable";
import { StopTimeState, type TripPrediction } from "./realtimeOverlay";
import type { TripRun } from "./tripRun";

interface StopDelay {
  arrivalDelaySeconds: number;
  departureDelaySeconds: number;
}

/** What a feed reports for one stop of a trip. */
export type StopReport = StopDelay | "skipped" | "noData";

/** Returns a prediction that holds the timetable's times and no live data. */
export function createTimetablePrediction(
  dataset: Dataset,
  { tripIndex, serviceDay }: TripRun,
  cancelled = false,
): TripPrediction {
  const stopCount = getTripStopCount(dataset, tripIndex);
  const arrivalSeconds = new Int32Array(stopCount);
  const departureSeconds = new Int32Array(stopCount);
  for (let index = 0; index < stopCount; index++) {
    arrivalSeconds[index] = getArrivalSeconds(dataset, tripIndex, index);
    departureSeconds[index] = getDepartureSeconds(dataset, tripIndex, index);
  }
  const stopTimeStates = new Uint8Array(stopCount);
  return { tripIndex, serviceDay, cancelled, arrivalSeconds, departureSeconds, stopTimeStates };
}

/** Makes the times non-decreasing. A reported time moves only if an earlier report contradicts it. */
function enforceTimeOrder(
  { arrivalSeconds, departureSeconds }: TripPrediction,
  reports: ReadonlyMap<number, StopReport>,
): void {
  for (let index = arrivalSeconds.length - 2; index >= 0; index--) {
    if (typeof reports.get(index) === "object") continue;
    departureSeconds[index] = Math.min(departureSeconds[index], arrivalSeconds[index + 1]);
    arrivalSeconds[index] = Math.min(arrivalSeconds[index], departureSeconds[index]);
  }
  for (let index = 0; index < arrivalSeconds.length; index++) {
    if (index > 0)
      arrivalSeconds[index] = Math.max(arrivalSeconds[index], departureSeconds[index - 1]);
    departureSeconds[index] = Math.max(departureSeconds[index], arrivalSeconds[index]);
  }
}

/**
 * Applies `reports`, keyed by index within the trip. A delay carries to later stops, past skipped
 * ones, until the next delay or `noData`. `tripDelaySeconds` applies before the first report.
 */
export function buildTripPrediction(
  dataset: Dataset,
  run: TripRun,
  reports: ReadonlyMap<number, StopReport>,
  tripDelaySeconds: number | null,
): TripPrediction {
  const prediction = createTimetablePrediction(dataset, run);
  const { arrivalSeconds, departureSeconds, stopTimeStates } = prediction;
  let delaySeconds = tripDelaySeconds;
  for (let index = 0; index < stopTimeStates.length; index++) {
    const report = reports.get(index);
    const delay = typeof report === "object" ? report : undefined;
    delaySeconds = report === "noData" ? null : (delay?.departureDelaySeconds ?? delaySeconds);
    if (delaySeconds !== null) {
      arrivalSeconds[index] += delay?.arrivalDelaySeconds ?? delaySeconds;
      departureSeconds[index] += delaySeconds;
      stopTimeStates[index] = StopTimeState.predicted;
    }
    if (report === "skipped") stopTimeStates[index] = StopTimeState.skipped;
  }
  enforceTimeOrder(prediction, reports);
  return prediction;
}

/** Returns what holds after `prediction` has expired: cancellation, skipped stops and platforms. */
export function removePredictedTimes(
  dataset: Dataset,
  prediction: TripPrediction,
): TripPrediction | null {
  if (prediction.cancelled) return prediction;
  const { stopTimeStates, assignedStopIndexes } = prediction;
  if (!stopTimeStates.includes(StopTimeState.skipped) && !assignedStopIndexes) return null;
  return {
    ...createTimetablePrediction(dataset, prediction),
    assignedStopIndexes,
    stopTimeStates: stopTimeStates.map((state) =>
      state === StopTimeState.skipped ? state : StopTimeState.noData,
    ),
  };
}
