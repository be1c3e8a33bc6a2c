import { LRUCache } from "lru-cache";

import { type Dataset, memoizePerDataset, type Section } from "../dataset";
import {
  encodeTristate,
  FOOTPATH_UNUSABLE,
  footpathsSection,
  reversedFootpathsSection,
  stopsSection,
} from "../timetable";
import type { TransferRules } from "./journeyQuery";
import type { Directed } from "./scheduleView";

/** Per stop: the changes that one set of `TransferRules` allows after alighting there. */
export interface TransferTable {
  offsets: Int32Array;
  toStopIndexes: Int32Array;
  durationsSeconds: Int32Array;
  distancesMetres: Uint16Array;
}

const MAX_CACHED_TABLE_COUNT = 8;
const NOT_STEP_FREE = encodeTristate(false);

export function getWalkSeconds(
  distanceMetres: number,
  { walkMetresPerSecond }: TransferRules,
): number {
  return Math.ceil(distanceMetres / walkMetresPerSecond);
}

/** Returns a function that tells whether `rules` allow boarding and alighting at a stop. */
export function createStopFilter(
  dataset: Dataset,
  rules: TransferRules,
): (stopIndex: number) => boolean {
  const { stepFree } = dataset.getSection(stopsSection);
  return (stopIndex) => !rules.requiresStepFreeStops || stepFree[stopIndex] !== NOT_STEP_FREE;
}

function buildTransferTable(
  footpaths: Section<typeof footpathsSection>,
  rules: TransferRules,
  acceptsStop: (stopIndex: number) => boolean,
): TransferTable {
  const footpathDistances = rules.requiresStepFreeWalks
    ? footpaths.stepFreeDistancesMetres
    : footpaths.distancesMetres;
  const maxWalkMetres = Math.min(rules.maxWalkMetres, FOOTPATH_UNUSABLE - 1);
  const offsets = new Int32Array(footpaths.offsets.length);
  const toStopIndexes = new Int32Array(footpathDistances.length);
  const durationsSeconds = new Int32Array(footpathDistances.length);
  const distancesMetres = new Uint16Array(footpathDistances.length);
  let count = 0;
  for (let stopIndex = 0; stopIndex < offsets.length - 1; stopIndex++) {
    const end = acceptsStop(stopIndex) ? footpaths.offsets[stopIndex + 1] : 0;
    for (let index = footpaths.offsets[stopIndex]; index < end; index++) {
      const distanceMetres = footpathDistances[index];
      const minTransferSeconds = footpaths.minTransferSeconds[index];
      if (distanceMetres > maxWalkMetres || minTransferSeconds === FOOTPATH_UNUSABLE) continue;
      if (!acceptsStop(footpaths.toStopIndexes[index])) continue;
      toStopIndexes[count] = footpaths.toStopIndexes[index];
      distancesMetres[count] = distanceMetres;
      durationsSeconds[count++] = Math.max(
        getWalkSeconds(distanceMetres, rules) + rules.changeSeconds,
        rules.minChangeSeconds,
        minTransferSeconds,
      );
    }
    offsets[stopIndex + 1] = count;
  }
  return { offsets, toStopIndexes, durationsSeconds, distancesMetres };
}

const getTableCache = memoizePerDataset(
  () => new LRUCache<string, Directed<TransferTable>>({ max: MAX_CACHED_TABLE_COUNT }),
);

export function getTransferTables(dataset: Dataset, rules: TransferRules): Directed<TransferTable> {
  const cache = getTableCache(dataset);
  const key = [
    rules.walkMetresPerSecond,
    rules.maxWalkMetres,
    rules.changeSeconds,
    rules.minChangeSeconds,
    rules.requiresStepFreeWalks,
    rules.requiresStepFreeStops,
  ].join();
  let tables = cache.get(key);
  if (tables === undefined) {
    const acceptsStop = createStopFilter(dataset, rules);
    tables = {
      forward: buildTransferTable(dataset.getSection(footpathsSection), rules, acceptsStop),
      reversed: buildTransferTable(
        dataset.getSection(reversedFootpathsSection),
        rules,
        acceptsStop,
      ),
    };
    cache.set(key, tables);
  }
  return tables;
}
