import type { FareStation } from "@thonder/domain";

function normaliseName(name: string): string {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Returns the stations whose name contains `query`, those that start with it first. */
export function filterStations(stations: readonly FareStation[], query: string): FareStation[] {
  const key = normaliseName(query);
  return stations
    .map((station) => ({ station, matchIndex: normaliseName(station.name).indexOf(key) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((a, b) => Math.sign(a.matchIndex) - Math.sign(b.matchIndex))
    .map(({ station }) => station);
}
