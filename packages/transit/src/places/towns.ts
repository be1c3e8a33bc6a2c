import type { Place } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getStopPlace } from "../timetable";
import { townsSection } from "./placeSections";
import { findRowIndex, getRowPlace, type PlaceReference } from "./placeTable";

/** Sources differ by up to this much on where a town's centre is. */
const TOWN_MATCH_RADIUS_METRES = 5000;

export function getTownPlace(dataset: Dataset, townIndex: number): Place {
  return getRowPlace(dataset.getSection(townsSection), townIndex, "town");
}

export function findTownIndex(dataset: Dataset, place: PlaceReference): number {
  return findRowIndex(dataset.getSection(townsSection), place, TOWN_MATCH_RADIUS_METRES);
}

/** Returns a few well-served stations in different towns, busiest first. */
export function getMainStations(dataset: Dataset): Place[] {
  return Array.from(dataset.getSection(townsSection).mainStationIndexes, (stopIndex) =>
    getStopPlace(dataset, stopIndex),
  );
}
