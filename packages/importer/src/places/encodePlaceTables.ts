import { PLACE_CATEGORIES, type PlaceCategory, type Position } from "@thonder/domain";
import {
  addressesSection,
  bikeStationsSection,
  buildSortOrder,
  carParksSection,
  type EncodedSection,
  encodeSection,
  type PlaceTableDefinition,
  type SectionInput,
  stopServiceSection,
  townsSection,
  UNKNOWN_COUNT,
} from "@thonder/transit";

import { flattenRows } from "../columns/flattenRows";
import type { Town } from "./buildTowns";
import type { MergedPlace } from "./mergePlaceRecords";
import type { ListedStop } from "./rankListedStops";
import type { StopService } from "./summarizeStopService";

type PlaceRow = Position & { id: string; name: string; locality: string | null };

function getPlaceColumns(rows: readonly PlaceRow[]): SectionInput<PlaceTableDefinition> {
  const ids = rows.map(({ id }) => id);
  return {
    lats: rows.map(({ lat }) => lat),
    lons: rows.map(({ lon }) => lon),
    ids,
    idSortOrder: buildSortOrder(ids),
    names: rows.map(({ name }) => name),
    localities: rows.map(({ locality }) => locality ?? ""),
  };
}

function getCounts(places: readonly MergedPlace[], field: "capacity" | "freeBikes"): number[] {
  return places.map(
    ({ records }) =>
      records.find((record) => record[field] !== undefined)?.[field] ?? UNKNOWN_COUNT,
  );
}

export function encodeTowns(
  towns: readonly Town[],
  mainStations: readonly ListedStop[],
): EncodedSection {
  const stopRows = flattenRows(towns.map(({ stops }) => stops.map(({ stopIndex }) => stopIndex)));
  return encodeSection(townsSection, {
    ...getPlaceColumns(
      towns.map(({ locality, parent }) => ({ ...locality, locality: parent?.name ?? null })),
    ),
    stopOffsets: stopRows.offsets,
    stopIndexes: stopRows.values,
    mainStationIndexes: mainStations.map(({ stopIndex }) => stopIndex),
  });
}

export function encodeStopService(
  services: readonly StopService[],
  rankedStops: readonly ListedStop[],
): EncodedSection {
  return encodeSection(stopServiceSection, {
    tripCounts: services.map(({ tripCount }) => tripCount),
    rankedStopIndexes: rankedStops.map(({ stopIndex }) => stopIndex),
  });
}

export function encodeCarParks(carParks: readonly MergedPlace[]): EncodedSection {
  return encodeSection(carParksSection, {
    ...getPlaceColumns(carParks),
    capacities: getCounts(carParks, "capacity"),
  });
}

export function encodeBikeStations(stations: readonly MergedPlace[]): EncodedSection {
  return encodeSection(bikeStationsSection, {
    ...getPlaceColumns(stations),
    capacities: getCounts(stations, "capacity"),
    freeBikes: getCounts(stations, "freeBikes"),
  });
}

export function encodeAddresses(addresses: readonly MergedPlace[]): EncodedSection {
  return encodeSection(addressesSection, {
    ...getPlaceColumns(addresses),
    categories: addresses.map(({ kind }) => PLACE_CATEGORIES.indexOf(kind as PlaceCategory)),
    streets: addresses.map(({ street }) => street ?? ""),
  });
}
