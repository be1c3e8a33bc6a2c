import {
  type Geometry,
  getMetresPerLongitudeDegree,
  METRES_PER_LATITUDE_DEGREE,
  type Position,
} from "@thonder/domain";

/** The cost of each metre along the shape, so that a stop on a loop matches its first pass. */
const COST_PER_METRE_ALONG = 0.01;
/** A shape that passes a stop at a greater distance does not describe the trip. */
const MAX_STOP_OFFSET_METRES = 1000;

/** The point at `fraction` of the way from `shape[pointIndex]` to the next point. */
interface ShapeLocation {
  pointIndex: number;
  fraction: number;
  /** The distance from the stop that was matched to it. */
  offsetMetres: number;
}

function locateStop(shape: Geometry, stop: Position, start: ShapeLocation): ShapeLocation {
  const metresPerLongitudeDegree = getMetresPerLongitudeDegree(stop.lat);
  let best = start;
  let bestCost = Infinity;
  let alongCost = 0;
  for (let pointIndex = start.pointIndex; pointIndex < shape.length - 1; pointIndex++) {
    if (alongCost >= bestCost) break;
    const from = shape[pointIndex];
    const to = shape[pointIndex + 1];
    const stopX = (stop.lon - from[1]) * metresPerLongitudeDegree;
    const stopY = (stop.lat - from[0]) * METRES_PER_LATITUDE_DEGREE;
    const edgeX = (to[1] - from[1]) * metresPerLongitudeDegree;
    const edgeY = (to[0] - from[0]) * METRES_PER_LATITUDE_DEGREE;
    const squaredLength = edgeX * edgeX + edgeY * edgeY;
    const projection = squaredLength === 0 ? 0 : (stopX * edgeX + stopY * edgeY) / squaredLength;
    const minFraction = pointIndex === start.pointIndex ? start.fraction : 0;
    const fraction = Math.min(1, Math.max(minFraction, projection));
    const offsetMetres = Math.sqrt(
      (stopX - fraction * edgeX) ** 2 + (stopY - fraction * edgeY) ** 2,
    );
    if (offsetMetres + alongCost < bestCost) {
      bestCost = offsetMetres + alongCost;
      best = { pointIndex, fraction, offsetMetres };
    }
    alongCost += Math.sqrt(squaredLength) * (1 - minFraction) * COST_PER_METRE_ALONG;
  }
  return best;
}

function interpolatePoint(
  shape: Geometry,
  { pointIndex, fraction }: ShapeLocation,
): Geometry[number] {
  const [fromLat, fromLon] = shape[pointIndex];
  const [toLat, toLon] = shape[pointIndex + 1];
  return [fromLat + (toLat - fromLat) * fraction, fromLon + (toLon - fromLon) * fraction];
}

/** Returns the part of `shape` between each pair of consecutive stops, or none if it misses a stop. */
export function splitShapeAtStops(shape: Geometry, stops: readonly Position[]): Geometry[] {
  if (shape.length < 2) return [];
  let location: ShapeLocation = { pointIndex: 0, fraction: 0, offsetMetres: 0 };
  const locations = stops.map((stop) => (location = locateStop(shape, stop, location)));
  if (locations.some(({ offsetMetres }) => offsetMetres > MAX_STOP_OFFSET_METRES)) return [];
  return locations.slice(1).map((to, index) => {
    const from = locations[index];
    return [
      interpolatePoint(shape, from),
      ...shape.slice(from.pointIndex + 1, to.pointIndex + 1),
      interpolatePoint(shape, to),
    ];
  });
}
