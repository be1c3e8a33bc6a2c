import {
  getBearingDegrees,
  getDistanceMetres,
  interpolatePosition,
  type Position,
} from "@thonder/domain";
import { LRUCache } from "lru-cache";

import { type Dataset, memoizePerDataset } from "../dataset";
import { getRideGeometry } from "../timetable";

const MAX_CACHED_TRIP_COUNT = 4096;

interface Vertex extends Position {
  /** The distance along the segment, and the direction of the edge that ends here. */
  offsetMetres: number;
  bearing: number;
}

/** Per trip: the segment that it was last on. A vehicle stays on one for many requests. */
const getLastSegments = memoizePerDataset(
  () =>
    new LRUCache<number, { nextPatternStopIndex: number; vertices: Vertex[] }>({
      max: MAX_CACHED_TRIP_COUNT,
    }),
);

function getVertices(dataset: Dataset, tripIndex: number, nextPatternStopIndex: number): Vertex[] {
  const lastSegments = getLastSegments(dataset);
  const lastSegment = lastSegments.get(tripIndex);
  if (lastSegment?.nextPatternStopIndex === nextPatternStopIndex) return lastSegment.vertices;

  const geometry = getRideGeometry(
    dataset,
    tripIndex,
    nextPatternStopIndex - 1,
    nextPatternStopIndex,
  );
  const vertices = geometry.map(([lat, lon]) => ({ lat, lon, offsetMetres: 0, bearing: 0 }));
  for (let index = 1; index < vertices.length; index++) {
    const from = vertices[index - 1];
    const to = vertices[index];
    to.offsetMetres = from.offsetMetres + getDistanceMetres(from, to);
    to.bearing = getBearingDegrees(from, to);
  }
  lastSegments.set(tripIndex, { nextPatternStopIndex, vertices });
  return vertices;
}

/** Returns the point and direction at `fraction` of the way from the previous stop to the next. */
export function interpolateSegment(
  dataset: Dataset,
  tripIndex: number,
  nextPatternStopIndex: number,
  fraction: number,
): Position & { bearing: number } {
  const vertices = getVertices(dataset, tripIndex, nextPatternStopIndex);
  const lastVertex = vertices[vertices.length - 1];
  const offsetMetres = lastVertex.offsetMetres * fraction;
  const toIndex = vertices.findIndex((vertex) => vertex.offsetMetres > offsetMetres);
  if (toIndex === -1) return lastVertex;
  const from = vertices[toIndex - 1];
  const to = vertices[toIndex];
  const ratio = (offsetMetres - from.offsetMetres) / (to.offsetMetres - from.offsetMetres);
  const { lat, lon } = interpolatePosition(from, to, ratio);
  return { lat, lon, bearing: to.bearing };
}
