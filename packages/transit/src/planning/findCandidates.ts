import { MAX_ITINERARY_COUNT } from "@thonder/domain";

import { createStopFilter, type Journey, JourneySearch } from "../routing";
import { DAY_SECONDS } from "../timetable";
import {
  type Candidate,
  createDirectCandidate,
  createTransitCandidate,
  getDurationSeconds,
} from "./candidate";
import { listUsedStopIndexes } from "./listUsedStopIndexes";
import type { PlanContext } from "./planContext";
import { type SearchVariant, type StopConnection, usesTransit } from "./searchVariant";
import {
  getFarSideSeconds,
  getNearSideSeconds,
  hasLongWait,
  selectCandidates,
} from "./selectCandidates";
import { createTripFilter, MAX_CHANGE_COUNT } from "./travelRules";

const LOOK_AHEAD_SECONDS = 7 * DAY_SECONDS;
/** The search window for transit when the variant also has a direct route. */
const DIRECT_ROUTE_WINDOW_SECONDS = 60 * 60;
/** For a morning arrival, a list reaches back to the previous evening but not the previous morning. */
const LIST_SPAN_SECONDS = { depart: DAY_SECONDS, arrive: 16 * 3600 };
const MAX_JOURNEY_SECONDS = DAY_SECONDS;
const MAX_TIME_LOSS_SECONDS = 90 * 60;
/** Bounds the work when nearly every optimal journey is one that the selection rejects. */
const MAX_STEP_COUNT = 24;

function createSearch(
  { dataset, overlay, request, timeMs }: PlanContext,
  { access, egress, rules, tripFilter }: SearchVariant,
  windowSeconds: number,
): JourneySearch<StopConnection> {
  return new JourneySearch(dataset, overlay, {
    access,
    egress,
    timeMs,
    timeMode: request.timeMode,
    windowSeconds,
    horizonSeconds: windowSeconds + MAX_JOURNEY_SECONDS,
    maxChangeCount: MAX_CHANGE_COUNT,
    transferRules: rules,
    tripFilter: createTripFilter(dataset, rules, tripFilter),
    maxTimeLossSeconds: MAX_TIME_LOSS_SECONDS,
  });
}

function isAcceptable(
  context: PlanContext,
  variant: SearchVariant,
  journey: Journey<StopConnection>,
): boolean {
  const acceptsStop = createStopFilter(context.dataset, variant.rules);
  return (
    getDurationSeconds(journey) <= MAX_JOURNEY_SECONDS &&
    // The search knows only the platforms of the timetable.
    listUsedStopIndexes(context, journey.rides).every(acceptsStop) &&
    variant.acceptsJourney?.(journey) !== false
  );
}

/** Returns how far from the requested time a list may reach, given its primary candidate. */
function getListEndSeconds(
  [primary]: readonly Candidate[],
  { request, timeMs }: PlanContext,
): number {
  if (primary === undefined) return Infinity;
  const primarySeconds = hasLongWait(primary)
    ? getFarSideSeconds(primary, timeMs)
    : getNearSideSeconds(primary, timeMs);
  return primarySeconds + LIST_SPAN_SECONDS[request.timeMode];
}

function searchWindow(
  context: PlanContext,
  variant: SearchVariant,
  windowSeconds: number,
  count: number,
): Candidate[] {
  const { timeMs } = context;
  const candidates = variant.directRoutes.map((route) => createDirectCandidate(context, route));
  let selection = selectCandidates(candidates, timeMs);
  if (!usesTransit(variant)) return selection;

  const search = createSearch(context, variant, windowSeconds);
  const { maxStepCount = MAX_STEP_COUNT } = variant;
  for (let stepCount = 0; stepCount < maxStepCount && !search.isFinished; stepCount++) {
    for (const journey of search.findNextJourneys()) {
      if (isAcceptable(context, variant, journey))
        candidates.push(createTransitCandidate(context, journey, variant.rules));
    }
    selection = selectCandidates(candidates, timeMs);
    const settled = selection.filter(
      (candidate) => getNearSideSeconds(candidate, timeMs) < search.coveredSeconds,
    );
    if (settled.length >= count || search.coveredSeconds >= getListEndSeconds(selection, context))
      break;
  }
  const endSeconds = getListEndSeconds(selection, context);
  return selection.filter((candidate) => getNearSideSeconds(candidate, timeMs) < endSeconds);
}

/**
 * Returns the variant's selection. The search ends once it has `count` journeys or has covered 24
 * hours, and with none by then goes on for up to `maxWindowSeconds`, by default 7 days.
 */
export function findCandidates(
  context: PlanContext,
  variant: SearchVariant,
  count = MAX_ITINERARY_COUNT,
  maxWindowSeconds = LOOK_AHEAD_SECONDS,
): Candidate[] {
  const windowSeconds = Math.min(
    variant.directRoutes.length > 0 ? DIRECT_ROUTE_WINDOW_SECONDS : DAY_SECONDS,
    maxWindowSeconds,
  );
  const selection = searchWindow(context, variant, windowSeconds, count);
  return !selection.every(hasLongWait) || windowSeconds === maxWindowSeconds
    ? selection
    : searchWindow(context, variant, maxWindowSeconds, count);
}
