import {
  type EncodedSection,
  encodeSection,
  groupBy,
  partitionWithoutOvertaking,
  StopTimeFlag,
  tripPatternsSection,
} from "@thonder/transit";

import { buildRowOffsets, flattenRows } from "../columns/flattenRows";
import { groupTripsByStops } from "../network/groupTripsByStops";
import type { NetworkTrip } from "../network/network";

export interface TripPattern {
  lineIndex: number;
  shapeIndex: number;
  stopIndexes: Int32Array;
  stopTimeFlags: Uint8Array;
  /** In order of departure. */
  trips: NetworkTrip[];
}

export function compareTripTimes(first: NetworkTrip, second: NetworkTrip): number {
  return (
    first.departureSeconds[0] - second.departureSeconds[0] ||
    first.arrivalSeconds[first.arrivalSeconds.length - 1] -
      second.arrivalSeconds[second.arrivalSeconds.length - 1]
  );
}

function isNeverLater(first: NetworkTrip, second: NetworkTrip): boolean {
  for (let index = 0; index < first.stopIndexes.length; index++) {
    if (first.arrivalSeconds[index] > second.arrivalSeconds[index]) return false;
    if (first.departureSeconds[index] > second.departureSeconds[index]) return false;
  }
  return true;
}

export function buildTripPatterns(
  trips: readonly NetworkTrip[],
  routeLineIndexes: Int32Array,
): TripPattern[] {
  function groupByLineAndShape(sameStopTrips: NetworkTrip[]): NetworkTrip[][] {
    const getKey = (trip: NetworkTrip): string =>
      `${routeLineIndexes[trip.routeIndex]}:${trip.shapeIndex}`;
    return [...groupBy(sameStopTrips, getKey).values()];
  }

  function createPattern(patternTrips: NetworkTrip[]): TripPattern {
    const [{ routeIndex, shapeIndex, stopIndexes, stopTimeFlags: tripFlags }] = patternTrips;
    const stopTimeFlags = tripFlags.slice();
    stopTimeFlags[0] &= ~StopTimeFlag.canAlight;
    stopTimeFlags[stopTimeFlags.length - 1] &= ~StopTimeFlag.canBoard;
    const lineIndex = routeLineIndexes[routeIndex];
    return { lineIndex, shapeIndex, stopIndexes, stopTimeFlags, trips: patternTrips };
  }

  return groupTripsByStops(trips)
    .flatMap(groupByLineAndShape)
    .flatMap((group) => partitionWithoutOvertaking(group.sort(compareTripTimes), isNeverLater))
    .map(createPattern)
    .sort((first, second) => first.lineIndex - second.lineIndex);
}

export function compileTripPatterns(
  patterns: readonly TripPattern[],
  stopCount: number,
): EncodedSection {
  const visitPatternIndexes = Array.from({ length: stopCount }, (): number[] => []);
  const visitPatternStopIndexes = Array.from({ length: stopCount }, (): number[] => []);
  patterns.forEach(({ stopIndexes }, patternIndex) =>
    stopIndexes.forEach((stopIndex, patternStopIndex) => {
      visitPatternIndexes[stopIndex].push(patternIndex);
      visitPatternStopIndexes[stopIndex].push(patternStopIndex);
    }),
  );
  const stops = flattenRows(patterns.map(({ stopIndexes }) => stopIndexes));
  const visits = flattenRows(visitPatternIndexes);
  return encodeSection(tripPatternsSection, {
    lineIndexes: patterns.map(({ lineIndex }) => lineIndex),
    tripOffsets: buildRowOffsets(patterns.map(({ trips }) => trips)),
    stopOffsets: stops.offsets,
    stopIndexes: stops.values,
    stopTimeFlags: flattenRows(patterns.map(({ stopTimeFlags }) => stopTimeFlags)).values,
    visitOffsets: visits.offsets,
    visitPatternIndexes: visits.values,
    visitPatternStopIndexes: flattenRows(visitPatternStopIndexes).values,
  });
}
