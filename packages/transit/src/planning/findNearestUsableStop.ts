import {
  getCoordinateDistanceMetres,
  MAX_WALK_LIMIT_METRES,
  type Place,
  type Position,
  SERVICE_TYPES,
  TRANSIT_MODE_BY_SERVICE_TYPE,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { createStopFilter } from "../routing";
import { findStreetPath, stopLocationsSection } from "../streets";
import { getStationIndex, getStopPlace, getStopPosition, stopsSection } from "../timetable";
import { getWalkMode } from "./buildStreetLeg";
import type { TravelRules } from "./travelRules";

/** Returns a function that tells whether `rules` allow boarding some line at a stop. */
export function createUsableStopFilter(
  dataset: Dataset,
  rules: TravelRules,
): (stopIndex: number) => boolean {
  const { serviceTypeMasks } = dataset.getSection(stopsSection);
  const { isServed } = dataset.getSection(stopLocationsSection);
  const acceptsStop = createStopFilter(dataset, rules);
  const modeMask = SERVICE_TYPES.reduce(
    (mask, serviceType, bitIndex) =>
      rules.modes.includes(TRANSIT_MODE_BY_SERVICE_TYPE[serviceType])
        ? mask | (1 << bitIndex)
        : mask,
    0,
  );
  return (stopIndex) =>
    isServed[stopIndex] === 1 &&
    (serviceTypeMasks[stopIndex] & modeMask) !== 0 &&
    acceptsStop(stopIndex);
}

/** Returns the nearest usable stop at any distance; within walking range, with the walk's length. */
export function findNearestUsableStop(
  dataset: Dataset,
  position: Position,
  rules: TravelRules,
): Place | undefined {
  const { lats, lons } = dataset.getSection(stopsSection);
  const isUsable = createUsableStopFilter(dataset, rules);
  let nearestIndex = -1;
  let nearestMetres = Infinity;
  for (let stopIndex = 0; stopIndex < lats.length; stopIndex++) {
    const distanceMetres = getCoordinateDistanceMetres(
      position.lat,
      position.lon,
      lats[stopIndex],
      lons[stopIndex],
    );
    if (distanceMetres < nearestMetres && isUsable(stopIndex))
      [nearestIndex, nearestMetres] = [stopIndex, distanceMetres];
  }
  if (nearestIndex === -1) return undefined;

  const path =
    nearestMetres <= MAX_WALK_LIMIT_METRES
      ? findStreetPath(
          dataset,
          position,
          getStopPosition(dataset, nearestIndex),
          getWalkMode(rules),
        )
      : null;
  return {
    ...getStopPlace(dataset, getStationIndex(dataset, nearestIndex)),
    distanceMetres: path?.distanceMetres ?? Math.round(nearestMetres),
  };
}
