import {
  calculateCo2SavedGrams,
  formatInstant,
  isTransitLeg,
  type Itinerary,
  type Leg,
  MINUTE_MS,
  toEpochMs,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { Ride } from "../routing";
import {
  compactGeometry,
  getStationIndex,
  getStopStepFree,
  getTripWheelchairAccessible,
} from "../timetable";
import { createWalkRoute, discardNegligibleWalk, toKilometres } from "./buildStreetLeg";
import { buildTransitLeg } from "./buildTransitLeg";
import type { Candidate } from "./candidate";
import { listUsedStopIndexes } from "./listUsedStopIndexes";
import { getStopWaypoint, type PlanContext } from "./planContext";

/** Keeps a response of six itineraries under 30 KB after compression. */
const MAX_ITINERARY_POINT_COUNT = 400;

function sumLegs(legs: readonly Leg[], getValue: (leg: Leg) => number): number {
  return legs.reduce((total, leg) => total + getValue(leg), 0);
}

function getTransferLegMetres(
  dataset: Dataset,
  { toStopIndex }: Ride,
  { fromStopIndex, transferMetres }: Ride,
): number {
  return getStationIndex(dataset, toStopIndex) === getStationIndex(dataset, fromStopIndex)
    ? discardNegligibleWalk(transferMetres)
    : transferMetres;
}

function buildLegs(
  { dataset, overlay }: PlanContext,
  { departureMs, access, rides, egress, rules }: Candidate,
): Leg[] {
  const legs: Leg[] = access.buildLegs(departureMs);
  for (const [index, ride] of rides.entries()) {
    const nextRide = rides.at(index + 1);
    const onwardRoute =
      nextRide === undefined
        ? egress
        : createWalkRoute(dataset, rules, getTransferLegMetres(dataset, ride, nextRide), () => [
            getStopWaypoint(dataset, ride.toStopIndex),
            getStopWaypoint(dataset, nextRide.fromStopIndex),
          ]);
    legs.push(
      buildTransitLeg(dataset, overlay, ride),
      ...(onwardRoute?.buildLegs(ride.arrivalMs) ?? []),
    );
  }
  return legs;
}

/** Shares the points by square root, so that a short walk keeps its corners beside a long ride. */
function compactLegGeometry(legs: readonly Leg[]): void {
  const pointsPerWeight =
    MAX_ITINERARY_POINT_COUNT / sumLegs(legs, ({ geometry }) => Math.sqrt(geometry.length));
  for (const leg of legs)
    leg.geometry = compactGeometry(leg.geometry, Math.sqrt(leg.geometry.length) * pointsPerWeight);
}

/** Returns a 32-bit FNV-1a hash of what identifies each leg whatever the live data says. */
function createItineraryId(legs: readonly Leg[]): string {
  const key = legs
    .map((leg) =>
      isTransitLeg(leg)
        ? [leg.lineId, leg.fromStopId, leg.depart, leg.toStopId, leg.arrive]
        : [leg.mode, leg.fromName, leg.toName, leg.distanceKm],
    )
    .join();
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++)
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

function getStepFree(
  context: PlanContext,
  rides: readonly Ride[],
  legs: readonly Leg[],
): boolean | null {
  const { dataset } = context;
  const stopValues = listUsedStopIndexes(context, rides).map((stopIndex) =>
    getStopStepFree(dataset, stopIndex),
  );
  const walkValues = legs.map((leg) => {
    if (leg.mode !== "walk") return true;
    return leg.estimated ? null : !leg.directions.some(({ hasSteps }) => hasSteps);
  });
  const tripValues = rides.map(({ tripIndex }) => getTripWheelchairAccessible(dataset, tripIndex));
  const values = [...stopValues, ...walkValues, ...tripValues];
  if (values.includes(false)) return false;
  return values.includes(null) ? null : true;
}

export function buildItinerary(context: PlanContext, candidate: Candidate): Itinerary {
  const legs = buildLegs(context, candidate);
  compactLegGeometry(legs);
  const walkMs = sumLegs(legs, (leg) =>
    leg.mode === "walk" ? toEpochMs(leg.arrive) - toEpochMs(leg.depart) : 0,
  );
  return {
    id: createItineraryId(legs),
    departAt: formatInstant(candidate.departureMs),
    arriveAt: formatInstant(candidate.arrivalMs),
    legs,
    changes: Math.max(0, candidate.vehicleCount - 1),
    walkMinutes: Math.ceil(walkMs / MINUTE_MS),
    distanceKm: toKilometres(sumLegs(legs, ({ distanceKm }) => distanceKm * 1000)),
    co2SavedGrams: calculateCo2SavedGrams(legs),
    stepFree: getStepFree(context, candidate.rides, legs),
  };
}
