import { DEFAULT_WALK_SPEED_KPH } from "@thonder/domain";

import { type GraphMode, isWalkMode, type StreetMode } from "./streetMode";
import { EdgeFlag, Permission, type StreetGraph } from "./streetSections";

/** The ratio of street distance to straight-line distance that is assumed without street data. */
export const DETOUR_FACTOR = 1.3;
export const MAX_MOTOR_SPEED_KPH = 100;

const BIKE_SPEED_KPH = 15;
/** A cyclist accepts this much more distance to avoid a main road without a cycle lane. */
const HEAVY_TRAFFIC_FACTOR = 1.25;

/** An estimated drive spends its first kilometres on town streets and the rest on open roads. */
const TOWN_DRIVE_METRES = 4000;
const TOWN_SPEED_KPH = 30;
const OPEN_ROAD_SPEED_KPH = 65;

export function getTravelSeconds(distanceMetres: number, speedKph: number): number {
  return (distanceMetres * 3.6) / speedKph;
}

export function getArcSpeedKph(graph: StreetGraph, mode: GraphMode, arcIndex: number): number {
  if (isWalkMode(mode)) return DEFAULT_WALK_SPEED_KPH;
  if (mode !== "bike") return graph.edgeSpeedsKph[arcIndex >> 1];
  return graph.arcPermissions[arcIndex] & Permission.ride ? BIKE_SPEED_KPH : DEFAULT_WALK_SPEED_KPH;
}

/** Returns the search cost of one metre. It is at least 1, so distance is a lower bound on cost. */
export function getCostPerMetre(graph: StreetGraph, mode: GraphMode, arcIndex: number): number {
  if (isWalkMode(mode)) return 1;
  const speedKph = getArcSpeedKph(graph, mode, arcIndex);
  if (mode !== "bike") return MAX_MOTOR_SPEED_KPH / speedKph;
  const hasHeavyTraffic = (graph.edgeFlags[arcIndex >> 1] & EdgeFlag.heavyTraffic) !== 0;
  return (BIKE_SPEED_KPH / speedKph) * (hasHeavyTraffic ? HEAVY_TRAFFIC_FACTOR : 1);
}

/** Returns the time for a distance that is not on the graph. */
export function estimateDurationSeconds(mode: StreetMode, distanceMetres: number): number {
  if (isWalkMode(mode)) return getTravelSeconds(distanceMetres, DEFAULT_WALK_SPEED_KPH);
  if (mode === "bike") return getTravelSeconds(distanceMetres, BIKE_SPEED_KPH);
  const townMetres = Math.min(distanceMetres, TOWN_DRIVE_METRES);
  return (
    getTravelSeconds(townMetres, TOWN_SPEED_KPH) +
    getTravelSeconds(distanceMetres - townMetres, OPEN_ROAD_SPEED_KPH)
  );
}
