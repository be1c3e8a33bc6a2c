import {
  createPositionPlace,
  type Place,
  PLACE_CATEGORIES,
  type PlaceCategory,
  type Position,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { findNearestStreetName } from "../streets/streetQueries";
import { getStopPlace } from "../timetable";
import { getAddressPlace } from "./addresses";
import { findNearestStops } from "./findNearbyPlaces";
import { addressesSection, townsSection } from "./placeSections";
import { findRowsNear } from "./placeTable";
import { getTownPlace } from "./towns";

const STREET_RADIUS_METRES = 60;
/** A position within this distance of a place is at it. */
const AT_RADIUS_METRES: Partial<Record<PlaceCategory, number>> = {
  house: 25,
  poi: 25,
  street: STREET_RADIUS_METRES,
};
const NEAR_RADIUS_METRES = 1000;
const NEAR_TOWN_RADIUS_METRES = 5000;

interface Candidate {
  place: Place;
  distanceMetres: number;
}

/** Returns the nearest house, point of interest, street and stop, nearest first. */
function listCandidates(dataset: Dataset, position: Position): Candidate[] {
  const addresses = dataset.getSection(addressesSection);
  const rows = findRowsNear(addresses, position, NEAR_RADIUS_METRES);
  const candidates = findNearestStops(dataset, position, 1)
    .filter(({ distanceMetres }) => distanceMetres <= NEAR_RADIUS_METRES)
    .map(({ stopIndex, distanceMetres }) => ({
      place: getStopPlace(dataset, stopIndex),
      distanceMetres,
    }));
  for (const category of Object.keys(AT_RADIUS_METRES)) {
    const row = rows.find(
      ({ rowIndex }) => PLACE_CATEGORIES[addresses.categories[rowIndex]] === category,
    );
    if (row === undefined) continue;
    candidates.push({
      place: getAddressPlace(dataset, row.rowIndex),
      distanceMetres: row.distanceMetres,
    });
  }
  return candidates.sort((a, b) => a.distanceMetres - b.distanceMetres);
}

function describePosition(
  dataset: Dataset,
  position: Position,
): Pick<Place, "name" | "locality"> | null {
  const candidates = listCandidates(dataset, position);
  const match = candidates.find(
    ({ place: { category }, distanceMetres }) =>
      category && distanceMetres <= (AT_RADIUS_METRES[category] ?? 0),
  );
  // The street graph knows the whole length of a street, and a gazetteer only one point of it.
  const isAtBuilding = match !== undefined && match.place.category !== "street";
  const streetName = isAtBuilding
    ? null
    : findNearestStreetName(dataset, position, STREET_RADIUS_METRES);
  const name = streetName ?? match?.place.name;
  if (name !== undefined)
    return { name, locality: (match ?? candidates.at(0))?.place.locality ?? null };
  if (candidates.length > 0) {
    const [{ place }] = candidates;
    return { name: `Near ${place.name}`, locality: place.locality };
  }
  const town = findRowsNear(dataset.getSection(townsSection), position, NEAR_TOWN_RADIUS_METRES).at(
    0,
  );
  return town === undefined
    ? null
    : { name: `Near ${getTownPlace(dataset, town.rowIndex).name}`, locality: null };
}

/** Returns a place at `position`, named after what is there; null when nothing is near. */
export function reverseGeocode(dataset: Dataset, { lat, lon }: Position): Place | null {
  const description = describePosition(dataset, { lat, lon });
  if (description === null) return null;
  return { ...createPositionPlace({ lat, lon }, description.name), locality: description.locality };
}
