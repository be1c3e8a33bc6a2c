import {
  type Geometry,
  getMetresPerLongitudeDegree,
  METRES_PER_LATITUDE_DEGREE,
} from "@thonder/domain";
import simplify from "simplify-js";

const RESPONSE_TOLERANCE_METRES = 4;
/** Five decimal places resolve about one metre. */
const RESPONSE_UNITS_PER_DEGREE = 1e5;

/** Returns the points of `geometry` that keep it within `toleranceMetres` of the original. */
export function simplifyGeometry(geometry: Geometry, toleranceMetres: number): Geometry {
  if (geometry.length <= 2) return geometry;
  const metresPerLongitudeDegree = getMetresPerLongitudeDegree(geometry[0][0]);
  const points = geometry.map((coordinates) => ({
    x: coordinates[1] * metresPerLongitudeDegree,
    y: coordinates[0] * METRES_PER_LATITUDE_DEGREE,
    coordinates,
  }));
  // The library returns a subset of the objects that it is given.
  const keptPoints = simplify(points, toleranceMetres) as typeof points;
  return keptPoints.map(({ coordinates }) => coordinates);
}

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * RESPONSE_UNITS_PER_DEGREE) / RESPONSE_UNITS_PER_DEGREE;
}

/** Prepares `geometry` for a response: rounded, with at most `maxPointCount` points (at least 2). */
export function compactGeometry(geometry: Geometry, maxPointCount: number): Geometry {
  let result = geometry;
  let toleranceMetres = RESPONSE_TOLERANCE_METRES;
  while (result.length > Math.max(maxPointCount, 2)) {
    toleranceMetres *= Math.min(Math.max(2, result.length / maxPointCount), 8);
    result = simplifyGeometry(result, toleranceMetres);
  }
  return result.map((point) => [roundCoordinate(point[0]), roundCoordinate(point[1])]);
}
