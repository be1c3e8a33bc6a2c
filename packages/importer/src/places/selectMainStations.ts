import { getDistanceMetres } from "@thonder/domain";

import type { Town } from "./buildTowns";
import type { ListedStop } from "./rankListedStops";

const MAIN_STATION_COUNT = 8;
/** Stations are kept this far apart; a small network falls back to the shorter spacings. */
const SPACINGS_METRES = [15_000, 3000, 0];

/** Returns one station of each town, rail if it has one, in order of the town's size and service. */
function rankTownStations(towns: readonly Town[]): ListedStop[] {
  return towns
    .flatMap(({ locality, stops }) => {
      const stations = stops.filter(({ stop }) => stop.isStation);
      const station = stations.find(({ service }) => service.hasRail) ?? stations.at(0);
      const tripCount = stations.reduce((total, { service }) => total + service.tripCount, 0);
      return station === undefined
        ? []
        : [{ station, weight: locality.radiusMetres * Math.sqrt(tripCount) }];
    })
    .sort((a, b) => b.weight - a.weight)
    .map(({ station }) => station);
}

/** Returns a spread of stations that gives a stranger to the region somewhere to start. */
export function selectMainStations(
  rankedStops: readonly ListedStop[],
  towns: readonly Town[],
): ListedStop[] {
  const stations = rankedStops.filter(({ stop }) => stop.isStation);
  const selection: ListedStop[] = [];
  for (const candidates of [[...rankTownStations(towns), ...stations], rankedStops]) {
    for (const spacingMetres of SPACINGS_METRES) {
      for (const candidate of candidates) {
        if (selection.length === MAIN_STATION_COUNT) return selection;
        if (selection.every(({ stop }) => getDistanceMetres(stop, candidate.stop) > spacingMetres))
          selection.push(candidate);
      }
    }
  }
  return selection;
}
