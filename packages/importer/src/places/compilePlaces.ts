import { getDistanceMetres } from "@thonder/domain";
import { type EncodedSection, EntryType } from "@thonder/transit";

import type { Network } from "../network/network";
import type { PlaceRecord } from "../network/placeRecord";
import type { BuildReport } from "../report";
import { buildTowns } from "./buildTowns";
import {
  encodeAddresses,
  encodeBikeStations,
  encodeCarParks,
  encodeStopService,
  encodeTowns,
} from "./encodePlaceTables";
import { mergePlaceRecords } from "./mergePlaceRecords";
import { type ListedStop, rankListedStops } from "./rankListedStops";
import { reconcilePlaces } from "./reconcilePlaces";
import type { Gazetteer } from "./refineNetwork";
import { encodeSearchIndex } from "./search/encodeSearchIndex";
import { listPlaceEntries, listStopEntries, listTownEntries } from "./search/listSearchEntries";
import { selectMainStations } from "./selectMainStations";
import { summarizeStopService } from "./summarizeStopService";

const STATION_TYPE_PATTERN = /^(?:halt|(?:bus|train|railway)?_?station)$/;
const SAME_STATION_RADIUS_METRES = 400;

function listStationCarParks({ stops }: Network, { factsByStop }: Gazetteer): PlaceRecord[] {
  return [...factsByStop].flatMap(
    ([stationIndex, { hasCarPark, carParkSpaces: capacity }]): PlaceRecord[] => {
      if (!(hasCarPark ?? Boolean(capacity))) return [];
      const { id, name, lat, lon, isStation } = stops[stationIndex];
      const siteName = isStation && !/station|centre/i.test(name) ? `${name} Station` : name;
      return [
        {
          id: `${id}:car-park`,
          kind: "parkAndRide",
          name: `${siteName} Car Park`,
          lat,
          lon,
          capacity,
        },
      ];
    },
  );
}

/** Drops the points of interest that are stations of the timetable under another id. */
function removeStationDuplicates(
  records: readonly PlaceRecord[],
  rankedStops: readonly ListedStop[],
): PlaceRecord[] {
  const stations = rankedStops.filter(({ stop }) => stop.isStation);
  return records.filter(
    (record) =>
      record.kind !== "poi" ||
      !STATION_TYPE_PATTERN.test(record.type ?? "") ||
      stations.every(({ stop }) => getDistanceMetres(stop, record) > SAME_STATION_RADIUS_METRES),
  );
}

/** Returns the sections that place search, nearby stops and geocoding read. */
export function compilePlaces(
  network: Network,
  gazetteer: Gazetteer,
  report: BuildReport,
): EncodedSection[] {
  const { localityIndex } = gazetteer;
  const services = summarizeStopService(network, gazetteer.tripGroups);
  const rankedStops = rankListedStops(network.stops, services, gazetteer);
  const towns = buildTowns(localityIndex, rankedStops);
  const records = listStationCarParks(network, gazetteer).concat(
    removeStationDuplicates(gazetteer.records, rankedStops),
  );
  const places = reconcilePlaces(mergePlaceRecords(records, localityIndex), network.stops);
  const carParks = places.filter(({ kind }) => kind === "parkAndRide");
  const bikeStations = places.filter(({ kind }) => kind === "bikeStation");
  const addresses = places.filter(({ kind }) => kind !== "parkAndRide" && kind !== "bikeStation");
  report.addCount("towns", towns.length);
  report.addCount("addresses", addresses.length);
  report.addCount("car parks", carParks.length);
  report.addCount("bike stations", bikeStations.length);
  return [
    encodeStopService(services, rankedStops),
    encodeTowns(towns, selectMainStations(rankedStops, towns)),
    encodeCarParks(carParks),
    encodeBikeStations(bikeStations),
    encodeAddresses(addresses),
    encodeSearchIndex(
      listTownEntries(towns).concat(
        listStopEntries(network.stops, rankedStops, gazetteer.factsByStop),
        listPlaceEntries(EntryType.carPark, carParks),
        listPlaceEntries(EntryType.bikeStation, bikeStations),
        listPlaceEntries(EntryType.address, addresses),
      ),
    ),
  ];
}
