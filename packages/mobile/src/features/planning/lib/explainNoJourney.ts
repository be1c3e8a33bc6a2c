import {
  MAX_WALK_LIMIT_METRES,
  type NoJourneyReason,
  type PlanResult,
  TRANSIT_MODES,
} from "@thonder/domain";

import { joinDetails } from "@/lib/format";
import { omitParkAndRide } from "@/lib/getReturnSearch";
import type { PlanSearch } from "@/lib/planLink";
import { strings as sharedStrings } from "@/lib/strings";

import { noJourneyStrings as text } from "../strings";

/** Streets are longer than the straight line that `nearestStop` reports. */
const DETOUR_ALLOWANCE = 1.5;
const WALK_STEP_METRES = 500;

interface Suggestion {
  label: string;
  changes: Partial<PlanSearch>;
}

interface NoJourneyExplanation {
  title: string;
  message: string;
  suggestions: Suggestion[];
}

type FailedSearch = PlanSearch & { maxWalkMetres: number };
type Suggester = (search: FailedSearch, result: PlanResult) => Suggestion | null;

const suggestNearestStop: Suggester = (_search, { nearestStop, reasonField }) =>
  nearestStop && reasonField
    ? {
        label: text.useStop[reasonField](nearestStop.name),
        changes: { [reasonField]: nearestStop },
      }
    : null;

const suggestLongerWalk: Suggester = (
  { accessible, maxWalkMetres: limitMetres },
  { nearestStop },
) => {
  const stopDistanceMetres = nearestStop?.distanceMetres ?? 0;
  if (accessible || Math.max(limitMetres, stopDistanceMetres) >= MAX_WALK_LIMIT_METRES) return null;
  const neededMetres = Math.max(stopDistanceMetres * DETOUR_ALLOWANCE, limitMetres * 2, 1);
  const maxWalkMetres = Math.min(
    Math.ceil(neededMetres / WALK_STEP_METRES) * WALK_STEP_METRES,
    MAX_WALK_LIMIT_METRES,
  );
  return { label: text.widenWalk(maxWalkMetres), changes: { maxWalkMetres } };
};

const suggestParkAndRide: Suggester = ({ modes }, { reasonField }) =>
  reasonField === "to" || modes.includes("parkAndRide")
    ? null
    : { label: text.tryParkAndRide, changes: { modes: [...modes, "parkAndRide"] } };

const suggestAllModes: Suggester = ({ modes }) => ({
  label: text.useAllModes,
  changes: { modes: [...new Set([...TRANSIT_MODES, ...modes])] },
});

const suggestNoCar: Suggester = ({ modes }) => ({
  label: text.withoutCar,
  changes: { modes: omitParkAndRide(modes), parkedAt: undefined },
});

const suggestLeavingNow: Suggester = ({ time }) =>
  time === null ? null : { label: text.leaveNow, changes: { time: null, timeMode: "depart" } };

const suggestAllJourneys: Suggester = () => ({
  label: text.withoutAccessibility,
  changes: { accessible: false },
});

const SUGGESTERS_BY_REASON: Record<NoJourneyReason, Suggester[]> = {
  outside_network: [suggestNearestStop],
  no_stop_nearby: [suggestLongerWalk, suggestNearestStop, suggestParkAndRide],
  no_timetable: [suggestLeavingNow],
  no_service: [suggestLongerWalk, suggestParkAndRide],
  no_service_for_modes: [suggestAllModes],
  no_park_and_ride: [suggestNoCar],
  accessible_stop_not_step_free: [suggestNearestStop, suggestAllJourneys],
  accessible_walk_too_long: [suggestNearestStop, suggestAllJourneys],
  accessible_change_too_short: [suggestAllJourneys],
  accessible_no_vehicle: [suggestAllJourneys],
};

/** Puts the `reason` of an empty result in the traveller's words, with searches that may succeed. */
export function explainNoJourney(search: FailedSearch, result: PlanResult): NoJourneyExplanation {
  const { reason = "no_service", reasonField, nearestStop, modesWithoutTimetable } = result;
  const { title, message } = text.reasons[reason];
  const nearestStopNote =
    nearestStop?.distanceMetres !== undefined &&
    text.nearestStop(nearestStop.name, nearestStop.distanceMetres);
  return {
    title: reason === "no_timetable" ? sharedStrings.noTimetable(modesWithoutTimetable) : title,
    message: joinDetails(
      [message(reasonField ? search[reasonField].name : text.unnamedPlace), nearestStopNote],
      " ",
    ),
    suggestions: SUGGESTERS_BY_REASON[reason].flatMap((suggest) => suggest(search, result) ?? []),
  };
}
