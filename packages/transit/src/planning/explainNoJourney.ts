import {
  DEFAULT_MAX_WALK_METRES,
  type NoJourneyReason,
  type PlanResult,
  TRANSIT_MODES,
} from "@thonder/domain";

import { createStopFilter } from "../routing";
import { createUsableStopFilter } from "./createUsableStopFilter";
import { findCandidates } from "./findCandidates";
import { findNearestUsableStop } from "./findNearestUsableStop";
import type { EndpointField, PlanContext } from "./planContext";
import type { TravelRules } from "./travelRules";
import { createWalkVariant, listWalkConnections } from "./walkVariant";

type Explanation = Pick<PlanResult, "reason" | "reasonField" | "nearestStop">;

const ENDPOINT_FIELDS: readonly EndpointField[] = ["from", "to"];
/** A place further than this from every stop is outside the network. */
const NETWORK_REACH_METRES = 25_000;

const ANY_STOP = { modes: TRANSIT_MODES, requiresStepFreeStops: false };

/** Returns the restrictions of the request, each with the change to the rules that lifts it. */
function listRestrictions({
  request,
  rules,
}: PlanContext): [NoJourneyReason, Partial<TravelRules>][] {
  const restrictions: [NoJourneyReason, Partial<TravelRules>][] = [];
  if (request.accessible) {
    const maxWalkMetres = Math.max(request.maxWalkMetres, DEFAULT_MAX_WALK_METRES);
    restrictions.push(
      ["accessible_stop_not_step_free", { requiresStepFreeStops: false }],
      ["accessible_no_vehicle", { requiresAccessibleTrips: false }],
      ["accessible_change_too_short", { minChangeSeconds: 0 }],
      ["accessible_walk_too_long", { requiresStepFreeWalks: false, maxWalkMetres }],
    );
  }
  if (rules.modes.length < TRANSIT_MODES.length)
    restrictions.push(["no_service_for_modes", { modes: TRANSIT_MODES }]);
  return restrictions;
}

/** Lifts the restrictions one after another, and returns the one that lets a journey through. */
function findBlockingRestriction(context: PlanContext): NoJourneyReason | undefined {
  let relaxed = context;
  for (const [reason, change] of listRestrictions(context)) {
    relaxed = { ...relaxed, rules: { ...relaxed.rules, ...change } };
    if (findCandidates(relaxed, createWalkVariant(relaxed), 1).length > 0) return reason;
  }
  return undefined;
}

function findEndpointWithoutStop(
  context: PlanContext,
  rules: TravelRules,
): EndpointField | undefined {
  const isUsable = createUsableStopFilter(context.dataset, rules);
  return ENDPOINT_FIELDS.find(
    (field) => !listWalkConnections(context, field).some(({ stopIndex }) => isUsable(stopIndex)),
  );
}

function findEndpointWithSteps(context: PlanContext): EndpointField | undefined {
  const acceptsStop = createStopFilter(context.dataset, context.rules);
  return ENDPOINT_FIELDS.find((field) => !context[field].stopIndexes.every(acceptsStop));
}

function explainEndpoint(
  context: PlanContext,
  reason: NoJourneyReason,
  field: EndpointField | undefined,
  rules: TravelRules,
): Explanation {
  if (field === undefined) return { reason };
  return {
    reason,
    reasonField: field,
    nearestStop: findNearestUsableStop(context.dataset, context[field].waypoints[0], rules),
  };
}

/** Returns the reason for an empty result, and the endpoint that it concerns if there is one. */
export function explainNoJourney(context: PlanContext, lacksTimetable: boolean): Explanation {
  const anyStopRules = { ...context.rules, ...ANY_STOP };
  for (const field of ENDPOINT_FIELDS) {
    const explanation = explainEndpoint(context, "outside_network", field, anyStopRules);
    if ((explanation.nearestStop?.distanceMetres ?? Infinity) > NETWORK_REACH_METRES)
      return explanation;
  }
  if (lacksTimetable) return { reason: "no_timetable" };

  const { rules, request } = context;
  const usesCar = request.modes.includes("parkAndRide");
  if (rules.modes.length === 0)
    return { reason: usesCar ? "no_park_and_ride" : "no_service_for_modes" };
  if (usesCar && request.parkedAt && findEndpointWithoutStop(context, rules) !== "from")
    return { reason: "no_park_and_ride" };

  const restriction = findBlockingRestriction(context);
  if (restriction === undefined) {
    const field = findEndpointWithoutStop(context, anyStopRules);
    return explainEndpoint(
      context,
      field === undefined ? "no_service" : "no_stop_nearby",
      field,
      rules,
    );
  }
  const field =
    findEndpointWithoutStop(context, rules) ??
    (restriction === "accessible_stop_not_step_free" ? findEndpointWithSteps(context) : undefined);
  return explainEndpoint(context, restriction, field, rules);
}
