import {
  getCoordinateDistanceMetres,
  METRES_PER_LATITUDE_DEGREE,
  type Place,
  type PlaceCategory,
  type Position,
} from "@thonder/domain";

import type { Section } from "../dataset";
import { type PlaceTableDefinition, UNKNOWN_COUNT } from "./placeSections";
import { getNameKey } from "./search/tokenize";

type PlaceTable = Section<PlaceTableDefinition>;

/** The fields that identify a saved place. */
export type PlaceReference = Pick<Place, "id" | "name" | "lat" | "lon">;

export interface RowDistance {
  rowIndex: number;
  distanceMetres: number;
}

export function decodeCount(count: number): number | null {
  return count === UNKNOWN_COUNT ? null : count;
}

export function getRowPlace(
  table: PlaceTable,
  rowIndex: number,
  category: PlaceCategory | null,
): Place {
  return {
    id: table.ids.get(rowIndex),
    kind: "address",
    name: table.names.get(rowIndex),
    lat: table.lats[rowIndex],
    lon: table.lons[rowIndex],
    operatorCodes: [],
    stepFree: null,
    locality: table.localities.get(rowIndex) || null,
    category,
  };
}

/** Returns the rows within a radius, nearest first. Callers are rare, so a scan replaces an index. */
export function findRowsNear(
  { lats, lons }: PlaceTable,
  { lat, lon }: Position,
  radiusMetres: number,
): RowDistance[] {
  const radiusDegrees = radiusMetres / METRES_PER_LATITUDE_DEGREE;
  const rows: RowDistance[] = [];
  for (let rowIndex = 0; rowIndex < lats.length; rowIndex++) {
    if (Math.abs(lats[rowIndex] - lat) > radiusDegrees) continue;
    const distanceMetres = getCoordinateDistanceMetres(lat, lon, lats[rowIndex], lons[rowIndex]);
    if (distanceMetres <= radiusMetres) rows.push({ rowIndex, distanceMetres });
  }
  return rows.sort((a, b) => a.distanceMetres - b.distanceMetres);
}

/** Returns the row with the id of `place`, else the nearest with its name within a radius, or -1. */
export function findRowIndex(
  table: PlaceTable,
  place: PlaceReference,
  radiusMetres: number,
): number {
  const idRowIndex = table.ids.findIndex(place.id, table.idSortOrder);
  if (idRowIndex !== -1) return idRowIndex;
  const nameKey = getNameKey(place.name);
  const row = findRowsNear(table, place, radiusMetres).find(
    ({ rowIndex }) => getNameKey(table.names.get(rowIndex)) === nameKey,
  );
  return row?.rowIndex ?? -1;
}
