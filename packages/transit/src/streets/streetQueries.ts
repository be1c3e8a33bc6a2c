import {
  type DirectionStep,
  type Geometry,
  getDistanceMetres,
  type Position,
} from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import { type StopDistance, StopSpatialIndex } from "./StopSpatialIndex";
import type { StreetDirection, StreetMode } from "./streetMode";
import { stopLocationsSection } from "./streetSections";

/** The ratio of street distance to straight-line distance that is assumed without street data. */
export const DETOUR_FACTOR = 1.3;

export interface StreetPath {
  distanceMetres: number;
  geometry: Geometry;
  directions: DirectionStep[];
  estimated: boolean;
}

export interface ReachOptions {
  mode: StreetMode;
  maxDistanceMetres: number;
  direction: StreetDirection;
}

const getStopSpatialIndex = memoizePerDataset(
  (dataset) => new StopSpatialIndex(dataset.getSection(stopLocationsSection)),
);

/** Returns the stops and stations within a straight-line radius, nearest first. */
export function findStopsNear(
  dataset: Dataset,
  position: Position,
  radiusMetres: number,
): StopDistance[] {
  return getStopSpatialIndex(dataset).findNear(position, radiusMetres);
}

/** Returns the served boarding points within a street distance, nearest first, in whole metres. */
export function findReachableStops(
  dataset: Dataset,
  position: Position,
  { maxDistanceMetres }: ReachOptions,
): StopDistance[] {
  const { isServed } = dataset.getSection(stopLocationsSection);
  return findStopsNear(dataset, position, maxDistanceMetres / DETOUR_FACTOR)
    .filter(({ stopIndex }) => isServed[stopIndex] === 1)
    .map(({ stopIndex, distanceMetres }) => ({
      stopIndex,
      distanceMetres: Math.round(distanceMetres * DETOUR_FACTOR),
    }));
}

export function findStreetPath(
  _dataset: Dataset,
  from: Position,
  to: Position,
  _mode: StreetMode,
): StreetPath | null {
  return {
    distanceMetres: Math.round(getDistanceMetres(from, to) * DETOUR_FACTOR),
    geometry: [
      [from.lat, from.lon],
      [to.lat, to.lon],
    ],
    directions: [],
    estimated: true,
  };
}
