import { type StopEntrances, StopSpatialIndex } from "@thonder/transit";

import type { Network } from "../network/network";
import { buildStopEntrances } from "./buildStopEntrances";
import { buildStopLocations } from "./buildStopLocations";
import { buildStreets, type Streets } from "./buildStreets";
import type { StreetWayTable } from "./StreetWayTable";

/** The streets, and how the stops of a network join them. */
export interface StreetMap {
  spatialIndex: StopSpatialIndex;
  entrances: StopEntrances;
  /** Null without an `osm` source. */
  streets: Streets | null;
}

export function buildStreetMap(
  network: Network,
  tables: readonly StreetWayTable[] = [],
): StreetMap {
  const streets = buildStreets(tables);
  const spatialIndex = new StopSpatialIndex(buildStopLocations(network));
  return {
    spatialIndex,
    entrances: buildStopEntrances(network, spatialIndex, streets?.snapper ?? null),
    streets,
  };
}
