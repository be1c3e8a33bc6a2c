import * as z from "zod";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** A polyline of `[lat, lon]` pairs. */
export const geometrySchema = z.array(z.tuple([z.number(), z.number()]));
export type Geometry = z.infer<typeof geometrySchema>;

const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_LATITUDE_DEGREE = 111_195;

export function getMetresPerLongitudeDegree(lat: number): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Equirectangular distance; within 0.1% of the great-circle distance up to 500 km. */
export function getCoordinateDistanceMetres(
  fromLat: number,
  fromLon: number,
  toLat: number,
  toLon: number,
): number {
  const northMetres = (toLat - fromLat) * METRES_PER_LATITUDE_DEGREE;
  const eastMetres = (toLon - fromLon) * getMetresPerLongitudeDegree((fromLat + toLat) / 2);
  return Math.sqrt(northMetres * northMetres + eastMetres * eastMetres);
}

export function getDistanceMetres(from: Position, to: Position): number {
  return getCoordinateDistanceMetres(from.lat, from.lon, to.lat, to.lon);
}

/** Returns the compass bearing from `from` to `to` as an integer from 0 to 359. */
export function getBearingDegrees(from: Position, to: Position): number {
  const northMetres = (to.lat - from.lat) * METRES_PER_LATITUDE_DEGREE;
  const eastMetres = (to.lon - from.lon) * getMetresPerLongitudeDegree(from.lat);
  return (Math.round(Math.atan2(eastMetres, northMetres) / RADIANS_PER_DEGREE) + 360) % 360;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
