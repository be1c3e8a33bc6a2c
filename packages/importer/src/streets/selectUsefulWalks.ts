import { type StopDistance, StopTimeFlag } from "@thonder/transit";

import type { Network } from "../network/network";
import { groupTripsByStops } from "./groupTripsByStops";

/** Per stop: flat `[previous, next]` stop index pairs of the trips that call there, -1 for none. */
type AdjacentStops = number[][];

export interface StopAdjacency {
  boarding: AdjacentStops;
  alighting: AdjacentStops;
}

function addPair(pairs: number[], previous: number, next: number): void {
  for (let index = 0; index < pairs.length; index += 2)
    if (pairs[index] === previous && pairs[index + 1] === next) return;
  pairs.push(previous, next);
}

/** Lists each stop's neighbours along trips, counting only the stops that pass `isUsable`. */
export function buildStopAdjacency(
  { stops, trips }: Network,
  isUsable: (stopIndex: number) => boolean,
): StopAdjacency {
  const patterns = groupTripsByStops(trips).map(([trip]) => trip);

  function listAdjacentStops(flag: number): AdjacentStops {
    const adjacentStops: AdjacentStops = stops.map(() => []);
    for (const { stopIndexes, stopTimeFlags } of patterns) {
      const excludedIndex = flag === StopTimeFlag.canBoard ? stopIndexes.length - 1 : 0;
      const sequence = stopIndexes.filter(
        (stopIndex, index) =>
          index !== excludedIndex && (stopTimeFlags[index] & flag) !== 0 && isUsable(stopIndex),
      );
      sequence.forEach((stopIndex, index) =>
        addPair(adjacentStops[stopIndex], sequence[index - 1] ?? -1, sequence[index + 1] ?? -1),
      );
    }
    return adjacentStops;
  }

  return {
    boarding: listAdjacentStops(StopTimeFlag.canBoard),
    alighting: listAdjacentStops(StopTimeFlag.canAlight),
  };
}

/** Per stop: the stops in its `walks` where some trip is nearer than at the calls either side. */
function findClosestApproaches(
  walks: readonly StopDistance[][],
  adjacentStops: AdjacentStops,
): number[][] {
  // Shifted by one so that the stop index -1 reads Infinity.
  const distances = new Float64Array(walks.length + 1).fill(Infinity);
  return walks.map((stopWalks) => {
    for (const { stopIndex, distanceMetres } of stopWalks)
      distances[stopIndex + 1] = distanceMetres;
    const closestWalks = stopWalks.filter(({ stopIndex, distanceMetres }) => {
      const pairs = adjacentStops[stopIndex];
      for (let index = 0; index < pairs.length; index += 2) {
        if (
          distanceMetres <= Math.min(distances[pairs[index] + 1], distances[pairs[index + 1] + 1])
        )
          return true;
      }
      return false;
    });
    for (const { stopIndex } of stopWalks) distances[stopIndex + 1] = Infinity;
    return closestWalks.map(({ stopIndex }) => stopIndex);
  });
}

/**
 * Returns, per stop, the stops that are worth a walk. A walk is kept when it joins two trips at
 * their closest approach: neither alighting nor boarding one call earlier or later shortens it.
 * `walks` is symmetric, and includes each stop itself at distance 0.
 */
export function selectUsefulWalks(
  walks: readonly StopDistance[][],
  { boarding, alighting }: StopAdjacency,
): number[][] {
  const alightingStops = findClosestApproaches(walks, alighting);
  return findClosestApproaches(walks, boarding).map((toStopIndexes, fromStopIndex) =>
    toStopIndexes.filter(
      (toStopIndex) =>
        toStopIndex !== fromStopIndex && alightingStops[toStopIndex].includes(fromStopIndex),
    ),
  );
}
