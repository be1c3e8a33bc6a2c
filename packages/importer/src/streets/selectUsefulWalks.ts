import { type StopDistance, StopTimeFlag } from "@thonder/transit";

import type { NetworkTrip } from "../network/network";
import type { TransferTable } from "./listRequiredTransfers";

/** Per stop: the walks that start there, including one to itself; none at an unusable stop. */
type WalkTable = readonly StopDistance[][];

function addPair(pairs: number[], previous: number, next: number): void {
  for (let index = 0; index < pairs.length; index += 2)
    if (pairs[index] === previous && pairs[index + 1] === next) return;
  pairs.push(previous, next);
}

/** Per stop: flat `[previous, next]` pairs of the usable calls with `flag`, with -1 for none. */
function listAdjacentStops(
  walks: WalkTable,
  patterns: readonly NetworkTrip[],
  flag: number,
): number[][] {
  const adjacentStops: number[][] = walks.map(() => []);
  for (const { stopIndexes, stopTimeFlags } of patterns) {
    const excludedIndex = flag === StopTimeFlag.canBoard ? stopIndexes.length - 1 : 0;
    const sequence = stopIndexes.filter(
      (stopIndex, index) =>
        index !== excludedIndex &&
        (stopTimeFlags[index] & flag) !== 0 &&
        walks[stopIndex].length > 0,
    );
    sequence.forEach((stopIndex, index) =>
      addPair(adjacentStops[stopIndex], sequence[index - 1] ?? -1, sequence[index + 1] ?? -1),
    );
  }
  return adjacentStops;
}

/** Per stop: the stops in its walks at which some trip is nearer than at the calls either side. */
function findClosestApproaches(
  walks: WalkTable,
  adjacentStops: readonly number[][],
  isForbidden: (originIndex: number, stopIndex: number) => boolean,
): number[][] {
  // Shifted by one so that the stop index -1 reads Infinity.
  const distances = new Float64Array(walks.length + 1).fill(Infinity);

  function isClosestApproach({ stopIndex, distanceMetres }: StopDistance): boolean {
    const pairs = adjacentStops[stopIndex];
    for (let index = 0; index < pairs.length; index += 2) {
      if (distanceMetres <= Math.min(distances[pairs[index] + 1], distances[pairs[index + 1] + 1]))
        return true;
    }
    return false;
  }

  return walks.map((originWalks, originIndex) => {
    const allowedWalks = originWalks.filter(
      ({ stopIndex }) => !isForbidden(originIndex, stopIndex),
    );
    for (const { stopIndex, distanceMetres } of allowedWalks)
      distances[stopIndex + 1] = distanceMetres;
    const stopIndexes = allowedWalks.filter(isClosestApproach).map(({ stopIndex }) => stopIndex);
    for (const { stopIndex } of allowedWalks) distances[stopIndex + 1] = Infinity;
    return stopIndexes;
  });
}

/**
 * Returns, per stop, the stops that are worth a walk. A walk is kept when it joins two trips at
 * their closest approach: neither alighting nor boarding one call earlier or later shortens it.
 * `walks` must be symmetric.
 */
export function selectUsefulWalks(
  walks: WalkTable,
  patterns: readonly NetworkTrip[],
  transfers: TransferTable,
): number[][] {
  const boardingStops = findClosestApproaches(
    walks,
    listAdjacentStops(walks, patterns, StopTimeFlag.canBoard),
    (fromStopIndex, toStopIndex) => transfers[fromStopIndex].get(toStopIndex) === Infinity,
  );
  const alightingStops = findClosestApproaches(
    walks,
    listAdjacentStops(walks, patterns, StopTimeFlag.canAlight),
    (toStopIndex, fromStopIndex) => transfers[fromStopIndex].get(toStopIndex) === Infinity,
  );
  return boardingStops.map((toStopIndexes, fromStopIndex) =>
    toStopIndexes.filter(
      (toStopIndex) =>
        toStopIndex !== fromStopIndex && alightingStops[toStopIndex].includes(fromStopIndex),
    ),
  );
}
