import { getDistanceMetres, MAX_WALK_LIMIT_METRES, type Position } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import { describeStreetRoute, getEdgeName, type StreetPath } from "./describeStreetRoute";
import { compareStopDistances, type StopDistance, StopSpatialIndex } from "./StopSpatialIndex";
import type { StreetMode } from "./streetMode";
import { type ReachOptions, type MeasuredRoute, StreetRouter } from "./StreetRouter";
import { stopEntrancesSection, stopLocationsSection, streetGraphSection } from "./streetSections";
import { StreetSnapper } from "./StreetSnapper";

/** Bounds the search for a path between points that the streets do not connect. */
const MAX_PATH_DETOUR_FACTOR = 3;

const getStopSpatialIndex = memoizePerDataset(
  (dataset) => new StopSpatialIndex(dataset.getSection(stopLocationsSection)),
);

const getStreetSnapper = memoizePerDataset(
  (dataset) => new StreetSnapper(dataset.getSection(streetGraphSection)),
);

const getStreetRouter = memoizePerDataset(
  (dataset) =>
    new StreetRouter(
      getStopSpatialIndex(dataset),
      dataset.getSection(stopEntrancesSection),
      dataset.hasSection(streetGraphSection) ? getStreetSnapper(dataset) : null,
    ),
);

/** Returns the stops and stations within a straight-line radius, nearest first. */
export function findStopsNear(
  dataset: Dataset,
  position: Position,
  radiusMetres: number,
): StopDistance[] {
  return getStopSpatialIndex(dataset).findNear(position, radiusMetres).sort(compareStopDistances);
}

/** Returns the served boarding points within a street distance, nearest first, in whole metres. */
export function findReachableStops(
  dataset: Dataset,
  position: Position,
  options: ReachOptions,
): StopDistance[] {
  const router = getStreetRouter(dataset);
  return router.findReachableStops(router.locator.locatePosition(position, options.mode), options);
}

/** Returns the route between `position` and each target, or null beyond the limit. */
export function findStreetRoutes(
  dataset: Dataset,
  position: Position,
  targets: readonly Position[],
  options: ReachOptions,
): (MeasuredRoute | null)[] {
  const router = getStreetRouter(dataset);
  return router.findRoutes(
    router.locator.locatePosition(position, options.mode),
    targets.map((target) => router.locator.locatePosition(target, options.mode)),
    options,
  );
}

/** Returns the best path, or null without one. An end at a stop uses its station's entrances. */
export function findStreetPath(
  dataset: Dataset,
  from: Position,
  to: Position,
  mode: StreetMode,
  maxDistanceMetres = MAX_WALK_LIMIT_METRES + getDistanceMetres(from, to) * MAX_PATH_DETOUR_FACTOR,
): StreetPath | null {
  const [route] = findStreetRoutes(dataset, from, [to], {
    mode,
    maxDistanceMetres,
    direction: "access",
  });
  return route && describeStreetRoute(dataset, route);
}

export function findNearestStreetName(
  dataset: Dataset,
  position: Position,
  maxDistanceMetres: number,
): string | null {
  if (!dataset.hasSection(streetGraphSection)) return null;
  for (const { edgeIndex } of getStreetSnapper(dataset).listSnaps(
    position,
    "walk",
    maxDistanceMetres,
  )) {
    const name = getEdgeName(dataset, edgeIndex);
    if (name !== null) return name;
  }
  return null;
}
