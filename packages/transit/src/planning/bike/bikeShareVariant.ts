import {
  DEFAULT_MAX_WALK_METRES,
  getDistanceMetres,
  isLiveDataExpired,
  MINUTE_MS,
  toEpochMs,
} from "@thonder/domain";

import { type BikeStation, listBikeStations } from "../../places";
import { findStreetRoutes } from "../../streets";
import { createWalkRoute, getWalkMode } from "../buildStreetLeg";
import { type EndpointField, getPlaceWaypoint, type PlanContext } from "../planContext";
import type { SearchVariant, StopConnection, StreetRoute } from "../searchVariant";
import {
  addLegFields,
  createPause,
  findVehicleRoutes,
  getDirectDistanceMetres,
  joinRoutes,
  listConnectionsVia,
  type SiteRoute,
} from "../vehicleRoutes";
import { listWalkConnections } from "../walkVariant";
import { justifiesTransit } from "./justifiesTransit";

/** The time to release a bike from its dock, and again to return it. */
const DOCKING_SECONDS = 60;
const MIN_HIRE_METRES = 600;
const MAX_HIRE_METRES = 8000;
/** The longest straight line of a hire that connects with transit. */
const MAX_CONNECTING_HIRE_METRES = 2500;
const MAX_DOCK_TO_STOP_METRES = 400;
const MAX_DOCK_COUNT_PER_END = 3;
/** Counts say little about a hire that starts longer than this after them. */
const MAX_FORECAST_MS = 30 * MINUTE_MS;

type DockRoute = SiteRoute<BikeStation>;

/** A hire needs a bike at its "from" end and a space at its "to" end. An unknown count passes. */
function listUsableDocks({ dataset, overlay }: PlanContext, field: EndpointField): BikeStation[] {
  const countField = field === "from" ? "freeBikes" : "emptyDocks";
  return listBikeStations(dataset, overlay).filter(
    ({ bikeAvailability }) => bikeAvailability[countField] !== 0,
  );
}

function isCountConfirmed(
  { timeMs }: PlanContext,
  count: number | null,
  updatedAt: string | null,
  hireMs: number,
): boolean {
  if (count === null || updatedAt === null) return false;
  return (
    !isLiveDataExpired(updatedAt, Math.min(timeMs, hireMs)) &&
    hireMs - toEpochMs(updatedAt) <= MAX_FORECAST_MS
  );
}

function addDocks(
  context: PlanContext,
  ride: StreetRoute,
  pickUp: BikeStation,
  dropOff: BikeStation,
): StreetRoute {
  const { bikeAvailability: start } = pickUp;
  const { bikeAvailability: end } = dropOff;
  return addLegFields(ride, (departureMs) => {
    const availabilityConfirmed =
      isCountConfirmed(context, start.freeBikes, start.updatedAt, departureMs) &&
      isCountConfirmed(context, end.emptyDocks, end.updatedAt, departureMs);
    return { bikeShare: { pickUp, dropOff, availabilityConfirmed } };
  });
}

function searchDockWalks(
  context: PlanContext,
  field: EndpointField,
  maxDistanceMetres: number,
): DockRoute[] {
  const { dataset, rules } = context;
  const [waypoint] = context[field].waypoints;
  const docks = listUsableDocks(context, field).filter(
    (dock) => getDistanceMetres(waypoint, dock) <= maxDistanceMetres,
  );
  if (docks.length === 0) return [];
  return findStreetRoutes(dataset, waypoint, docks, {
    mode: getWalkMode(rules),
    maxDistanceMetres,
    direction: "access",
  })
    .flatMap((walk, index) => {
      if (walk === null) return [];
      const dock = getPlaceWaypoint(docks[index]);
      const route = createWalkRoute(dataset, rules, walk.distanceMetres, () =>
        field === "from" ? [waypoint, dock] : [dock, waypoint],
      );
      return [{ site: docks[index], route }];
    })
    .sort((first, second) => first.route.durationSeconds - second.route.durationSeconds)
    .slice(0, MAX_DOCK_COUNT_PER_END);
}

/** Returns the walks between an end of the journey and its nearest usable docks. */
function listDockWalks(context: PlanContext, field: EndpointField): DockRoute[] {
  const { maxWalkMetres } = context.rules;
  // A search up to a long walk limit covers the whole city, and the nearest docks rarely need it.
  for (let limitMetres = DEFAULT_MAX_WALK_METRES; limitMetres < maxWalkMetres; limitMetres *= 2) {
    const walks = searchDockWalks(context, field, limitMetres);
    if (walks.length === MAX_DOCK_COUNT_PER_END) return walks;
  }
  return searchDockWalks(context, field, maxWalkMetres);
}

/** Extends a walk to a dock by a hire to each of `otherDocks`. */
function listHires(
  context: PlanContext,
  field: EndpointField,
  { site: dock, route: walk }: DockRoute,
  otherDocks: readonly BikeStation[],
): DockRoute[] {
  const docking = createPause(DOCKING_SECONDS);
  return findVehicleRoutes(
    context.dataset,
    getPlaceWaypoint(dock),
    otherDocks.map(getPlaceWaypoint),
    {
      mode: "bike",
      field,
      maxDistanceMetres: MAX_HIRE_METRES,
    },
  ).flatMap((ride, index) => {
    if (ride === null || ride.distanceMetres < MIN_HIRE_METRES) return [];
    const otherDock = otherDocks[index];
    const [pickUp, dropOff] = field === "from" ? [dock, otherDock] : [otherDock, dock];
    return [
      {
        site: otherDock,
        route: joinRoutes(field, [
          walk,
          docking,
          addDocks(context, ride, pickUp, dropOff),
          docking,
        ]),
      },
    ];
  });
}

/** Returns the quickest hire for the whole way, unless walking the direct line is as quick. */
function listDirectHires(
  context: PlanContext,
  firstWalks: readonly DockRoute[],
  lastWalks: readonly DockRoute[],
): StreetRoute[] {
  const maxSeconds = getDirectDistanceMetres(context) / context.rules.walkMetresPerSecond;
  const dropOffs = lastWalks.map(({ site }) => site);
  return firstWalks
    .flatMap((walk) => listHires(context, "from", walk, dropOffs))
    .map(({ site, route }) => joinRoutes("from", [route, lastWalks[dropOffs.indexOf(site)].route]))
    .filter(({ durationSeconds }) => durationSeconds < maxSeconds)
    .sort((first, second) => first.durationSeconds - second.durationSeconds)
    .slice(0, 1);
}

function listHireConnections(
  context: PlanContext,
  field: EndpointField,
  walk: DockRoute,
): StopConnection[] {
  const otherDocks = listUsableDocks(context, field === "from" ? "to" : "from").filter(
    (dock) => getDistanceMetres(dock, walk.site) <= MAX_CONNECTING_HIRE_METRES,
  );
  const walkSeconds = new Map(
    listWalkConnections(context, field).map(({ stopIndex, durationSeconds }) => [
      stopIndex,
      durationSeconds,
    ]),
  );
  const hires = listHires(context, field, walk, otherDocks);
  return listConnectionsVia(context, field, hires, MAX_DOCK_TO_STOP_METRES).filter(
    ({ stopIndex, durationSeconds }) => durationSeconds < (walkSeconds.get(stopIndex) ?? Infinity),
  );
}

/** Hires a bike for the whole way when both ends have docks, or else between one end and transit. */
export function createBikeShareVariant(context: PlanContext): SearchVariant {
  const { rules } = context;
  const firstWalks = listDockWalks(context, "from");
  const lastWalks = listDockWalks(context, "to");
  const startsWithHire = firstWalks.length > 0;
  const endsWithHire = lastWalks.length > 0;
  if (startsWithHire === endsWithHire || rules.modes.length === 0)
    return {
      rules,
      vehicle: "bikeShare",
      access: [],
      egress: [],
      directRoutes: listDirectHires(context, firstWalks, lastWalks),
    };
  return {
    rules,
    vehicle: "bikeShare",
    access: startsWithHire
      ? listHireConnections(context, "from", firstWalks[0])
      : listWalkConnections(context, "from"),
    egress: endsWithHire
      ? listHireConnections(context, "to", lastWalks[0])
      : listWalkConnections(context, "to"),
    directRoutes: [],
    acceptsJourney: ({ rides }) => justifiesTransit(context, rides, startsWithHire ? "from" : "to"),
  };
}
