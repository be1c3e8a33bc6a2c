import { SECOND_MS } from "@thonder/domain";

import { getWalkSeconds, type Journey, type Ride } from "../routing";
import { getPathLengthMetres } from "../streets";
import { getStopPosition } from "../timetable";
import type { PlanContext } from "./planContext";
import type { StopConnection, StreetRoute } from "./searchVariant";
import type { TravelRules } from "./travelRules";

/** A journey that may become an itinerary, with the figures that the selection compares. */
export interface Candidate {
  departureMs: number;
  arrivalMs: number;
  /** 0 without transit, when the journey can start at any time. */
  vehicleCount: number;
  walkSeconds: number;
  /** The straight lines from end to end, through each stop where a ride starts or ends. */
  spanMetres: number;
  rules: TravelRules;
  /** Without transit, the whole way. */
  access: StreetRoute;
  rides: Ride[];
  egress: StreetRoute | null;
}

export function createTransitCandidate(
  { dataset, from, to }: PlanContext,
  journey: Journey<StopConnection>,
  rules: TravelRules,
): Candidate {
  const { departureMs, arrivalMs, access, rides, egress } = journey;
  const walkSeconds = rides.reduce(
    (total, { transferMetres }) => total + getWalkSeconds(transferMetres, rules),
    access.walkSeconds + egress.walkSeconds,
  );
  const stopPositions = rides
    .flatMap(({ fromStopIndex, toStopIndex }) => [fromStopIndex, toStopIndex])
    .map((stopIndex) => getStopPosition(dataset, stopIndex));
  return {
    departureMs,
    arrivalMs,
    vehicleCount: journey.changeCount + 1,
    walkSeconds,
    spanMetres: getPathLengthMetres([from.place, ...stopPositions, to.place]),
    rules,
    access,
    rides,
    egress,
  };
}

export function createDirectCandidate(
  { request, timeMs, rules, from, to }: PlanContext,
  route: StreetRoute,
): Candidate {
  const durationMs = route.durationSeconds * SECOND_MS;
  const departureMs = request.timeMode === "depart" ? timeMs : timeMs - durationMs;
  return {
    departureMs,
    arrivalMs: departureMs + durationMs,
    vehicleCount: 0,
    walkSeconds: route.walkSeconds,
    spanMetres: getPathLengthMetres([from.place, to.place]),
    rules,
    access: route,
    rides: [],
    egress: null,
  };
}

export function getDurationSeconds({
  departureMs,
  arrivalMs,
}: Pick<Candidate, "departureMs" | "arrivalMs">): number {
  return (arrivalMs - departureMs) / SECOND_MS;
}
