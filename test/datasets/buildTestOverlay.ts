import { toEpochDay } from "@thonder/domain";
import {
  type Dataset,
  EMPTY_OVERLAY,
  findTripIndex,
  getArrivalSeconds,
  getDepartureSeconds,
  getTripStopIndexes,
  type RealtimeOverlay,
  StopTimeState,
  type TripPrediction,
} from "@thonder/transit";

export interface TestTripUpdate {
  /** The trip id without `test:`. */
  trip: string;
  date: string;
  cancelled?: boolean;
  /** Per stop; the last value holds for the remaining stops. */
  delayMinutes?: number[];
  /** Indexes into the trip's stops. */
  skippedIndexes?: number[];
}

function buildPrediction(dataset: Dataset, update: TestTripUpdate): TripPrediction {
  const { cancelled = false, delayMinutes = [0], skippedIndexes = [] } = update;
  const tripIndex = findTripIndex(dataset, `test:${update.trip}`);
  if (tripIndex === -1) throw new Error(`trip "${update.trip}" is not in the dataset`);
  const { length } = getTripStopIndexes(dataset, tripIndex);
  const arrivalSeconds = new Int32Array(length);
  const departureSeconds = new Int32Array(length);
  for (let index = 0; index < length; index++) {
    const delaySeconds = (delayMinutes[index] ?? delayMinutes.at(-1)) * 60;
    arrivalSeconds[index] = Math.max(
      departureSeconds[index - 1] ?? 0,
      getArrivalSeconds(dataset, tripIndex, index) + delaySeconds,
    );
    departureSeconds[index] = Math.max(
      arrivalSeconds[index],
      getDepartureSeconds(dataset, tripIndex, index) + delaySeconds,
    );
  }
  const stopTimeStates = Uint8Array.from({ length }, (_value, index) =>
    skippedIndexes.includes(index) ? StopTimeState.skipped : StopTimeState.predicted,
  );
  return {
    tripIndex,
    serviceDay: toEpochDay(update.date),
    cancelled,
    arrivalSeconds,
    departureSeconds,
    stopTimeStates,
  };
}

/** Builds an overlay from finished predictions, without a GTFS-Realtime feed. */
export function buildTestOverlay(
  dataset: Dataset,
  updates: readonly TestTripUpdate[],
): RealtimeOverlay {
  const predictions = updates.map((update) => buildPrediction(dataset, update));
  return {
    ...EMPTY_OVERLAY,
    status: "live",
    predictions,
    findPrediction: (tripIndex, serviceDay) =>
      predictions.find(
        (prediction) => prediction.tripIndex === tripIndex && prediction.serviceDay === serviceDay,
      ),
  };
}
