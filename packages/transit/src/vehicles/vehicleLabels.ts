import type { Line } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import {
  getLine,
  getSourceId,
  getStopId,
  getStopName,
  getTripHeadsign,
  getTripId,
  getTripLineIndex,
} from "../timetable";

// A response names hundreds of trips and stops, and the next one names the same ones. Decoding
// their strings each time would cost more than the rest of the query.

interface TripLabels {
  tripId: string;
  sourceId: string;
  headsign: string;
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
    headsign: getTripHeadsign(dataset, tripIndex),
    line: getLine(dataset, getTripLineIndex(dataset, tripIndex)),
  };
});

export const getStopLabels = memoizePerIndex((dataset, stopIndex): StopLabels => ({
  stopId: getStopId(dataset, stopIndex),
  name: getStopName(dataset, stopIndex),
}));
