import {
  getDistanceMetres,
  getMetresPerLongitudeDegree,
  interpolatePosition,
  METRES_PER_LATITUDE_DEGREE,
  type Position,
} from "@thonder/domain";

import { MICRODEGREES_PER_DEGREE } from "../timetable";
import type { StreetGraph } from "./streetSections";

/** The point of an edge that is nearest to some position. */
export interface StreetSnap extends Position {
  edgeIndex: number;
  /** The distance along the edge from its first point. */
  offsetMetres: number;
  /** The length of the link between that position and this point. */
  connectorMetres: number;
}

/** A traversed part of an edge. Offsets count from the edge's first point, whatever the arc. */
export interface EdgeTraversal {
  arcIndex: number;
  fromOffsetMetres: number;
  toOffsetMetres: number;
}

export function getTraversalMetres({ fromOffsetMetres, toOffsetMetres }: EdgeTraversal): number {
  return Math.abs(toOffsetMetres - fromOffsetMetres);
}

export function listEdgePoints(graph: StreetGraph, edgeIndex: number): Position[] {
  const { edgePointOffsets, pointLats, pointLons } = graph;
  const points: Position[] = [];
  for (let index = edgePointOffsets[edgeIndex]; index < edgePointOffsets[edgeIndex + 1]; index++)
    points.push({
      lat: pointLats[index] / MICRODEGREES_PER_DEGREE,
      lon: pointLons[index] / MICRODEGREES_PER_DEGREE,
    });
  return points;
}

export function projectOntoEdge(
  graph: StreetGraph,
  edgeIndex: number,
  position: Position,
): StreetSnap {
  const lonWeight = (getMetresPerLongitudeDegree(position.lat) / METRES_PER_LATITUDE_DEGREE) ** 2;
  const points = listEdgePoints(graph, edgeIndex);
  const snap = { lat: 0, lon: 0, edgeIndex, offsetMetres: 0, connectorMetres: Infinity };
  let lengthMetres = 0;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    const dotProduct =
      (position.lat - from.lat) * (to.lat - from.lat) +
      (position.lon - from.lon) * (to.lon - from.lon) * lonWeight;
    const squaredLength = (to.lat - from.lat) ** 2 + (to.lon - from.lon) ** 2 * lonWeight;
    const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
    const point = interpolatePosition(from, to, fraction);
    const connectorMetres = getDistanceMetres(position, point);
    const segmentMetres = getDistanceMetres(from, to);
    if (connectorMetres < snap.connectorMetres) {
      snap.lat = point.lat;
      snap.lon = point.lon;
      snap.offsetMetres = lengthMetres + segmentMetres * fraction;
      snap.connectorMetres = connectorMetres;
    }
    lengthMetres += segmentMetres;
  }
  // Scaling by the stored float32 length makes the offset of the last point equal to it.
  if (lengthMetres > 0)
    snap.offsetMetres = (snap.offsetMetres / lengthMetres) * graph.edgeLengthsMetres[edgeIndex];
  return snap;
}

/** Returns the points of `traversal` in the order of travel, including both ends. */
export function listTraversalPoints(
  graph: StreetGraph,
  { arcIndex, fromOffsetMetres, toOffsetMetres }: EdgeTraversal,
): Position[] {
  const minOffset = Math.min(fromOffsetMetres, toOffsetMetres);
  const maxOffset = Math.max(fromOffsetMetres, toOffsetMetres);
  const points = listEdgePoints(graph, arcIndex >> 1);
  const result = [points[0]];
  let offset = 0;
  for (let index = 1; index < points.length && offset < maxOffset; index++) {
    const from = points[index - 1];
    const to = points[index];
    const segmentMetres = getDistanceMetres(from, to);
    if (offset < minOffset)
      result[0] = interpolatePosition(from, to, Math.min(1, (minOffset - offset) / segmentMetres));
    if (offset + segmentMetres > minOffset)
      result.push(interpolatePosition(from, to, Math.min(1, (maxOffset - offset) / segmentMetres)));
    offset += segmentMetres;
  }
  return arcIndex & 1 ? result.reverse() : result;
}

/** Returns a value whose sign tells on which side of the line `from`-`to` `point` lies. */
function getOrientation(from: Position, to: Position, point: Position): number {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon)
  );
}

export function crossesPolyline(
  from: Position,
  to: Position,
  points: readonly Position[],
): boolean {
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    if (
      getOrientation(from, to, start) * getOrientation(from, to, end) < 0 &&
      getOrientation(start, end, from) * getOrientation(start, end, to) < 0
    )
      return true;
  }
  return false;
}
