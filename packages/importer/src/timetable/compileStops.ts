import { SERVICE_TYPES } from "@thonder/domain";
import {
  buildSortOrder,
  type EncodedSection,
  encodeSection,
  encodeTristate,
  stopsSection,
} from "@thonder/transit";

import { flattenRows } from "../columns/flattenRows";
import type { NetworkRoute, NetworkStop } from "../network/network";
import {
  getInheritedStepFree,
  listAncestorIndexes,
  listDescendantIndexes,
} from "../network/stopHierarchy";
import type { TripPattern } from "./compileTripPatterns";

/** Per stop: the lines that call at it or at one of its children, most trips first. */
function listStopLines(
  stops: readonly NetworkStop[],
  patterns: readonly TripPattern[],
): number[][] {
  const tripCounts = stops.map(() => new Map<number, number>());

  const ancestorIndexes = stops.map(listAncestorIndexes);
  function addTrips(stopIndex: number, { lineIndex, trips }: TripPattern): void {
    const counts = tripCounts[stopIndex];
    counts.set(lineIndex, (counts.get(lineIndex) ?? 0) + trips.length);
  }

  for (const pattern of patterns) {
    for (const stopIndex of pattern.stopIndexes) {
      addTrips(stopIndex, pattern);
      for (const ancestorIndex of ancestorIndexes[stopIndex]) addTrips(ancestorIndex, pattern);
    }
  }
  return tripCounts.map((counts) =>
    [...counts].sort((first, second) => second[1] - first[1]).map(([lineIndex]) => lineIndex),
  );
}

export function compileStops(
  stops: readonly NetworkStop[],
  patterns: readonly TripPattern[],
  lines: readonly NetworkRoute[],
): EncodedSection {
  const ids = stops.map(({ id }) => id);
  const stopLines = listStopLines(stops, patterns);
  const lineMasks = lines.map(({ serviceType }) => 1 << SERVICE_TYPES.indexOf(serviceType));
  const lineRows = flattenRows(stopLines);
  const childRows = flattenRows(listDescendantIndexes(stops));
  return encodeSection(stopsSection, {
    lats: stops.map(({ lat }) => lat),
    lons: stops.map(({ lon }) => lon),
    ids,
    // An alias has the id of its stop, and a lookup must find the stop itself.
    idSortOrder: buildSortOrder(ids).filter((stopIndex) => stops[stopIndex].alias === undefined),
    names: stops.map(({ name }) => name),
    localities: stops.map(({ locality }) => locality ?? ""),
    towards: stops.map(({ towards }) => towards ?? ""),
    platforms: stops.map(({ platform }) => platform ?? ""),
    isStation: stops.map(({ isStation }) => Number(isStation)),
    stepFree: stops.map((_stop, stopIndex) =>
      encodeTristate(getInheritedStepFree(stops, stopIndex)),
    ),
    serviceTypeMasks: stopLines.map((lineIndexes) =>
      lineIndexes.reduce((mask, lineIndex) => mask | lineMasks[lineIndex], 0),
    ),
    parentIndexes: stops.map(({ parentIndex }) => parentIndex),
    childOffsets: childRows.offsets,
    childIndexes: childRows.values,
    lineOffsets: lineRows.offsets,
    lineIndexes: lineRows.values,
  });
}
