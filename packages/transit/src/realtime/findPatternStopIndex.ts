import { LRUCache } from "lru-cache";

import { memoizePerDataset } from "../dataset";
import { findStopIndex, getStationIndex, getStopSequence, getTripStopIndexes } from "../timetable";
import type { FeedContext } from "./realtimeFeed";

const MAX_CACHED_ID_CHARACTERS = 1_000_000;

/** Every message repeats the same stop ids many times, and a dataset lookup decodes strings. */
const getStationCache = memoizePerDataset(
  (dataset) =>
    new LRUCache<string, number>({
      maxSize: MAX_CACHED_ID_CHARACTERS,
      sizeCalculation: (_stationIndex, stopId) => stopId.length,
      memoMethod(stopId) {
        const stopIndex = findStopIndex(dataset, stopId);
        return stopIndex === -1 ? -1 : getStationIndex(dataset, stopIndex);
      },
    }),
);

/**
 * Returns the index within the trip of the stop that a feed names, or -1. `stopId` matches any
 * platform of its station, and outranks a `stopSequence` that contradicts it. A stop that the trip
 * visits twice resolves to its first visit from `searchStartIndex`.
 */
export function findPatternStopIndex(
  { dataset, sourceId }: FeedContext,
  tripIndex: number,
  { stopId, stopSequence }: { stopId?: string; stopSequence?: number },
  searchStartIndex = 0,
): number {
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const stationIndex = stopId ? getStationCache(dataset).memo(`${sourceId}:${stopId}`) : -1;
  let stationMatchIndex = -1;
  for (let offset = 0; offset < stopIndexes.length; offset++) {
    const index = (searchStartIndex + offset) % stopIndexes.length;
    const isStationMatch = getStationIndex(dataset, stopIndexes[index]) === stationIndex;
    const isSequenceMatch = getStopSequence(dataset, tripIndex, index) === stopSequence;
    if (isSequenceMatch && (isStationMatch || stationIndex === -1)) return index;
    if (isStationMatch && stationMatchIndex === -1) stationMatchIndex = index;
  }
  return stationMatchIndex;
}
