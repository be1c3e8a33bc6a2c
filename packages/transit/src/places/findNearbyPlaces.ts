import type { BoundingBox, Place, Position } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { StopDistance } from "../streets/StopSpatialIndex";
import { findStopsNear } from "../streets/streetQueries";
import { getStationIndex, getStopPlace, stopsSection } from "../timetable";
import { stopServiceSection } from "./placeSections";

export type NearbyQuery = (Position | { bbox: BoundingBox }) & { limit: number };

const SEARCH_RADII_METRES = [400, 1500, 5000, 15_000];

/** Returns the nearest served stops. A station stands for its children, at the nearest one's distance. */
export function findNearestStops(
  dataset: Dataset,
  position: Position,
  limit: number,
): StopDistance[] {
  const { tripCounts } = dataset.getSection(stopServiceSection);
  const nearestStops = new Map<number, StopDistance>();
  for (const radiusMetres of SEARCH_RADII_METRES) {
    for (const candidate of findStopsNear(dataset, position, radiusMetres)) {
      const stopIndex = getStationIndex(dataset, candidate.stopIndex);
      if (tripCounts[stopIndex] === 0 || nearestStops.has(stopIndex)) continue;
      nearestStops.set(stopIndex, { stopIndex, distanceMetres: candidate.distanceMetres });
      if (nearestStops.size === limit) return [...nearestStops.values()];
    }
  }
  return [...nearestStops.values()];
}

function findStopsInside(
  dataset: Dataset,
  [west, south, east, north]: BoundingBox,
  limit: number,
): number[] {
  const { lats, lons } = dataset.getSection(stopsSection);
  const stopIndexes: number[] = [];
  for (const stopIndex of dataset.getSection(stopServiceSection).rankedStopIndexes) {
    if (lats[stopIndex] < south || lats[stopIndex] > north) continue;
    if (lons[stopIndex] < west || lons[stopIndex] > east) continue;
    if (stopIndexes.push(stopIndex) === limit) break;
  }
  return stopIndexes;
}

/** Returns the stops nearest to a position, or those in a box with stations and busier stops first. */
export function findNearbyPlaces(dataset: Dataset, query: NearbyQuery): Place[] {
  if ("bbox" in query) {
    return findStopsInside(dataset, query.bbox, query.limit).map((stopIndex) =>
      getStopPlace(dataset, stopIndex),
    );
  }
  return findNearestStops(dataset, query, query.limit).map(({ stopIndex, distanceMetres }) => ({
    ...getStopPlace(dataset, stopIndex),
    distanceMetres: Math.round(distanceMetres),
  }));
}
