import {
  type BoundingBox,
  getMetresPerLongitudeDegree,
  METRES_PER_LATITUDE_DEGREE,
  type Position,
} from "@thonder/domain";

/** Returns a box that contains every point within `radiusMetres` of the position. */
export function getBoundsAround({ lat, lon }: Position, radiusMetres: number): BoundingBox {
  const latRadius = radiusMetres / METRES_PER_LATITUDE_DEGREE;
  const lonRadius =
    radiusMetres / getMetresPerLongitudeDegree(Math.min(Math.abs(lat) + latRadius, 90));
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}
