import { getStationIndex, getStopSequence, getTripStopIndexes } from "../timetable";
import { findFeedStopIndex } from "./findFeedStopIndex";
import type { FeedContext } from "./realtimeFeed";

/**
 * Returns the index within the trip of the stop that a feed names, or -1. `stopId` matches any
 * platform of its station, and outranks a `stopSequence` that contradicts it. A stop that the trip
 * visits twice resolves to its first visit from `searchStartIndex`.
 */
export function findPatternStopIndex(
  context: FeedContext,
  tripIndex: number,
  { stopId, stopSequence }: { stopId?: string; stopSequence?: number },
  searchStartIndex = 0,
): number {
  const { dataset } = context;
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const stopIndex = findFeedStopIndex(context, stopId);
  const stationIndex = stopIndex === -1 ? -1 : getStationIndex(dataset, stopIndex);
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
