import { getDistanceMetres, type Position } from "@thonder/domain";

import { findOverlandPath, getPathLengthMetres } from "./overlandPath";
import { DETOUR_FACTOR } from "./streetCosts";
import type { StreetLocation } from "./StreetLocator";
import { isWalkMode, type StreetMode } from "./streetMode";
import { MAX_EXACT_CONNECTOR_METRES } from "./StreetSnapper";

/** Lower than `DETOUR_FACTOR`, because a path around a lough already follows the main roads. */
const SHORE_DETOUR_FACTOR = 1.1;

interface EstimatedRoute {
  /** Infinity when an end has no usable entrance. */
  distanceMetres: number;
  points: Position[];
}

function isSameStation(first: StreetLocation, second: StreetLocation): boolean {
  if (first.stationIndex !== -1 && first.stationIndex === second.stationIndex) return true;
  return first.position.lat === second.position.lat && first.position.lon === second.position.lon;
}

function isOwnEntrance({ position, entrances }: StreetLocation): boolean {
  return entrances[0] === position;
}

/** Returns true when the street graph cannot describe the way between two locations. */
export function needsEstimate(first: StreetLocation, second: StreetLocation): boolean {
  if (first.snaps.length === 0 || second.snaps.length === 0) return true;
  if (isSameStation(first, second) || !(first.isCovered || second.isCovered)) return true;
  // Two points in open ground that are nearer to each other than to a street.
  const connectorMetres = Math.min(first.snaps[0].connectorMetres, second.snaps[0].connectorMetres);
  return (
    connectorMetres > MAX_EXACT_CONNECTOR_METRES &&
    connectorMetres > getDistanceMetres(first.position, second.position)
  );
}

/**
 * Returns the straight line through the best pair of entrances, lengthened by `DETOUR_FACTOR`. A
 * ride or drive goes around a lough; a walk is too short for the precision of their outlines.
 */
export function estimateRoute(
  from: StreetLocation,
  to: StreetLocation,
  mode: StreetMode,
): EstimatedRoute {
  if (!isWalkMode(mode) && from.entrances.length > 0 && to.entrances.length > 0) {
    const points = findOverlandPath(from.position, to.position);
    if (points.length > 2)
      return { distanceMetres: getPathLengthMetres(points) * SHORE_DETOUR_FACTOR, points };
  }
  if (isSameStation(from, to) || (isOwnEntrance(from) && isOwnEntrance(to))) {
    return {
      distanceMetres: getDistanceMetres(from.position, to.position) * DETOUR_FACTOR,
      points: [from.position, to.position],
    };
  }
  let best: EstimatedRoute = { distanceMetres: Infinity, points: [] };
  for (const exit of from.entrances) {
    for (const entrance of to.entrances) {
      const distanceMetres =
        (getDistanceMetres(from.position, exit) +
          getDistanceMetres(exit, entrance) +
          getDistanceMetres(entrance, to.position)) *
        DETOUR_FACTOR;
      if (distanceMetres < best.distanceMetres)
        best = { distanceMetres, points: [from.position, exit, entrance, to.position] };
    }
  }
  return best;
}
