import { getDistanceMetres } from "@thonder/domain";
import { StopTimeFlag } from "@thonder/transit";

import type { NetworkStop, NetworkTrip } from "../network/network";
import type { Locality } from "../places/localities/locality";
import { clusterByKey } from "./clusterByKey";
import { getStationOrStop } from "./nameDestinations";
import { toDestinationName } from "./stopNameParts";

const SAME_STOP_RADIUS_METRES = 500;
const CENTRE_RADIUS_METRES = 800;
/** A smaller place has no "Town Centre". */
const MIN_TOWN_RADIUS_METRES = 1600;

interface StopContext {
  stops: readonly NetworkStop[];
  stopTowns: readonly (Locality | undefined)[];
}

/** Trip counts by label, for each way to describe a direction: destination, last stop, next stop. */
type DirectionVotes = Map<string, number>[];

/** Returns the groups of street stops that share a name and a location, such as two sides of a road. */
export function groupSameNameStops(stops: readonly NetworkStop[]): NetworkStop[][] {
  const streetStops = stops.filter(
    ({ isStation, parentIndex }) => !isStation && parentIndex === -1,
  );
  return clusterByKey(streetStops, ({ name }) => name, SAME_STOP_RADIUS_METRES).filter(
    (group) => group.length > 1,
  );
}

/** Returns the index in `stopIndexes` at which a circular trip turns back, or 0 for any other. */
function findTurningIndex(stops: readonly NetworkStop[], stopIndexes: Int32Array): number {
  const distances = Array.from(stopIndexes, (stopIndex) =>
    getDistanceMetres(stops[stopIndexes[0]], stops[stopIndex]),
  );
  const maxDistance = distances.reduce((a, b) => Math.max(a, b));
  return distances[distances.length - 1] < maxDistance / 3 ? distances.indexOf(maxDistance) : 0;
}

function describeArea(
  { stops, stopTowns }: StopContext,
  stopIndex: number,
  targetIndex: number,
): string | undefined {
  const town = stopTowns[targetIndex];
  if (town === undefined) return undefined;
  if (town !== stopTowns[stopIndex])
    return /airport/i.test(stops[targetIndex].name) ? undefined : town.name;
  const entersCentre =
    town.radiusMetres >= MIN_TOWN_RADIUS_METRES &&
    getDistanceMetres(town, stops[targetIndex]) <= CENTRE_RADIUS_METRES &&
    getDistanceMetres(town, stops[stopIndex]) > CENTRE_RADIUS_METRES / 2;
  if (!entersCentre) return undefined;
  return town.isCity ? "City Centre" : "Town Centre";
}

function addVotes(
  context: StopContext,
  trips: NetworkTrip[],
  votesByStop: Map<NetworkStop, DirectionVotes>,
): void {
  const { stops } = context;
  const [{ stopIndexes, stopTimeFlags }] = trips;
  const turningIndex = findTurningIndex(stops, stopIndexes);
  const [outward, onward] = [turningIndex, stopIndexes.length - 1].map((index) => ({
    stopIndex: stopIndexes[index],
    name: toDestinationName(getStationOrStop(stops, stopIndexes[index]).name),
  }));
  for (let index = 0; index < stopIndexes.length - 1; index++) {
    const stop = stops[stopIndexes[index]];
    const votes = votesByStop.get(stop);
    if (votes === undefined || (stopTimeFlags[index] & StopTimeFlag.canBoard) === 0) continue;
    const target = index < turningIndex ? outward : onward;
    const labels = [
      describeArea(context, stopIndexes[index], target.stopIndex) ?? target.name,
      target.name,
      stops[stopIndexes[index + 1]].name,
    ];
    labels.forEach((label, level) => {
      if (label !== stop.name)
        votes[level].set(label, (votes[level].get(label) ?? 0) + trips.length);
    });
  }
}

function getMostFrequentLabel(tripCounts: Map<string, number>): string | null {
  let best: [string | null, number] = [null, 0];
  for (const entry of tripCounts) if (entry[1] > best[1]) best = entry;
  return best[0];
}

function countDistinctLabels(labels: (string | null)[]): number {
  return new Set(labels.filter((label) => label !== null)).size;
}

/** Sets `towards` on stops that share a name, in the first wording that tells most of them apart. */
export function assignDirections(context: StopContext, tripGroups: readonly NetworkTrip[][]): void {
  const groups = groupSameNameStops(context.stops).map((group) =>
    group.map((stop): [NetworkStop, DirectionVotes] => [stop, [new Map(), new Map(), new Map()]]),
  );
  const votesByStop = new Map(groups.flat());
  for (const trips of tripGroups) addVotes(context, trips, votesByStop);
  for (const group of groups) {
    const labels = [0, 1, 2]
      .map((level) => group.map(([, votes]) => getMostFrequentLabel(votes[level])))
      .reduce((a, b) => (countDistinctLabels(b) > countDistinctLabels(a) ? b : a));
    for (const [index, [stop]] of group.entries()) stop.towards = labels[index];
  }
}
