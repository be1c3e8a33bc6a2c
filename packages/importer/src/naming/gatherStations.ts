import { getDistanceMetres, type Position } from "@thonder/domain";
import { getSourceId, splitWords, tokenizeName } from "@thonder/transit";

import { getCentroid } from "../geometry/pointSets";
import type { NetworkStop } from "../network/network";
import { clusterByKey } from "./clusterByKey";
import { parseStationStopName, removeStationSuffix, type StopNameParts } from "./stopNameParts";

const STATION_RADIUS_METRES = 250;
/** A bus station is part of the rail station of its name only when it is beside it. */
const ADJACENT_RADIUS_METRES = 150;

interface Member extends Position, StopNameParts {
  stop: NetworkStop;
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

function createStation(name: string, members: NetworkStop[], usedIds: Set<string>): NetworkStop {
  // The id comes from the name, so that it survives the renumbering of the stands.
  const baseId = `${getSourceId(members[0].id)}:${splitWords(name).join("-").slice(0, 100)}`;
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

function listUngroupedStops(stops: NetworkStop[]): NetworkStop[] {
  const parentIndexes = new Set(stops.map(({ parentIndex }) => parentIndex));
  return stops.filter(
    ({ parentIndex }, stopIndex) => parentIndex === -1 && !parentIndexes.has(stopIndex),
  );
}

/** Some feeds list a rail station once per platform, under one name and with no parent. */
function gatherSameNamePlatforms(stops: NetworkStop[], usedIds: Set<string>): void {
  const stations = listUngroupedStops(stops).filter(({ isStation }) => isStation);
  const getKey = ({ id, name }: NetworkStop): string => `${getSourceId(id)}:${name}`;
  for (const platforms of clusterByKey(stations, getKey, ADJACENT_RADIUS_METRES)) {
    if (platforms.length === 1) continue;
    const stationIndex = stops.push(createStation(platforms[0].name, platforms, usedIds)) - 1;
    for (const platform of platforms) joinStation(stops, platform, stationIndex);
  }
}

/** Returns the name of the rail platforms, or else the shortest: "X Bus Station", not its lay-by. */
function selectStationName(members: Member[]): string {
  const railMember = members.find(({ stop }) => stop.isStation);
  if (railMember === undefined)
    return members.map(({ baseName }) => baseName).reduce((a, b) => (b.length < a.length ? b : a));
  const hasBusStop = members.some(({ stop }) => !stop.isStation);
  return hasBusStop ? removeStationSuffix(railMember.baseName) : railMember.baseName;
}

function gatherStands(stops: NetworkStop[], usedIds: Set<string>): void {
  const candidates = new Map<NetworkStop, Member>();
  for (const stop of listUngroupedStops(stops)) {
    const parts = parseStationStopName(stop.name);
    if (parts === null || (stop.isStation && parts.standCode === null)) continue;
    candidates.set(stop, { ...parts, lat: stop.lat, lon: stop.lon, stop });
  }
  const stationIndexes = [...stops.keys()].filter(
    (stopIndex) => stops[stopIndex].isStation && !candidates.has(stops[stopIndex]),
  );
  for (const members of clusterByKey(
    candidates.values(),
    ({ stemTokens }) => stemTokens.join(""),
    STATION_RADIUS_METRES,
  )) {
    const [firstMember] = members;
    const centroid = getCentroid(members);
    let stationIndex = stationIndexes.find((index) =>
      belongsToStation(firstMember, centroid, stops[index]),
    );
    if (stationIndex === undefined && members.length === 1) {
      const { stop, hubType, baseName, standCode } = firstMember;
      if (stop.isStation || hubType !== null)
        Object.assign(stop, {
          isStation: true,
          name: baseName,
          platform: stop.platform ?? standCode,
        });
      continue;
    }
    const memberStops = members.map(({ stop }) => stop);
    stationIndex ??=
      stops.push(createStation(selectStationName(members), memberStops, usedIds)) - 1;
    for (const stop of memberStops) joinStation(stops, stop, stationIndex);
  }
}

/**
 * Gathers the stands, platforms and bus station stops that have no parent. They join the station
 * of their name beside them; otherwise a new station is appended to `stops`.
 */
export function gatherStations(stops: NetworkStop[]): void {
  const usedIds = new Set(stops.map(({ id }) => id));
  gatherSameNamePlatforms(stops, usedIds);
  gatherStands(stops, usedIds);
}
