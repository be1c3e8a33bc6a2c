import { getDistanceMetres, type Position } from "@thonder/domain";

import { findMinimum } from "../collections";
import { crossesPolyline } from "./edgeGeometry";
import { type Lough, LOUGHS } from "./loughs";

export function getPathLengthMetres(points: readonly Position[]): number {
  let lengthMetres = 0;
  for (let index = 1; index < points.length; index++)
    lengthMetres += getDistanceMetres(points[index - 1], points[index]);
  return lengthMetres;
}

/** Returns each path that joins the shore in sight of `from` and follows it until `to` is in sight. */
function listShorePaths(
  { barrier, shore, isCircular }: Lough,
  from: Position,
  to: Position,
): Position[][] {
  const points = isCircular ? [...shore, ...shore] : shore;
  const isEndVisible = shore.map((point) => !crossesPolyline(point, to, barrier));
  return shore.flatMap((start, startIndex) => {
    if (crossesPolyline(from, start, barrier)) return [];
    const endIndex = points.findIndex(
      (_point, index) => index >= startIndex && isEndVisible[index % shore.length],
    );
    return endIndex === -1 ? [] : [[from, ...points.slice(startIndex, endIndex + 1), to]];
  });
}

/** Returns the straight line, or the shortest way around the first lough in `LOUGHS` that it crosses. */
export function findOverlandPath(from: Position, to: Position): Position[] {
  const lough = LOUGHS.find(({ barrier }) => crossesPolyline(from, to, barrier));
  if (lough === undefined) return [from, to];
  const paths = [
    ...listShorePaths(lough, from, to),
    ...listShorePaths(lough, to, from).map((path) => path.reverse()),
  ];
  return findMinimum(paths, getPathLengthMetres) ?? [from, to];
}

export function getOverlandDistanceMetres(from: Position, to: Position): number {
  return getPathLengthMetres(findOverlandPath(from, to));
}
