import { type Place, SECOND_MS, type StreetLeg } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { Ride } from "../routing";
import { describeStreetRoute, findStreetRoutes, getOverlandDistanceMetres } from "../streets";
import { getStopPosition } from "../timetable";
import { buildStreetLeg } from "./buildStreetLeg";
import { findStopsNearSite } from "./findStopsNearSite";
import {
  type EndpointField,
  getPlaceWaypoint,
  type PlanContext,
  type Waypoint,
} from "./planContext";
import type { StopConnection, StreetRoute } from "./searchVariant";
import { searchWalkConnections } from "./walkVariant";

// The two ends of a journey mirror each other. Functions that take a `field` describe a way from
// that end inwards, and for "to" it is travelled in reverse.

/** A way from one end of the journey as far as a car park or a bike dock. */
export interface SiteRoute<Site extends Place = Place> {
  site: Site;
  route: StreetRoute;
}

/** One leg by car or by bike. */
export interface VehicleRoute extends StreetRoute {
  distanceMetres: number;
}

interface VehicleRouteOptions {
  mode: "bike" | "car";
  field: EndpointField;
  maxDistanceMetres: number;
}

/** Returns the route between `origin` and each target, or null beyond the distance limit. */
export function findVehicleRoutes(
  dataset: Dataset,
  origin: Waypoint,
  targets: readonly Waypoint[],
  { mode, field, maxDistanceMetres }: VehicleRouteOptions,
): (VehicleRoute | null)[] {
  const direction = field === "from" ? "access" : "egress";
  return findStreetRoutes(dataset, origin, targets, { mode, maxDistanceMetres, direction }).map(
    (route, index) => {
      if (route === null) return null;
      const { distanceMetres, durationSeconds } = route;
      const [from, to] = field === "from" ? [origin, targets[index]] : [targets[index], origin];
      return {
        distanceMetres,
        durationSeconds,
        walkSeconds: 0,
        buildLegs: (departureMs) => [
          buildStreetLeg({
            mode,
            from,
            to,
            path: describeStreetRoute(dataset, route),
            departureMs,
            durationSeconds,
          }),
        ],
      };
    },
  );
}

/** Returns time without a leg, such as for parking. */
export function createPause(durationSeconds: number): StreetRoute {
  return { durationSeconds, walkSeconds: 0, buildLegs: () => [] };
}

export function addLegFields(
  route: StreetRoute,
  getFields: (departureMs: number) => Partial<StreetLeg>,
): StreetRoute {
  return {
    ...route,
    buildLegs: (departureMs) =>
      route.buildLegs(departureMs).map((leg) => ({ ...leg, ...getFields(departureMs) })),
  };
}

export function joinRoutes(field: EndpointField, routes: readonly StreetRoute[]): StreetRoute {
  function buildLegs(departureMs: number): StreetLeg[] {
    let timeMs = departureMs;
    return (field === "from" ? routes : routes.toReversed()).flatMap((route) => {
      const legs = route.buildLegs(timeMs);
      timeMs += route.durationSeconds * SECOND_MS;
      return legs;
    });
  }

  return {
    durationSeconds: routes.reduce((total, route) => total + route.durationSeconds, 0),
    walkSeconds: routes.reduce((total, route) => total + route.walkSeconds, 0),
    buildLegs,
  };
}

/** Returns, for each boarding point near a site, the quickest of `routes` with its walk there. */
export function listConnectionsVia(
  context: PlanContext,
  field: EndpointField,
  routes: readonly SiteRoute[],
  maxWalkMetres: number,
): StopConnection[] {
  const rules = {
    ...context.rules,
    maxWalkMetres: Math.min(maxWalkMetres, context.rules.maxWalkMetres),
  };
  const connections = new Map<number, StopConnection>();
  for (const { site, route } of routes) {
    const endpoint = { place: site, stopIndexes: [], waypoints: [getPlaceWaypoint(site)] };
    const siteContext = { ...context, rules, [field]: endpoint };
    for (const walk of searchWalkConnections(siteContext, field, findStopsNearSite)) {
      const { stopIndex, durationSeconds } = walk;
      const knownSeconds = connections.get(stopIndex)?.durationSeconds ?? Infinity;
      if (route.durationSeconds + durationSeconds < knownSeconds)
        connections.set(stopIndex, { stopIndex, ...joinRoutes(field, [route, walk]) });
    }
  }
  return [...connections.values()];
}

export function getDirectDistanceMetres({ from, to }: PlanContext): number {
  return getOverlandDistanceMetres(from.waypoints[0], to.waypoints[0]);
}

/** Returns the overland distance from the first boarding to the last alighting. */
export function getTransitSpanMetres(dataset: Dataset, rides: readonly Ride[]): number {
  return getOverlandDistanceMetres(
    getStopPosition(dataset, rides[0].fromStopIndex),
    getStopPosition(dataset, rides[rides.length - 1].toStopIndex),
  );
}

/** Returns the overland distance between one end of a journey and its transit part. */
export function getStreetSpanMetres(
  context: PlanContext,
  field: EndpointField,
  rides: readonly Ride[],
): number {
  const stopIndex = field === "from" ? rides[0].fromStopIndex : rides[rides.length - 1].toStopIndex;
  return getOverlandDistanceMetres(
    context[field].waypoints[0],
    getStopPosition(context.dataset, stopIndex),
  );
}
