import { SERVICE_TYPES } from "@thonder/domain";
import {
  buildSortOrder,
  type EncodedSection,
  encodeSection,
  encodeTristate,
  stopsSection,
} from "@thonder/transit";

import type { NetworkRoute, NetworkStop } from "../network/network";
import type { TripPattern } from "./compileTripPatterns";
import { flattenRows } from "./flattenRows";

/** Per stop: the lines that call at it or at one of its children, most trips first. */
function listStopLines(
  stops: readonly NetworkStop[],
  patterns: readonly TripPattern[],
): number[][] {
  const tripCounts = stops.map(() => new Map<number, number>());

  function addTrips(stopIndex: number, { lineIndex, trips }: TripPattern): void {
    const counts = tripCounts[stopIndex];
    counts.set(lineIndex, (counts.get(lineIndex) ?? 0) + trips.length);
  }

  for (const pattern of patterns) {
    for (const stopIndex of pattern.stopIndexes) {
      addTrips(stopIndex, pattern);
      if (stops[stopIndex].parentIndex !== -1) addTrips(stops[stopIndex].parentIndex, pattern);
    }
  }
  return tripCounts.map((counts) =>
    [...counts].sort((first, second) => second[1] - first[1]).map(([lineIndex]) => lineIndex),
  );
}

function listChildren(stops: readonly NetworkStop[]): number[][] {
  const children = stops.map((): number[] => []);
  stops.forEach(({ parentIndex }, stopIndex) => {
    if (parentIndex !== -1) children[parentIndex].push(stopIndex);
  });
  return children;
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
  const childRows = flattenRows(listChildren(stops));
  return encodeSection(stopsSection, {
    lats: stops.map(({ lat }) => lat),
    lons: stops.map(({ lon }) => lon),
    ids,
    idSortOrder: buildSortOrder(ids),
    names: stops.map(({ name }) => name),
    localities: stops.map(({ locality }) => locality ?? ""),
    towards: stops.map(({ towards }) => towards ?? ""),
    platforms: stops.map(({ platform }) => platform ?? ""),
    isStation: stops.map(({ isStation }) => Number(isStation)),
    stepFree: stops.map(({ stepFree, parentIndex }) =>
      encodeTristate(stepFree ?? (parentIndex === -1 ? null : stops[parentIndex].stepFree)),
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
