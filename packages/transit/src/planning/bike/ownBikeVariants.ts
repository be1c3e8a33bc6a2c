import type { StreetLeg } from "@thonder/domain";

import { type EndpointField, getStopWaypoint, type PlanContext } from "../planContext";
import type { SearchVariant, StopConnection } from "../searchVariant";
import type { TravelRules } from "../travelRules";
import { addLegFields, createPause, findVehicleRoutes, joinRoutes } from "../vehicleRoutes";
import { listWalkConnections } from "../walkVariant";
import { allowsBike, createBikeTripFilter } from "./bikeCarriage";
import { justifiesTransit } from "./justifiesTransit";
import { listStopsInCyclingRange } from "./listStopsInCyclingRange";

const MAX_DIRECT_METRES = 25_000;
const MAX_DIRECT_METRES_WITHOUT_TRANSIT = 60_000;
const MAX_CONNECTION_METRES = 10_000;
/** A rail search is cheap, and may have to step past the trains that the ban rules out. */
const MAX_TRAIN_STEP_COUNT = 12;
/** The time to lock a bike, or to take it to the platform. */
const BIKE_HANDLING_SECONDS = 2 * 60;

function listBikeConnections(
  context: PlanContext,
  field: EndpointField,
  ownBike: StreetLeg["ownBike"],
): StopConnection[] {
  const { dataset } = context;
  const stopIndexes = listStopsInCyclingRange(context, field);
  const targets = stopIndexes.map((stopIndex) => getStopWaypoint(dataset, stopIndex));
  return findVehicleRoutes(dataset, context[field].waypoints[0], targets, {
    mode: "bike",
    field,
    maxDistanceMetres: MAX_CONNECTION_METRES,
  }).flatMap((route, index) => {
    if (route === null) return [];
    const parts = [addLegFields(route, () => ({ ownBike })), createPause(BIKE_HANDLING_SECONDS)];
    return [{ stopIndex: stopIndexes[index], ...joinRoutes(field, parts) }];
  });
}

/** Adds the stops that are too near to cycle to, where the bike is wheeled. */
function listConnectionsWithBike(
  context: PlanContext,
  field: EndpointField,
  rules: TravelRules,
): StopConnection[] {
  const connections = listBikeConnections({ ...context, rules }, field, "onTrain");
  const walks = listWalkConnections(context, field).filter(
    (walk) => !connections.some(({ stopIndex }) => stopIndex === walk.stopIndex),
  );
  return [...connections, ...walks];
}

export function createWholeWayVariant({ dataset, rules, from, to }: PlanContext): SearchVariant {
  const maxDistanceMetres =
    rules.modes.length > 0 ? MAX_DIRECT_METRES : MAX_DIRECT_METRES_WITHOUT_TRANSIT;
  const routes = findVehicleRoutes(dataset, from.waypoints[0], [to.waypoints[0]], {
    mode: "bike",
    field: "from",
    maxDistanceMetres,
  });
  return {
    rules,
    vehicle: "ownBike",
    access: [],
    egress: [],
    directRoutes: routes.filter((route) => route !== null),
  };
}

/** Returns the variant that leaves the bike at the first stop. */
export function createBikeToStopVariant(context: PlanContext): SearchVariant {
  return {
    rules: context.rules,
    vehicle: "ownBike",
    access: listBikeConnections(context, "from", "parked"),
    egress: listWalkConnections(context, "to"),
    directRoutes: [],
    acceptsJourney: ({ rides }) => justifiesTransit(context, rides, "from"),
  };
}

/** Returns the variant that takes the bike along. Only trains carry bikes. */
export function createBikeOnTrainVariant(context: PlanContext): SearchVariant {
  const { dataset } = context;
  const rules: TravelRules = { ...context.rules, modes: ["rail"] };
  return {
    rules,
    vehicle: "ownBike",
    access: listConnectionsWithBike(context, "from", rules),
    egress: listConnectionsWithBike(context, "to", rules),
    directRoutes: [],
    maxStepCount: MAX_TRAIN_STEP_COUNT,
    tripFilter: createBikeTripFilter(dataset),
    // Without any cycling, the journey is one that the walk variant finds.
    acceptsJourney: ({ access, rides, egress }) =>
      [access, egress].some(({ durationSeconds, walkSeconds }) => durationSeconds > walkSeconds) &&
      justifiesTransit(context, rides, "from") &&
      rides.every((ride) => allowsBike(dataset, ride)),
  };
}
