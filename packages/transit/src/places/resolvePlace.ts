import type { Place } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getStopPlace } from "../timetable";
import { getAddressPlace } from "./addresses";
import { getBikeStationPlace } from "./bikeStations";
import { listCarParks } from "./carParks";
import { addressesSection, bikeStationsSection, carParksSection } from "./placeSections";
import { resolveStopIndex } from "./placeStops";
import { findRowIndex } from "./placeTable";
import { findTownIndex, getTownPlace } from "./towns";

const MATCH_RADIUS_METRES = 1000;

function resolveAddress(dataset: Dataset, place: Place): Place | null {
  const { category } = place;
  if (category === "position") return place;
  if (!category || category === "town") {
    const townIndex = findTownIndex(dataset, place);
    if (townIndex !== -1) return getTownPlace(dataset, townIndex);
  }
  if (!category || category === "parkAndRide") {
    const rowIndex = findRowIndex(dataset.getSection(carParksSection), place, MATCH_RADIUS_METRES);
    if (rowIndex !== -1) return listCarParks(dataset)[rowIndex].place;
  }
  const rowIndex = findRowIndex(dataset.getSection(addressesSection), place, MATCH_RADIUS_METRES);
  return rowIndex === -1 ? null : getAddressPlace(dataset, rowIndex);
}

/** Returns the current record of a saved place, by id or else by name and position. */
export function resolvePlace(dataset: Dataset, place: Place): Place | null {
  if (place.kind === "address") return resolveAddress(dataset, place);
  if (place.kind === "bikeStation") {
    const rowIndex = findRowIndex(
      dataset.getSection(bikeStationsSection),
      place,
      MATCH_RADIUS_METRES,
    );
    return rowIndex === -1 ? null : getBikeStationPlace(dataset, rowIndex);
  }
  const stopIndex = resolveStopIndex(dataset, place);
  return stopIndex === -1 ? null : getStopPlace(dataset, stopIndex);
}
