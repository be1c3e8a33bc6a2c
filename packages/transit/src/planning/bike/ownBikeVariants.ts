import type { StreetLeg } from "@thonder/domain";

import type { Ride } from "../../routing";
import { findStopsNear } from "../../streets";
import { stopsSection, tripPatternsSection } from "../../timetable";
import { createUsableStopFilter } from "../findNearestUsableStop";
import { type EndpointField, getStopWaypoint, type PlanContext } from "../planContext";
import type { SearchVariant, StopConnection } from "../searchVariant";
import {
  addLegFields,
  createPause,
  findVehicleRoutes,
  getStreetSpanMetres,
  getTransitSpanMetres,
  joinRoutes,
} from "../vehicleRoutes";
import { listWalkConnections } from "../walkVariant";
import { allowsBike, createBikeTripFilter } from "./bikeCarriage";

const MAX_DIRECT_METRES = 25_000;
const MAX_DIRECT_METRES_WITHOUT_TRANSIT = 60_000;
/** The shortest straight line that is cycled to a stop; a nearer one is walked to. */
const MIN_CONNECTION_METRES = 300;
const MAX_STOP_METRES = 5000;
const MAX_STATION_METRES = 10_000;
const MAX_STOP_COUNT = 40;
/** The time to lock a bike, or to take it to the platform. */
const BIKE_HANDLING_SECONDS = 2 * 60;

/** Returns the stations in cycling range, and the nearest stop of each trip pattern. */
function listStopsInCyclingRange(context: PlanContext, field: EndpointField): number[] {
  const { dataset, rules } = context;
  const { isStation, parentIndexes } = dataset.getSection(stopsSection);
  const { visitOffsets, visitPatternIndexes } = dataset.getSection(tripPatternsSection);
  const isUsable = createUsableStopFilter(dataset, rules);
  const patternIndexes = new Set<number>();
  const stopIndexes: number[] = [];
  for (const { stopIndex, distanceMetres } of findStopsNear(
    dataset,
    context[field].waypoints[0],
    MAX_STATION_METRES,
  )) {
    const isInStation = isStation[stopIndex] === 1 || parentIndexes[stopIndex] !== -1;
    if (!isUsable(stopIndex)) continue;
    if (!isInStation && (distanceMetres > MAX_STOP_METRES || stopIndexes.length >= MAX_STOP_COUNT))
      continue;
    const knownPatternCount = patternIndexes.size;
    for (let index = visitOffsets[stopIndex]; index < visitOffsets[stopIndex + 1]; index++)
      patternIndexes.add(visitPatternIndexes[index]);
    if (
      distanceMetres >= MIN_CONNECTION_METRES &&
      (isInStation || patternIndexes.size > knownPatternCount)
    )
      stopIndexes.push(stopIndex);
  }
  return stopIndexes.filter((stopIndex) => !context[field].stopIndexes.includes(stopIndex));
}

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
    maxDistanceMetres: MAX_STATION_METRES,
  }).flatMap((route, index) => {
    if (route === null) return [];
    const parts = [addLegFields(route, () => ({ ownBike })), createPause(BIKE_HANDLING_SECONDS)];
    return [{ stopIndex: stopIndexes[index], ...joinRoutes(field, parts) }];
  });
}

/** Adds the stops that are too near to cycle to, where the bike is wheeled. */
function listConnectionsWithBike(context: PlanContext, field: EndpointField): StopConnection[] {
  const connections = listBikeConnections(context, field, "onTrain");
  const walks = listWalkConnections(context, field).filter(
    (walk) => !connections.some(({ stopIndex }) => stopIndex === walk.stopIndex),
  );
  return [...connections, ...walks];
}

/** Transit is worth its wait when it covers more ground than the streets at both ends. */
export function isMostlyTransit(context: PlanContext, rides: readonly Ride[]): boolean {
  return (
    getTransitSpanMetres(context.dataset, rides) >=
    getStreetSpanMetres(context, "from", rides) + getStreetSpanMetres(context, "to", rides)
  );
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
    acceptsJourney: ({ rides }) => isMostlyTransit(context, rides),
  };
}

/** Returns the variant that takes the bike along. Only trains carry bikes. */
export function createBikeOnTrainVariant(requestContext: PlanContext): SearchVariant {
  const { dataset } = requestContext;
  const context: PlanContext = {
    ...requestContext,
    rules: { ...requestContext.rules, modes: ["rail"] },
  };
  return {
    rules: context.rules,
    vehicle: "ownBike",
    access: listConnectionsWithBike(context, "from"),
    egress: listConnectionsWithBike(context, "to"),
    directRoutes: [],
    tripFilter: createBikeTripFilter(dataset),
    // Without any cycling, the journey is one that the walk variant finds.
    acceptsJourney: ({ access, rides, egress }) =>
      [access, egress].some(({ durationSeconds, walkSeconds }) => durationSeconds > walkSeconds) &&
      isMostlyTransit(context, rides) &&
      rides.every((ride) => allowsBike(dataset, ride)),
  };
}
