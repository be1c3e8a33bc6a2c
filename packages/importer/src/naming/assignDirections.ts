import { getDistanceMetres } from "@thonder/domain";
import { StopTimeFlag } from "@thonder/transit";

import type { NetworkStop, NetworkTrip } from "../network/network";
import { getRootStop } from "../network/stopHierarchy";
import type { Locality } from "../places/localities/locality";
import { findTurningIndex } from "./findTurningIndex";
import { toDestinationName } from "./stopNameParts";

const CENTRE_RADIUS_METRES = 800;
/** A smaller place has no "Town Centre". */
const MIN_TOWN_RADIUS_METRES = 1600;

interface StopContext {
  stops: readonly NetworkStop[];
  stopTowns: readonly (Locality | undefined)[];
}

/** Where a trip is heading: its last stop, or the far end of a circular trip. */
interface Target {
  name: string;
  town: Locality | undefined;
  isCentral: boolean;
}

/** The trips of one stop sequence, as they leave one stop. */
interface Call {
  target: Target;
  nextStopName: string;
  tripCount: number;
}

function createTarget(
  { stops, stopTowns }: StopContext,
  stopIndex: number,
  headsign?: string,
): Target {
  const stop = getRootStop(stops, stopIndex);
  const town = /airport/i.test(stop.name) ? undefined : stopTowns[stopIndex];
  return {
    name:
      headsign?.replace(`${stop.locality}, `, "").replace(/ via .*/i, "") ??
      toDestinationName(stop.name),
    town,
    isCentral:
      town !== undefined &&
      town.radiusMetres >= MIN_TOWN_RADIUS_METRES &&
      getDistanceMetres(town, stop) <= CENTRE_RADIUS_METRES,
  };
}

function listCallsByStop(context: StopContext, tripGroups: readonly NetworkTrip[][]): Call[][] {
  const { stops } = context;
  const callsByStop = stops.map((): Call[] => []);
  for (const trips of tripGroups) {
    const { stopIndexes, stopTimeFlags, headsign } = trips[0];
    const turningIndex = findTurningIndex(stops, stopIndexes);
    const lastIndex = stopIndexes.length - 1;
    const turningTarget = createTarget(context, stopIndexes[turningIndex]);
    // A circular trip has one headsign for both directions.
    const lastTarget = createTarget(
      context,
      stopIndexes[lastIndex],
      turningIndex === 0 ? headsign : undefined,
    );
    for (let index = 0; index < lastIndex; index++) {
      if ((stopTimeFlags[index] & StopTimeFlag.canBoard) === 0) continue;
      callsByStop[stopIndexes[index]].push({
        target: index < turningIndex ? turningTarget : lastTarget,
        nextStopName: stops[stopIndexes[index + 1]].name,
        tripCount: trips.length,
      });
    }
  }
  return callsByStop;
}

function describeArea(
  { stops, stopTowns }: StopContext,
  stopIndex: number,
  { name, town, isCentral }: Target,
): string {
  if (town === undefined) return name;
  if (town !== stopTowns[stopIndex]) return town.name;
  if (!isCentral || getDistanceMetres(town, stops[stopIndex]) <= CENTRE_RADIUS_METRES / 2)
    return name;
  return town.isCity ? "City Centre" : "Town Centre";
}

/** Sets `towards` on each group of stops, in the first wording that tells most of them apart. */
export function assignDirections(
  context: StopContext,
  stopGroups: readonly number[][],
  tripGroups: readonly NetworkTrip[][],
): void {
  const { stops } = context;
  const callsByStop = listCallsByStop(context, tripGroups);
  const labelFunctions: ((call: Call, stopIndex: number) => string)[] = [
    ({ target }, stopIndex) => describeArea(context, stopIndex, target),
    ({ target }) => target.name,
    ({ nextStopName }) => nextStopName,
  ];

  function findMostFrequentLabel(
    stopIndex: number,
    getLabel: (typeof labelFunctions)[number],
  ): string | null {
    const tripCounts = new Map<string, number>();
    let bestLabel: string | null = null;
    let maxTripCount = 0;
    for (const call of callsByStop[stopIndex]) {
      const label = getLabel(call, stopIndex);
      const tripCount = (tripCounts.get(label) ?? 0) + call.tripCount;
      tripCounts.set(label, tripCount);
      if (tripCount <= maxTripCount || label === stops[stopIndex].name) continue;
      bestLabel = label;
      maxTripCount = tripCount;
    }
    return bestLabel;
  }

  for (const stopIndexes of stopGroups) {
    let maxDistinctCount = 0;
    for (const getLabel of labelFunctions) {
      const labels = stopIndexes.map((stopIndex) => findMostFrequentLabel(stopIndex, getLabel));
      const distinctCount = new Set(labels).size - Number(labels.includes(null));
      if (distinctCount <= maxDistinctCount) continue;
      maxDistinctCount = distinctCount;
      stopIndexes.forEach((stopIndex, index) => (stops[stopIndex].towards = labels[index]));
      if (distinctCount === stopIndexes.length) break;
    }
  }
}
