import type { PlanRequest, PlanResult, TransitMode } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import { getServiceDay, listModesWithoutTimetable } from "../timetable";
import { addRailAlternative } from "./addRailAlternative";
import { buildItinerary } from "./buildItinerary";
import type { Candidate } from "./candidate";
import { combineVariants } from "./combineVariants";
import { explainNoJourney } from "./explainNoJourney";
import { listSearchVariants } from "./listSearchVariants";
import { createPlanContext, type PlanContext } from "./planContext";
import type { SearchVariant } from "./searchVariant";

/** Checks the requested day, and the day of the first journey in case the search has moved on. */
function listMissingModes(
  { dataset, timeMs }: PlanContext,
  variants: readonly SearchVariant[],
  candidates: readonly Candidate[],
): TransitMode[] {
  const modes = [timeMs, Math.max(timeMs, candidates.at(0)?.departureMs ?? timeMs)]
    .flatMap((epochMs) => listModesWithoutTimetable(dataset, getServiceDay(dataset, epochMs)))
    .filter((mode) => variants.some(({ rules }) => rules.modes.includes(mode)));
  return [...new Set(modes)];
}

/** Returns up to six itineraries in order of departure, or the reason why there is none. */
export function planJourneys(
  dataset: Dataset,
  request: PlanRequest,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): PlanResult {
  const context = createPlanContext(dataset, request, overlay);
  const variants = listSearchVariants(context);
  const candidates = addRailAlternative(context, variants[0], combineVariants(context, variants));
  const itineraries = candidates.map((candidate) => buildItinerary(context, candidate));
  const modesWithoutTimetable = listMissingModes(context, variants, candidates);
  return {
    // Two vehicles with the same timetable, one of them delayed, give the same id.
    itineraries: itineraries.filter(
      ({ id }, index) => itineraries.findIndex((other) => other.id === id) === index,
    ),
    modesWithoutTimetable,
    ...(candidates.length === 0 && explainNoJourney(context, modesWithoutTimetable.length > 0)),
  };
}
