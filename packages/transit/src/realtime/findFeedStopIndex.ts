import { LRUCache } from "lru-cache";

import { memoizePerDataset } from "../dataset";
import { findStopIndex } from "../timetable";
import type { FeedContext } from "./realtimeFeed";

const MAX_CACHED_ID_CHARACTERS = 1_000_000;

/** Every message repeats the same stop ids many times, and a dataset lookup decodes strings. */
const getStopIndexCache = memoizePerDataset(
  (dataset) =>
    new LRUCache<string, number>({
      maxSize: MAX_CACHED_ID_CHARACTERS,
      sizeCalculation: (_stopIndex, stopId) => stopId.length,
      memoMethod: (stopId) => findStopIndex(dataset, stopId),
    }),
);

/** Returns the index of the stop that a feed calls `stopId`, or -1. */
export function findFeedStopIndex(
  { dataset, sourceId }: FeedContext,
  stopId: string | undefined,
): number {
  return stopId ? getStopIndexCache(dataset).memo(`${sourceId}:${stopId}`) : -1;
}
