import { formatInstant, SECOND_MS, type StreetLeg } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getWalkSeconds, type TransferRules } from "../routing";
import { findStreetPath, type StreetMode, type StreetPath } from "../streets";
import type { Waypoint } from "./planContext";
import type { StreetRoute } from "./searchVariant";

/**
 * A shorter walk at an address or inside a station is not a leg. Between two street stops it is,
 * since it crosses the road.
 */
const MIN_CONNECTING_WALK_METRES = 10;

interface StreetLegInput {
  mode: StreetLeg["mode"];
  from: Waypoint;
  to: Waypoint;
  path: Omit<StreetPath, "durationSeconds">;
  departureMs: number;
  durationSeconds: number;
}

export function toKilometres(distanceMetres: number): number {
  return Math.round(distanceMetres) / 1000;
}

export function discardNegligibleWalk(distanceMetres: number): number {
  return distanceMetres < MIN_CONNECTING_WALK_METRES ? 0 : distanceMetres;
}

export function getWalkMode({ requiresStepFreeWalks }: TransferRules): StreetMode {
  return requiresStepFreeWalks ? "stepFreeWalk" : "walk";
}

export function buildStreetLeg({
  mode,
  from,
  to,
  path,
  departureMs,
  durationSeconds,
}: StreetLegInput): StreetLeg {
  return {
    mode,
    line: null,
    operator: null,
    fromName: from.name,
    toName: to.name,
    fromStopId: from.stopId,
    toStopId: to.stopId,
    depart: formatInstant(departureMs),
    arrive: formatInstant(departureMs + durationSeconds * SECOND_MS),
    expectedDepart: null,
    expectedArrive: null,
    distanceKm: toKilometres(path.distanceMetres),
    vehicleId: null,
    geometry: path.geometry,
    estimated: path.estimated,
    directions: path.directions,
  };
}

/** Returns the walk whose length a street search has measured. A walk of 0 m has no leg. */
export function createWalkRoute(
  dataset: Dataset,
  rules: TransferRules,
  distanceMetres: number,
  getWaypoints: () => [from: Waypoint, to: Waypoint],
): StreetRoute {
  const durationSeconds = getWalkSeconds(distanceMetres, rules);

  function buildLegs(departureMs: number): StreetLeg[] {
    if (distanceMetres === 0) return [];
    const [from, to] = getWaypoints();
    // A feed's transfer rule can join two stops that the streets do not.
    const streetPath = findStreetPath(dataset, from, to, getWalkMode(rules)) ?? {
      geometry: [from, to].map(({ lat, lon }): [number, number] => [lat, lon]),
      directions: [],
      estimated: true,
    };
    const path = { ...streetPath, distanceMetres };
    return [buildStreetLeg({ mode: "walk", from, to, path, departureMs, durationSeconds })];
  }

  return { durationSeconds, walkSeconds: durationSeconds, buildLegs };
}
