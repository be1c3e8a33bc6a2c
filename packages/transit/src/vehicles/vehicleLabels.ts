import type { Line } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import {
  getHeadsign,
  getLine,
  getSourceId,
  getStopId,
  getStopName,
  getTripId,
  getTripLineIndex,
} from "../timetable";

// A response names hundreds of trips and stops, and the next one names the same ones. Decoding
// their strings each time would cost more than the rest of the query.

interface TripLabels {
  tripId: string;
  sourceId: string;
  line: Readonly<Line>;
}

interface StopLabels {
  stopId: string;
  name: string;
}

function memoizePerIndex<Value>(
  createValue: (dataset: Dataset, index: number) => Value,
): (dataset: Dataset, index: number) => Value {
  const getValues = memoizePerDataset((): Value[] => []);
  return (dataset, index) => (getValues(dataset)[index] ??= createValue(dataset, index));
}

export const getTripLabels = memoizePerIndex((dataset, tripIndex): TripLabels => {
  const tripId = getTripId(dataset, tripIndex);
  return {
    tripId,
    sourceId: getSourceId(tripId),
    line: getLine(dataset, getTripLineIndex(dataset, tripIndex)),
  };
});

export const getHeadsignLabel = memoizePerIndex(getHeadsign);

export const getStopLabels = memoizePerIndex((dataset, stopIndex): StopLabels => ({
  stopId: getStopId(dataset, stopIndex),
  name: getStopName(dataset, stopIndex),
}));
