import { type StopLocations, StopSpatialIndex } from "@thonder/transit";

import type { Network } from "../network/network";

export function buildStopLocations({ stops, trips }: Network): StopLocations {
  const isServed = new Uint8Array(stops.length);
  for (const { stopIndexes } of trips) for (const stopIndex of stopIndexes) isServed[stopIndex] = 1;
  return {
    lats: Float64Array.from(stops, ({ lat }) => lat),
    lons: Float64Array.from(stops, ({ lon }) => lon),
    spatialIndex: StopSpatialIndex.serialize(stops),
    isServed,
  };
}
