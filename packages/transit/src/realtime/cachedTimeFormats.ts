import { formatEpochDay, formatInstant } from "@thonder/domain";
import { LRUCache } from "lru-cache";

import { getOrInsertComputed } from "../collections";
const MAX_CACHED_TEXT_COUNT = 4096;

/** Live responses repeat the same few times, and `toISOString` takes about a microsecond. */
function cacheFormat(format: (value: number) => string): (value: number) => string {
  const cache = new LRUCache<number, string>({ max: MAX_CACHED_TEXT_COUNT });
  return (value) => getOrInsertComputed(cache, value, format);
}

export const formatCachedInstant = cacheFormat(formatInstant);
export const formatCachedEpochDay = cacheFormat(formatEpochDay);
