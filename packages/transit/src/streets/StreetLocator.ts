import { getDistanceMetres, type Position } from "@thonder/domain";
import { LRUCache } from "lru-cache";

import { getOrInsertComputed } from "../collections";
import { projectOntoEdge, type StreetSnap } from "./edgeGeometry";
import type { StopSpatialIndex } from "./StopSpatialIndex";
import { DETOUR_FACTOR } from "./streetCosts";
import { STREET_MODES, type StreetMode } from "./streetMode";
import type { StopEntrances } from "./streetSections";
import { MAX_EXACT_CONNECTOR_METRES, type StreetSnapper } from "./StreetSnapper";

/** A position this close to a stop is that stop. */
const SAME_POSITION_METRES = 0.2;
const MAX_CACHED_POSITION_COUNT = 512;

/** A snap whose connector runs from a location through `entrance` to the street. */
export interface EntranceSnap extends StreetSnap {
  entrance: Position;
}

/** One end of a street leg. */
export interface StreetLocation {
  position: Position;
  /** The station or lone stop at `position`, or -1. */
  stationIndex: number;
  /** A station's entrances that the mode can use, or `position` itself; none when cut off. */
  entrances: Position[];
  snaps: EntranceSnap[];
  isCovered: boolean;
}

function createEntranceSnap(
  position: Position,
  entrance: Position,
  snap: StreetSnap,
): EntranceSnap {
  const { lat, lon, edgeIndex, offsetMetres } = snap;
  const outdoorFactor = snap.connectorMetres > MAX_EXACT_CONNECTOR_METRES ? DETOUR_FACTOR : 1;
  const connectorMetres =
    getDistanceMetres(position, entrance) * DETOUR_FACTOR + snap.connectorMetres * outdoorFactor;
  return { lat, lon, edgeIndex, offsetMetres, connectorMetres, entrance };
}

/** Turns stops and positions into street locations. */
export class StreetLocator {
  private readonly spatialIndex: StopSpatialIndex;
  private readonly entrances: StopEntrances;
  private readonly snapper: StreetSnapper | null;
  private readonly stopLocations = new Map<number, StreetLocation>();
  /** A request locates its two ends many times, and many requests the same docks and car parks. */
  private readonly positionLocations = new LRUCache<string, StreetLocation>({
    max: MAX_CACHED_POSITION_COUNT,
  });

  constructor(
    spatialIndex: StopSpatialIndex,
    entrances: StopEntrances,
    snapper: StreetSnapper | null,
  ) {
    this.spatialIndex = spatialIndex;
    this.entrances = entrances;
    this.snapper = snapper;
  }

  locatePosition({ lat, lon }: Position, mode: StreetMode): StreetLocation {
    const key = [lat, lon, mode].join();
    return getOrInsertComputed(this.positionLocations, key, () =>
      this.snapPosition({ lat, lon }, mode),
    );
  }

  locateStop(stopIndex: number, mode: StreetMode): StreetLocation {
    const key = stopIndex * STREET_MODES.length + STREET_MODES.indexOf(mode);
    return getOrInsertComputed(this.stopLocations, key, () =>
      this.readStopLocation(stopIndex, mode),
    );
  }

  private snapPosition(position: Position, mode: StreetMode): StreetLocation {
    const stopIndexes = this.spatialIndex
      .findNear(position, SAME_POSITION_METRES)
      .map(({ stopIndex }) => stopIndex);
    if (stopIndexes.length > 0) {
      const childIndex = stopIndexes.find(
        (stopIndex) => this.entrances.stationIndexes[stopIndex] !== stopIndex,
      );
      return this.locateStop(childIndex ?? stopIndexes[0], mode);
    }
    const location: StreetLocation = {
      position,
      stationIndex: -1,
      entrances: [position],
      snaps: [],
      isCovered: false,
    };
    const snaps = this.snapper?.findSnaps(position, mode) ?? [];
    if (this.snapper === null || snaps.length === 0) return location;
    if (this.snapper.isCutOff(position, snaps[0])) return { ...location, entrances: [] };
    const isCovered = this.snapper.isCovered(position, snaps[0]);
    return {
      ...location,
      snaps: snaps.map((snap) => createEntranceSnap(position, position, snap)),
      isCovered,
    };
  }

  private readStopLocation(stopIndex: number, mode: StreetMode): StreetLocation {
    const { stationIndexes, offsets, lats, lons, hasSteps, snapOffsets, snapEdgeIndexes } =
      this.entrances;
    const { stops } = this.spatialIndex;
    const position = { lat: stops.lats[stopIndex], lon: stops.lons[stopIndex] };
    const entrances: Position[] = [];
    const snaps: EntranceSnap[] = [];
    for (let index = offsets[stopIndex]; index < offsets[stopIndex + 1]; index++) {
      if (mode === "stepFreeWalk" && hasSteps[index] === 1) continue;
      const isAtStop = lats[index] === position.lat && lons[index] === position.lon;
      const entrance = isAtStop ? position : { lat: lats[index], lon: lons[index] };
      entrances.push(entrance);
      if (this.snapper === null) continue;
      const rowIndex = index * STREET_MODES.length + STREET_MODES.indexOf(mode);
      for (let offset = snapOffsets[rowIndex]; offset < snapOffsets[rowIndex + 1]; offset++) {
        const snap = projectOntoEdge(this.snapper.graph, snapEdgeIndexes[offset], entrance);
        snaps.push(createEntranceSnap(position, entrance, snap));
      }
    }
    return {
      position,
      stationIndex: stationIndexes[stopIndex],
      entrances,
      snaps,
      isCovered: snaps.length > 0,
    };
  }
}
