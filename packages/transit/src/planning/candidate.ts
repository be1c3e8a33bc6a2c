import { SECOND_MS } from "@thonder/domain";

import { getWalkSeconds, type Journey, type Ride } from "../routing";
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
  rules: TravelRules;
  /** Without transit, the whole way. */
  access: StreetRoute;
  rides: Ride[];
  egress: StreetRoute | null;
}

export function createTransitCandidate(
  journey: Journey<StopConnection>,
  rules: TravelRules,
): Candidate {
  const { departureMs, arrivalMs, access, rides, egress } = journey;
  const walkSeconds = rides.reduce(
    (total, { transferMetres }) => total + getWalkSeconds(transferMetres, rules),
    access.walkSeconds + egress.walkSeconds,
  );
  return {
    departureMs,
    arrivalMs,
    vehicleCount: journey.changeCount + 1,
    walkSeconds,
    rules,
    access,
    rides,
    egress,
  };
}

export function createDirectCandidate(
  { request, timeMs, rules }: PlanContext,
  route: StreetRoute,
): Candidate {
  const durationMs = route.durationSeconds * SECOND_MS;
  const departureMs = request.timeMode === "depart" ? timeMs : timeMs - durationMs;
  return {
    departureMs,
    arrivalMs: departureMs + durationMs,
    vehicleCount: 0,
    walkSeconds: route.walkSeconds,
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
