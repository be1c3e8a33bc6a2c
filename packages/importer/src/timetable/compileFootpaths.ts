import {
  type EncodedSection,
  encodeSection,
  FOOTPATH_UNUSABLE,
  footpathsSection,
  reversedFootpathsSection,
  type SectionInput,
} from "@thonder/transit";

import { buildRowOffsets } from "../columns/flattenRows";
import type { Footpath } from "../network/network";

/** Returns a footpath from each stop to itself, unless `footpaths` has a rule for that change. */
function listSameStopFootpaths(footpaths: readonly Footpath[], stopCount: number): Footpath[] {
  const stopIndexes = new Set(Array(stopCount).keys());
  for (const { fromStopIndex, toStopIndex } of footpaths)
    if (fromStopIndex === toStopIndex) stopIndexes.delete(fromStopIndex);
  return [...stopIndexes].map((stopIndex) => ({
    fromStopIndex: stopIndex,
    toStopIndex: stopIndex,
    distanceMetres: 0,
    stepFreeDistanceMetres: 0,
    minTransferSeconds: 0,
  }));
}

function encodeValue(value: number | null): number {
  return Math.min(Math.round(value ?? Infinity), FOOTPATH_UNUSABLE);
}

function buildColumns(
  footpaths: readonly Footpath[],
  stopCount: number,
  [fromField, toField]: readonly ("fromStopIndex" | "toStopIndex")[],
): SectionInput<typeof footpathsSection> {
  const rows = Array.from({ length: stopCount }, (): Footpath[] => []);
  for (const footpath of footpaths) rows[footpath[fromField]].push(footpath);
  const sorted = rows.flatMap((row) =>
    row.sort((first, second) => first.distanceMetres - second.distanceMetres),
  );
  return {
    offsets: buildRowOffsets(rows),
    toStopIndexes: sorted.map((footpath) => footpath[toField]),
    distancesMetres: sorted.map((footpath) => encodeValue(footpath.distanceMetres)),
    stepFreeDistancesMetres: sorted.map((footpath) => encodeValue(footpath.stepFreeDistanceMetres)),
    minTransferSeconds: sorted.map((footpath) => encodeValue(footpath.minTransferSeconds)),
  };
}

export function compileFootpaths(
  footpaths: readonly Footpath[],
  stopCount: number,
): EncodedSection[] {
  const allFootpaths = listSameStopFootpaths(footpaths, stopCount).concat(footpaths);
  return [
    encodeSection(
      footpathsSection,
      buildColumns(allFootpaths, stopCount, ["fromStopIndex", "toStopIndex"]),
    ),
    encodeSection(
      reversedFootpathsSection,
      buildColumns(allFootpaths, stopCount, ["toStopIndex", "fromStopIndex"]),
    ),
  ];
}
