import type { EncodedSection } from "@thonder/transit";

import type { Footpath, Network } from "../network/network";
import { compileFootpaths } from "./compileFootpaths";
import { buildLines, compileLines } from "./compileLines";
import { compileSegments } from "./compileSegments";
import { compileServices } from "./compileServices";
import { compileStops } from "./compileStops";
import { buildTripPatterns, compileTripPatterns } from "./compileTripPatterns";
import { compileInSeatTransfers, compileTripDetails, compileTrips } from "./compileTrips";

/** Returns the timetable sections. Stops and services keep their indexes; trips are reordered. */
export function compileTimetable(
  network: Network,
  footpaths: readonly Footpath[],
): EncodedSection[] {
  const lineTable = buildLines(network);
  const patterns = buildTripPatterns(network.trips, lineTable.routeLineIndexes);
  return [
    compileStops(network.stops, patterns, lineTable.lines),
    compileLines(network.routes, lineTable),
    compileTripPatterns(patterns, network.stops.length),
    compileTrips(patterns),
    compileTripDetails(patterns),
    ...compileInSeatTransfers(patterns),
    compileServices(network),
    compileSegments(network, patterns),
    ...compileFootpaths(footpaths, network.stops.length),
  ];
}
