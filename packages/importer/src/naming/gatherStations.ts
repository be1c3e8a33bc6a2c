import { getDistanceMetres, type Position } from "@thonder/domain";
import { splitWords, tokenizeName } from "@thonder/transit";

import type { NetworkStop } from "../network/network";
import { clusterByKey } from "./clusterByKey";
import { parseStationStopName, type StopNameParts } from "./stopNameParts";

const STATION_RADIUS_METRES = 250;
/** A bus station is part of the rail station of its name only when it is beside it. */
const ADJACENT_RADIUS_METRES = 150;

interface Member extends Position, StopNameParts {
  stop: NetworkStop;
}

function getCentroid(members: Member[]): Position {
  const getMean = (axis: keyof Position): number =>
    Number(
      (members.reduce((total, member) => total + member[axis], 0) / members.length).toFixed(6),
    );
  return { lat: getMean("lat"), lon: getMean("lon") };
}

function belongsToStation(
  { hubType, stemTokens }: Member,
  centroid: Position,
  station: NetworkStop,
): boolean {
  const radiusMetres = hubType === "bus" ? ADJACENT_RADIUS_METRES : STATION_RADIUS_METRES;
  if (getDistanceMetres(centroid, station) > radiusMetres) return false;
  const stationTokens = tokenizeName(station.name);
  return hubType === "interchange" || stemTokens.every((token) => stationTokens.includes(token));
}

function createStation(members: Member[], usedIds: Set<string>): NetworkStop {
  const name = members
    .map(({ baseName }) => baseName)
    .reduce((a, b) => (b.length < a.length ? b : a));
  // The id comes from the name, so that it survives the renumbering of the stands.
  const [sourceId] = members[0].stop.id.split(":");
  const baseId = `${sourceId}:${splitWords(name).join("-").slice(0, 100)}`;
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix++) id = `${baseId}-${suffix}`;
  usedIds.add(id);
  return {
    id,
    name,
    ...getCentroid(members),
    isStation: true,
    parentIndex: -1,
    platform: null,
    stepFree: null,
    locality: null,
    towards: null,
  };
}

/** Makes `stop` a child of a station. A stand takes the station's name and keeps its code. */
export function joinStation(stops: NetworkStop[], stop: NetworkStop, stationIndex: number): void {
  const standCode = parseStationStopName(stop.name)?.standCode ?? null;
  stop.parentIndex = stationIndex;
  stop.isStation = false;
  if (standCode === null) return;
  stop.platform ??= standCode;
  stop.name = stops[stationIndex].name;
}

/**
 * Gathers the stands, platforms and bus station stops that have no parent. They join the station
 * of their name beside them; otherwise a new station is appended to `stops`.
 */
export function gatherStations(stops: NetworkStop[]): void {
  const stationIndexes = [...stops.keys()].filter((stopIndex) => stops[stopIndex].isStation);
  const usedIds = new Set(stops.map(({ id }) => id));
  const parentIndexes = new Set(stops.map(({ parentIndex }) => parentIndex));
  const candidates = stops.flatMap((stop, stopIndex): Member[] => {
    if (stop.parentIndex !== -1 || parentIndexes.has(stopIndex)) return [];
    const parts = parseStationStopName(stop.name);
    if (parts === null || (stop.isStation && parts.standCode === null)) return [];
    return [{ ...parts, lat: stop.lat, lon: stop.lon, stop }];
  });
  const candidateStops = new Set(candidates.map(({ stop }) => stop));

  for (const members of clusterByKey(
    candidates,
    ({ stemTokens }) => stemTokens.join(""),
    STATION_RADIUS_METRES,
  )) {
    const [firstMember] = members;
    const centroid = getCentroid(members);
    let stationIndex = stationIndexes.find(
      (index) =>
        !candidateStops.has(stops[index]) && belongsToStation(firstMember, centroid, stops[index]),
    );
    if (stationIndex === undefined && members.length === 1) {
      if (firstMember.hubType !== null) firstMember.stop.isStation = true;
      continue;
    }
    stationIndex ??= stops.push(createStation(members, usedIds)) - 1;
    for (const { stop } of members) joinStation(stops, stop, stationIndex);
  }
}
