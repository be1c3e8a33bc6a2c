import { toGeometry } from "@thonder/transit";

import { groupTripsByStops } from "../network/groupTripsByStops";
import { isRailService } from "../network/isRailService";
import type { Network } from "../network/network";
import type { BuildReport } from "../report";
import type { Streets } from "./buildStreets";
import { ShapeMatcher } from "./ShapeMatcher";

/** Gives each trip without a shape one that follows roads or track. Mutates `network`. */
export function addMissingShapes(
  network: Network,
  { snapper }: Streets,
  report: BuildReport,
): void {
  const { stops, routes, trips, shapes } = network;
  const feedShapeCount = shapes.length;
  const routeModes = routes.map(({ serviceType }) => (isRailService(serviceType) ? "rail" : "bus"));
  for (const mode of ["bus", "rail"] as const) {
    const matcher = new ShapeMatcher(snapper, stops, mode);
    const modeTrips = trips.filter(
      ({ shapeIndex, routeIndex }) => shapeIndex === -1 && routeModes[routeIndex] === mode,
    );
    for (const group of groupTripsByStops(modeTrips)) {
      const points = matcher.matchStops(group[0].stopIndexes);
      if (points === null) continue;
      for (const trip of group) trip.shapeIndex = shapes.length;
      shapes.push(toGeometry(points));
    }
  }
  report.addCount("derived shapes", shapes.length - feedShapeCount);
}
