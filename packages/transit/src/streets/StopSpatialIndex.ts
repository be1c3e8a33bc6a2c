import { getCoordinateDistanceMetres, type Position } from "@thonder/domain";
import KDBush from "kdbush";

import { getBoundsAround } from "./getBoundsAround";
import type { StopLocations } from "./streetSections";

export interface StopDistance {
  stopIndex: number;
  distanceMetres: number;
}

export function compareStopDistances(first: StopDistance, second: StopDistance): number {
  return first.distanceMetres - second.distanceMetres || first.stopIndex - second.stopIndex;
}

export class StopSpatialIndex {
  readonly stops: StopLocations;
  private readonly tree: KDBush;

  constructor(stops: StopLocations) {
    this.stops = stops;
    this.tree = KDBush.from(stops.spatialIndex.slice().buffer);
  }

  /** Returns the `spatialIndex` column for `positions`. */
  static serialize(positions: readonly Position[]): Uint8Array {
    const tree = new KDBush(positions.length);
    for (const { lat, lon } of positions) tree.add(lon, lat);
    return new Uint8Array(tree.finish().data);
  }

  /** Returns the stops within a straight-line radius, in no particular order. */
  findNear({ lat, lon }: Position, radiusMetres: number): StopDistance[] {
    const { lats, lons } = this.stops;
    const candidates = this.tree.range(...getBoundsAround({ lat, lon }, radiusMetres));
    const results: StopDistance[] = [];
    for (const stopIndex of candidates) {
      const distanceMetres = getCoordinateDistanceMetres(
        lat,
        lon,
        lats[stopIndex],
        lons[stopIndex],
      );
      if (distanceMetres <= radiusMetres) results.push({ stopIndex, distanceMetres });
    }
    return results;
  }
}
