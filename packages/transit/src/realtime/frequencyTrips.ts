import { type Dataset, memoizePerDataset } from "../dataset";
import { getTripCount, getTripId } from "../timetable";

const FREQUENCY_TRIP_ID_PATTERN = /^(.+)@(\d+:\d\d:\d\d)$/;

/** Splits a dataset trip id into the feed's trip and, for a frequency-based one, its start time. */
export function splitTripId(tripId: string): { baseTripId: string; startTime?: string } {
  const [, baseTripId = tripId, startTime] = FREQUENCY_TRIP_ID_PATTERN.exec(tripId) ?? [];
  return { baseTripId, startTime };
}

const getFrequencyTripIndex = memoizePerDataset((dataset) => {
  const tripIndexesById = new Map<string, number[]>();
  for (let tripIndex = 0; tripIndex < getTripCount(dataset); tripIndex++) {
    const { baseTripId, startTime } = splitTripId(getTripId(dataset, tripIndex));
    if (startTime === undefined) continue;
    const tripIndexes = tripIndexesById.get(baseTripId);
    if (tripIndexes) tripIndexes.push(tripIndex);
    else tripIndexesById.set(baseTripId, [tripIndex]);
  }
  return tripIndexesById;
});

/** Returns the trips that the frequency-based trip `baseTripId` was expanded into. */
export function listFrequencyTripIndexes(dataset: Dataset, baseTripId: string): readonly number[] {
  return getFrequencyTripIndex(dataset).get(baseTripId) ?? [];
}
