import { getDistanceMetres } from "@thonder/domain";

import { findReachableStops, findStreetPath, type StopDistance } from "../streets";
import { createWalkRoute, discardNegligibleWalk, getWalkMode } from "./buildStreetLeg";
import {
  type EndpointField,
  getStopWaypoint,
  type PlanContext,
  type Waypoint,
} from "./planContext";
import type { SearchVariant, StopConnection, StreetRoute } from "./searchVariant";

/** Several variants of one request start or end with the same walks. */
const walksByContext = new WeakMap<PlanContext, Partial<Record<EndpointField, StopConnection[]>>>();

type StopFinder = (...parameters: Parameters<typeof findReachableStops>) => readonly StopDistance[];

export function searchWalkConnections(
  context: PlanContext,
  field: EndpointField,
  findStops: StopFinder,
): StopConnection[] {
  const { dataset, rules } = context;
  const { stopIndexes, waypoints } = context[field];
  const walks = new Map<number, { waypoint: Waypoint; distanceMetres: number }>(
    stopIndexes.map((stopIndex) => [stopIndex, { waypoint: waypoints[0], distanceMetres: 0 }]),
  );
  for (const waypoint of waypoints) {
    const reachableStops = findStops(dataset, waypoint, {
      mode: getWalkMode(rules),
      maxDistanceMetres: rules.maxWalkMetres,
      direction: field === "from" ? "access" : "egress",
    });
    for (const { stopIndex, distanceMetres } of reachableStops) {
      if (distanceMetres < (walks.get(stopIndex)?.distanceMetres ?? Infinity))
        walks.set(stopIndex, { waypoint, distanceMetres });
    }
  }
  return Array.from(walks, ([stopIndex, { waypoint, distanceMetres }]) => {
    const { durationSeconds, walkSeconds, buildLegs } = createWalkRoute(
      dataset,
      rules,
      waypoint.stopId === null ? discardNegligibleWalk(distanceMetres) : distanceMetres,
      () => {
        const stop = getStopWaypoint(dataset, stopIndex);
        return field === "from" ? [waypoint, stop] : [stop, waypoint];
      },
    );
    return { stopIndex, durationSeconds, walkSeconds, buildLegs };
  });
}

/** Returns the shortest walk between an endpoint and each boarding point within the walk limit. */
export function listWalkConnections(context: PlanContext, field: EndpointField): StopConnection[] {
  const walks = walksByContext.get(context) ?? {};
  walksByContext.set(context, walks);
  return (walks[field] ??= searchWalkConnections(context, field, findReachableStops));
}

function listDirectWalks({ dataset, rules, from, to }: PlanContext): StreetRoute[] {
  const [waypoints] = from.waypoints
    .flatMap((start) => to.waypoints.map((end): [Waypoint, Waypoint] => [start, end]))
    .sort((first, second) => getDistanceMetres(...first) - getDistanceMetres(...second));
  if (getDistanceMetres(...waypoints) > rules.maxWalkMetres) return [];
  const path = findStreetPath(dataset, ...waypoints, getWalkMode(rules), rules.maxWalkMetres);
  if (path === null) return [];
  // An itinerary needs a leg even when two places share a position.
  return [createWalkRoute(dataset, rules, Math.max(path.distanceMetres, 1), () => waypoints)];
}

/** Returns the variant that walks to and from transit, or the whole way. */
export function createWalkVariant(context: PlanContext): SearchVariant {
  return {
    rules: context.rules,
    access: listWalkConnections(context, "from"),
    egress: listWalkConnections(context, "to"),
    directRoutes: listDirectWalks(context),
  };
}
