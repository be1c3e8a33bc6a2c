import {
  getCoordinateDistanceMetres,
  MAX_WALK_LIMIT_METRES,
  type Place,
  type Position,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { findStreetPath } from "../streets";
import { getStationIndex, getStopPlace, getStopPosition, stopsSection } from "../timetable";
import { getWalkMode } from "./buildStreetLeg";
import { createUsableStopFilter } from "./createUsableStopFilter";
import type { TravelRules } from "./travelRules";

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
