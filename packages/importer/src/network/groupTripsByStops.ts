import type { NetworkTrip } from "../network/network";

function hasSameStops(first: NetworkTrip, second: NetworkTrip): boolean {
  const { stopIndexes, stopTimeFlags } = first;
  if (stopIndexes.length !== second.stopIndexes.length) return false;
  for (let index = 0; index < stopIndexes.length; index++) {
    if (stopIndexes[index] !== second.stopIndexes[index]) return false;
    if (stopTimeFlags[index] !== second.stopTimeFlags[index]) return false;
  }
  return true;
}

/** Groups the trips that share a stop sequence and boarding rules. */
export function groupTripsByStops(trips: readonly NetworkTrip[]): NetworkTrip[][] {
  const groupsByHash = new Map<number, NetworkTrip[][]>();
  for (const trip of trips) {
    let hash = 0;
    for (const stopIndex of trip.stopIndexes) hash = (Math.imul(hash, 31) + stopIndex) | 0;
    const groups = groupsByHash.get(hash) ?? [];
    groupsByHash.set(hash, groups);
    const group = groups.find(([firstTrip]) => hasSameStops(firstTrip, trip));
    if (group === undefined) groups.push([trip]);
    else group.push(trip);
  }
  return [...groupsByHash.values()].flat();
}
