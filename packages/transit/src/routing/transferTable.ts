import { LRUCache } from "lru-cache";

import { getOrInsertComputed } from "../collections";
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
import { UNREACHED } from "./StopLabels";

/** The footpaths, timed by one set of `TransferRules`. */
export interface TransferTable {
  /** Per stop: the changes after alighting there lie from `offsets` up to `endOffsets`. */
  offsets: Int32Array;
  endOffsets: Int32Array;
  toStopIndexes: Int32Array;
  /** `UNREACHED` for a change that the rules forbid. */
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
  const { offsets, toStopIndexes, minTransferSeconds } = footpaths;
  const distancesMetres = rules.requiresStepFreeWalks
    ? footpaths.stepFreeDistancesMetres
    : footpaths.distancesMetres;
  const maxWalkMetres = Math.min(rules.maxWalkMetres, FOOTPATH_UNUSABLE - 1);
  const endOffsets = offsets.slice(0, -1);
  const durationsSeconds = new Int32Array(toStopIndexes.length).fill(UNREACHED);

  function addChanges(stopIndex: number): void {
    for (let index = offsets[stopIndex]; index < offsets[stopIndex + 1]; index++) {
      const distanceMetres = distancesMetres[index];
      if (distanceMetres > maxWalkMetres || minTransferSeconds[index] === FOOTPATH_UNUSABLE)
        continue;
      if (!acceptsStop(toStopIndexes[index])) continue;
      endOffsets[stopIndex] = index + 1;
      durationsSeconds[index] = Math.max(
        getWalkSeconds(distanceMetres, rules) + rules.changeSeconds,
        rules.minChangeSeconds,
        minTransferSeconds[index],
      );
    }
  }
  for (let stopIndex = 0; stopIndex < endOffsets.length; stopIndex++)
    if (acceptsStop(stopIndex)) addChanges(stopIndex);
  return { offsets, endOffsets, toStopIndexes, durationsSeconds, distancesMetres };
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
  return getOrInsertComputed(cache, key, () => {
    const acceptsStop = createStopFilter(dataset, rules);
    return {
      forward: buildTransferTable(dataset.getSection(footpathsSection), rules, acceptsStop),
      reversed: buildTransferTable(
        dataset.getSection(reversedFootpathsSection),
        rules,
        acceptsStop,
      ),
    };
  });
}

/** Returns the length of the walk between two stops, or null when `table` allows no such change. */
export function findChangeMetres(
  table: TransferTable,
  fromStopIndex: number,
  toStopIndex: number,
): number | null {
  for (let index = table.offsets[fromStopIndex]; index < table.endOffsets[fromStopIndex]; index++) {
    if (table.toStopIndexes[index] === toStopIndex && table.durationsSeconds[index] !== UNREACHED)
      return table.distancesMetres[index];
  }
  return null;
}
