import type { Geometry } from "@thonder/domain";
import {
  type EncodedSection,
  encodeSection,
  MICRODEGREES_PER_DEGREE,
  segmentsSection,
  simplifyGeometry,
} from "@thonder/transit";

import { flattenRows } from "../columns/flattenRows";
import type { Network } from "../network/network";
import type { TripPattern } from "./compileTripPatterns";
import { splitShapeAtStops } from "./splitShapeAtStops";

const TOLERANCE_METRES = 3;

function isSameGeometry(first: Geometry, second: Geometry): boolean {
  return (
    first.length === second.length &&
    first.every((point, index) => point[0] === second[index][0] && point[1] === second[index][1])
  );
}

function encodeCoordinates(geometry: Geometry): number[] {
  return simplifyGeometry(geometry, TOLERANCE_METRES)
    .flat()
    .map((degrees) => Math.round(degrees * MICRODEGREES_PER_DEGREE));
}

export function compileSegments(
  { stops, shapes }: Network,
  patterns: readonly TripPattern[],
): EncodedSection {
  const segments: Geometry[] = [];
  const segmentIndexesByStop = stops.map((): number[] => []);

  function addSegment(fromStopIndex: number, geometry: Geometry): number {
    const candidates = segmentIndexesByStop[fromStopIndex];
    const existingIndex = candidates.find((index) => isSameGeometry(segments[index], geometry));
    if (existingIndex !== undefined) return existingIndex;
    candidates.push(segments.length);
    return segments.push(geometry) - 1;
  }

  const patternRows = flattenRows(
    patterns.map(({ shapeIndex, stopIndexes }) => {
      if (shapeIndex === -1) return [];
      const patternStops = Array.from(stopIndexes, (stopIndex) => stops[stopIndex]);
      return splitShapeAtStops(shapes[shapeIndex], patternStops).map((geometry, index) =>
        addSegment(stopIndexes[index], geometry),
      );
    }),
  );
  const coordinateRows = flattenRows(segments.map(encodeCoordinates));
  return encodeSection(segmentsSection, {
    segmentOffsets: patternRows.offsets,
    segmentIndexes: patternRows.values,
    coordinateOffsets: coordinateRows.offsets,
    coordinates: coordinateRows.values,
  });
}
