import type { Place } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { findStopsNear } from "../streets/streetQueries";
import { stopLocationsSection } from "../streets/streetSections";
import { findStopIndex, getStationIndex, listStopAndChildren, stopsSection } from "../timetable";
import { townsSection } from "./placeSections";
import { getNameKey } from "./search/tokenize";
import { findTownIndex } from "./towns";

const STOP_MATCH_RADIUS_METRES = 500;

/** Returns the stop with the id of `place`, else the nearest with its name and direction, or -1. */
export function resolveStopIndex(dataset: Dataset, place: Place): number {
  const stops = dataset.getSection(stopsSection);
  const idStopIndex = findStopIndex(dataset, place.id);
  if (idStopIndex !== -1) return idStopIndex;
  const nameKey = getNameKey(place.name);
  const candidates = findStopsNear(dataset, place, STOP_MATCH_RADIUS_METRES)
    .map(({ stopIndex }) => stopIndex)
    .filter((stopIndex) => getNameKey(stops.names.get(stopIndex)) === nameKey);
  if (candidates.length === 0) return -1;
  const stopIndex =
    candidates.find((candidate) => stops.towards.get(candidate) === place.towards) ?? candidates[0];
  return getStationIndex(dataset, stopIndex);
}

function listPlaceStops(dataset: Dataset, place: Place): number[] {
  if (place.kind === "stop" || place.kind === "station") {
    const stopIndex = resolveStopIndex(dataset, place);
    return stopIndex === -1 ? [] : [stopIndex];
  }
  // `category` is optional in a request, so a place without one may still be a town.
  if (place.kind !== "address" || (place.category ?? "town") !== "town") return [];
  const { ids, idSortOrder, stopOffsets, stopIndexes } = dataset.getSection(townsSection);
  const townIndex =
    place.category === "town"
      ? findTownIndex(dataset, place)
      : ids.findIndex(place.id, idSortOrder);
  return townIndex === -1
    ? []
    : [...stopIndexes.subarray(stopOffsets[townIndex], stopOffsets[townIndex + 1])];
}

/**
 * Returns the served boarding points that a stop, station or town stands for. Null means that it
 * has none, and that the journey is routed from the coordinates of `place`.
 */
export function findPlaceStopIndexes(dataset: Dataset, place: Place): number[] | null {
  const { isServed } = dataset.getSection(stopLocationsSection);
  const stopIndexes = listPlaceStops(dataset, place)
    .flatMap((stopIndex) => listStopAndChildren(dataset, stopIndex))
    .filter((stopIndex) => isServed[stopIndex] === 1);
  return stopIndexes.length === 0 ? null : stopIndexes;
}
