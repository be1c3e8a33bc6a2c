import type { Position } from "@thonder/domain";
import { LRUCache } from "lru-cache";

import { getOrInsertComputed } from "../collections";
import { type Dataset, memoizePerDataset } from "../dataset";
import { findReachableStops, type StopDistance } from "../streets";
import type { ReachOptions } from "../streets/StreetRouter";

const MAX_CACHED_STOP_COUNT = 10_000;

const getCache = memoizePerDataset(
  () =>
    new LRUCache<string, readonly StopDistance[]>({
      maxSize: MAX_CACHED_STOP_COUNT,
      sizeCalculation: (stops) => stops.length + 1,
    }),
);

/** A cached `findReachableStops`, since many requests walk from the same car parks and docks. */
export function findStopsNearSite(
  dataset: Dataset,
  site: Position,
  options: ReachOptions,
): readonly StopDistance[] {
  const cache = getCache(dataset);
  const key = [
    site.lat,
    site.lon,
    options.mode,
    options.direction,
    options.maxDistanceMetres,
  ].join();
  return getOrInsertComputed(cache, key, () => findReachableStops(dataset, site, options));
}
