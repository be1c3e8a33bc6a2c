import { getIdInSource } from "@thonder/transit";

import { isRailService } from "../network/isRailService";
import type { Network } from "../network/network";
import { getRootStop, getRootStopIndex } from "../network/stopHierarchy";
import { type CellParser, InvalidCell, normalizeLabel } from "../table";

const GENERIC_SUFFIX_PATTERN = /( town)?( (rail|railway|train))?( station)?$/i;

function listRailStopIndexes({ routes, trips }: Network): Set<number> {
  const stopIndexes = new Set<number>();
  for (const trip of trips) {
    if (!isRailService(routes[trip.routeIndex].serviceType)) continue;
    for (const stopIndex of trip.stopIndexes) stopIndexes.add(stopIndex);
  }
  return stopIndexes;
}

function addStation(index: Map<string, Set<number>>, key: string, stationIndex: number): void {
  index.set(key, (index.get(key) ?? new Set<number>()).add(stationIndex));
}

/**
 * Returns a parser from a rail station's id or name to its stop index. It tries the id, with or
 * without its source prefix, then the name, then the name without a leading town or a generic
 * suffix, so that "Botanic" finds "Belfast Botanic Rail Station".
 */
export function createStationParser(network: Network): CellParser<number> {
  const { stops } = network;
  const railStopIndexes = [...listRailStopIndexes(network)];
  const towns = new Set(
    railStopIndexes.map((stopIndex) => getRootStop(stops, stopIndex).locality?.toLowerCase()),
  );

  function getShortName(name: string): string {
    const words = name.replace(GENERIC_SUFFIX_PATTERN, "").toLowerCase().split(" ");
    return normalizeLabel(words.slice(words.length > 1 && towns.has(words[0]) ? 1 : 0).join(""));
  }

  const [byId, byName, byShortName] = [0, 1, 2].map(() => new Map<string, Set<number>>());
  for (const stopIndex of railStopIndexes) {
    const stationIndex = getRootStopIndex(stops, stopIndex);
    for (const { id } of [stops[stopIndex], stops[stationIndex]]) {
      addStation(byId, id, stationIndex);
      addStation(byId, getIdInSource(id), stationIndex);
    }
    addStation(byName, normalizeLabel(stops[stationIndex].name), stationIndex);
    addStation(byShortName, getShortName(stops[stationIndex].name), stationIndex);
  }

  return (text) => {
    const matches = [
      ...(byId.get(text) ??
        byName.get(normalizeLabel(text)) ??
        byShortName.get(getShortName(text)) ??
        []),
    ];
    if (matches.length === 1) return matches[0];
    return new InvalidCell(
      matches.length === 0
        ? "is not the id or name of a station that a train in the timetable calls at"
        : `names several stations; use one of these ids: ${matches.map((index) => stops[index].id).join(", ")}`,
    );
  };
}
