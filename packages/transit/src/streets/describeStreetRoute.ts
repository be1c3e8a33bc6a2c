import type { DirectionStep, Geometry, Position } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { simplifyGeometry } from "../timetable";
import { buildDirections, type RouteStretch } from "./buildDirections";
import { type EdgeTraversal, getTraversalMetres, listTraversalPoints } from "./edgeGeometry";
import { getPathLengthMetres } from "./overlandPath";
import type { MeasuredRoute } from "./StreetRouter";
import { EdgeFlag, streetGraphSection, streetNamesSection } from "./streetSections";

/** Removes repeated points and the junctions along a straight street. */
const GEOMETRY_TOLERANCE_METRES = 1;

export interface StreetPath extends Pick<
  MeasuredRoute,
  "distanceMetres" | "durationSeconds" | "estimated"
> {
  geometry: Geometry;
  directions: DirectionStep[];
}

export function toGeometry(points: readonly Position[]): Geometry {
  return points.map(({ lat, lon }) => [lat, lon]);
}

export function getEdgeName(dataset: Dataset, edgeIndex: number): string | null {
  const { edgeNameIndexes, names } = dataset.getSection(streetNamesSection);
  return edgeNameIndexes[edgeIndex] === -1 ? null : names.get(edgeNameIndexes[edgeIndex]);
}

function createStretch(dataset: Dataset, traversal: EdgeTraversal): RouteStretch {
  const graph = dataset.getSection(streetGraphSection);
  const edgeIndex = traversal.arcIndex >> 1;
  return {
    streetName: getEdgeName(dataset, edgeIndex),
    hasSteps: (graph.edgeFlags[edgeIndex] & EdgeFlag.steps) !== 0,
    distanceMetres: getTraversalMetres(traversal),
    points: listTraversalPoints(graph, traversal),
  };
}

/** Adds geometry and directions to a route. */
export function describeStreetRoute(dataset: Dataset, route: MeasuredRoute): StreetPath {
  const { distanceMetres, durationSeconds, estimated, startPoints, traversals, endPoints } = route;
  const stretches = traversals.map((traversal) => createStretch(dataset, traversal));
  const points = startPoints.concat(...stretches.map((stretch) => stretch.points), endPoints);
  return {
    distanceMetres,
    durationSeconds,
    estimated,
    geometry: simplifyGeometry(toGeometry(points), GEOMETRY_TOLERANCE_METRES),
    directions: buildDirections(stretches, getPathLengthMetres(startPoints), distanceMetres),
  };
}
