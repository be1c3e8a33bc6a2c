import { type Geometry, getCoordinateDistanceMetres } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { MICRODEGREES_PER_DEGREE, segmentsSection, stopsSection } from "./timetableSections";
import { getTripPatternIndex, getTripStopIndexes } from "./trips";

export function getGeometryLengthMetres(geometry: Geometry): number {
  let lengthMetres = 0;
  for (let index = 1; index < geometry.length; index++) {
    const from = geometry[index - 1];
    const to = geometry[index];
    lengthMetres += getCoordinateDistanceMetres(from[0], from[1], to[0], to[1]);
  }
  return lengthMetres;
}

/** Returns one segment per pair of consecutive stops, or none for a trip without a shape. */
function getTripSegmentIndexes(dataset: Dataset, tripIndex: number): Int32Array {
  const { segmentOffsets, segmentIndexes } = dataset.getSection(segmentsSection);
  const patternIndex = getTripPatternIndex(dataset, tripIndex);
  return segmentIndexes.subarray(segmentOffsets[patternIndex], segmentOffsets[patternIndex + 1]);
}

/** Returns the trip's path between two of its stops: its shape, or else the line through its stops. */
export function getRideGeometry(
  dataset: Dataset,
  tripIndex: number,
  fromPatternStopIndex: number,
  toPatternStopIndex: number,
): Geometry {
  const segmentIndexes = getTripSegmentIndexes(dataset, tripIndex).subarray(
    fromPatternStopIndex,
    toPatternStopIndex,
  );
  const geometry: Geometry = [];
  if (segmentIndexes.length === 0) {
    const { lats, lons } = dataset.getSection(stopsSection);
    const stopIndexes = getTripStopIndexes(dataset, tripIndex);
    for (let index = fromPatternStopIndex; index <= toPatternStopIndex; index++)
      geometry.push([lats[stopIndexes[index]], lons[stopIndexes[index]]]);
    return geometry;
  }

  const { coordinateOffsets, coordinates } = dataset.getSection(segmentsSection);
  for (const segmentIndex of segmentIndexes) {
    // A segment starts at the last point of the one before it.
    geometry.pop();
    const end = coordinateOffsets[segmentIndex + 1];
    for (let index = coordinateOffsets[segmentIndex]; index < end; index += 2) {
      geometry.push([
        coordinates[index] / MICRODEGREES_PER_DEGREE,
        coordinates[index + 1] / MICRODEGREES_PER_DEGREE,
      ]);
    }
  }
  return geometry;
}
