import {
  type EndpointRequest,
  formatInstant,
  getServicePeriod,
  HOUR_MS,
  type LastJourneyResult,
  MAX_NIGHT_HEADWAY_MS,
  SECOND_MS,
  toEpochDay,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { findCandidates } from "../planning/findCandidates";
import { createPrimaryVariant } from "../planning/listSearchVariants";
import { createPlanContext, type PlanContext } from "../planning/planContext";
import type { SearchVariant } from "../planning/searchVariant";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import type { Journey } from "../routing";
import { listModesWithoutTimetable } from "../timetable";
import { findBestJourney, type JourneyOutline, summarizeJourney } from "./findBestJourney";

/** The rivals of a last journey are at the head of a plan, so the rest is not searched. */
const HEAD_CANDIDATE_COUNT = 3;

/** Checks hourly, from just after `last` departs until `endMs`, that a comparable journey follows. */
function continuesAllNight(
  context: PlanContext,
  variant: SearchVariant,
  last: Journey,
  endMs: number,
): boolean {
  const maxSpanMs = last.arrivalMs - last.departureMs + MAX_NIGHT_HEADWAY_MS;
  if (last.departureMs + maxSpanMs < endMs) return false;
  for (let timeMs = last.departureMs + SECOND_MS; timeMs < endMs; timeMs += HOUR_MS) {
    if (findBestJourney(context, variant, timeMs, timeMs + maxSpanMs) === null) return false;
  }
  return true;
}

/**
 * Returns a journey that a plan for its own arrival time lists. The selection may replace `last`
 * with one that departs a few minutes earlier and has fewer changes.
 */
function findSelectedJourney(
  context: PlanContext,
  variant: SearchVariant,
  last: JourneyOutline,
): JourneyOutline {
  if (last.changeCount === 0) return last;
  const selection = findCandidates(
    { ...context, timeMs: last.arrivalMs },
    variant,
    HEAD_CANDIDATE_COUNT,
  );
  const isListed = selection.some(
    ({ departureMs, arrivalMs }) =>
      departureMs === last.departureMs && arrivalMs === last.arrivalMs,
  );
  const primary = selection.at(0);
  if (isListed || primary === undefined || primary.vehicleCount === 0) return last;
  return findSelectedJourney(context, variant, {
    ...primary,
    changeCount: primary.vehicleCount - 1,
  });
}

/** Finds the latest departure of `serviceDate`, on foot and by transit, and to any parked car. */
export function findLastJourney(
  dataset: Dataset,
  { serviceDate, ...options }: EndpointRequest<"findLastJourney">,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): LastJourneyResult {
  const { startMs, endMs } = getServicePeriod(serviceDate);
  const context = createPlanContext(
    dataset,
    { ...options, time: formatInstant(endMs), timeMode: "arrive" },
    overlay,
  );
  const variant = createPrimaryVariant(context);
  const last = findBestJourney(context, variant, endMs, startMs);
  return {
    journey: last && summarizeJourney(dataset, findSelectedJourney(context, variant, last)),
    runsAllNight: last !== null && continuesAllNight(context, variant, last, endMs),
    walkable: variant.directRoutes.length > 0,
    modesWithoutTimetable: listModesWithoutTimetable(dataset, toEpochDay(serviceDate)).filter(
      (mode) => variant.rules.modes.includes(mode),
    ),
  };
}
