import { DEFAULT_WALK_SPEED_KPH } from "@thonder/domain";
import { getTravelSeconds, type StopDistance, StopTimeFlag } from "@thonder/transit";

import type { NetworkTrip } from "../network/network";
import type { TransferTable } from "./listRequiredTransfers";

/** Per stop: the walks that start there, including one to itself; none at an unusable stop. */
type WalkTable = readonly StopDistance[][];

/** The usable calls either side of one call of a trip. A stop index is -1 where there is none. */
interface AdjacentCalls {
  /** Leaves no less time for the walk: the next call to board at, or the previous to alight at. */
  slackStopIndex: number;
  /** The call on the other side, which leaves up to `lostSeconds` less. */
  tightStopIndex: number;
  lostSeconds: number;
}

function addAdjacentCalls(list: AdjacentCalls[], calls: AdjacentCalls): void {
  const known = list.find(
    ({ slackStopIndex, tightStopIndex }) =>
      slackStopIndex === calls.slackStopIndex && tightStopIndex === calls.tightStopIndex,
  );
  if (known === undefined) list.push(calls);
  else known.lostSeconds = Math.max(known.lostSeconds, calls.lostSeconds);
}

function getMaxIntervalSeconds(
  times: readonly Int32Array[],
  index: number,
  otherIndex: number,
): number {
  let maxSeconds = 0;
  for (const seconds of times)
    maxSeconds = Math.max(maxSeconds, Math.abs(seconds[index] - seconds[otherIndex]));
  return maxSeconds;
}

/** Per stop: the neighbours of each of its calls that have `flag`. */
function listAdjacentCalls(
  walks: WalkTable,
  tripGroups: readonly NetworkTrip[][],
  flag: number,
): AdjacentCalls[][] {
  const isBoarding = flag === StopTimeFlag.canBoard;
  const adjacentCalls: AdjacentCalls[][] = walks.map(() => []);
  for (const trips of tripGroups) {
    const [{ stopIndexes, stopTimeFlags }] = trips;
    const times = trips.map((trip) => (isBoarding ? trip.departureSeconds : trip.arrivalSeconds));
    // In order of increasing slack, without the last stop to board at or the first to alight at.
    const callIndexes: number[] = [];
    for (let rank = 0; rank < stopIndexes.length - 1; rank++) {
      const index = isBoarding ? rank : stopIndexes.length - 1 - rank;
      if (stopTimeFlags[index] & flag && walks[stopIndexes[index]].length > 0)
        callIndexes.push(index);
    }
    callIndexes.forEach((index, rank) =>
      addAdjacentCalls(adjacentCalls[stopIndexes[index]], {
        slackStopIndex: rank === callIndexes.length - 1 ? -1 : stopIndexes[callIndexes[rank + 1]],
        tightStopIndex: rank === 0 ? -1 : stopIndexes[callIndexes[rank - 1]],
        lostSeconds: rank === 0 ? 0 : getMaxIntervalSeconds(times, index, callIndexes[rank - 1]),
      }),
    );
  }
  return adjacentCalls;
}

/** Per stop: the stops in its walks that have a call which neither adjacent call dominates. */
function findUndominatedStops(
  walks: WalkTable,
  adjacentCalls: readonly AdjacentCalls[][],
  isRestricted: (originIndex: number, stopIndex: number) => boolean,
): number[][] {
  // Shifted by one so that the stop index -1 reads Infinity.
  const distances = new Float64Array(walks.length + 1).fill(Infinity);

  function isUndominated({ stopIndex, distanceMetres }: StopDistance): boolean {
    for (const { slackStopIndex, tightStopIndex, lostSeconds } of adjacentCalls[stopIndex]) {
      if (distances[slackStopIndex + 1] < distanceMetres) continue;
      const extraMetres = distanceMetres - distances[tightStopIndex + 1];
      if (getTravelSeconds(extraMetres, DEFAULT_WALK_SPEED_KPH) <= lostSeconds) return true;
    }
    return false;
  }

  return walks.map((originWalks, originIndex) => {
    const allowedWalks = originWalks.filter(
      ({ stopIndex }) => !isRestricted(originIndex, stopIndex),
    );
    for (const { stopIndex, distanceMetres } of allowedWalks)
      distances[stopIndex + 1] = distanceMetres;
    const stopIndexes = allowedWalks.filter(isUndominated).map(({ stopIndex }) => stopIndex);
    for (const { stopIndex } of allowedWalks) distances[stopIndex + 1] = Infinity;
    return stopIndexes;
  });
}

/**
 * Returns, per stop, the stops that are worth a walk. A walk is dominated when alighting or boarding
 * one call earlier or later is shorter and leaves at least as much slack. `walks` must be symmetric.
 */
export function selectUsefulWalks(
  walks: WalkTable,
  tripGroups: readonly NetworkTrip[][],
  transfers: TransferTable,
): number[][] {
  // A transfer with a minimum time or a ban is stored in any case, and dominates no other.
  const isRestricted = (fromStopIndex: number, toStopIndex: number): boolean =>
    (transfers[fromStopIndex].get(toStopIndex) ?? 0) > 0;
  const boardingStops = findUndominatedStops(
    walks,
    listAdjacentCalls(walks, tripGroups, StopTimeFlag.canBoard),
    isRestricted,
  );
  const alightingStops = findUndominatedStops(
    walks,
    listAdjacentCalls(walks, tripGroups, StopTimeFlag.canAlight),
    (toStopIndex, fromStopIndex) => isRestricted(fromStopIndex, toStopIndex),
  );
  return boardingStops.map((toStopIndexes, fromStopIndex) =>
    toStopIndexes.filter(
      (toStopIndex) =>
        toStopIndex !== fromStopIndex && alightingStops[toStopIndex].includes(fromStopIndex),
    ),
  );
}
