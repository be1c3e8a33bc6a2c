import { MAX_ITINERARY_COUNT } from "@thonder/domain";

import { getLineMode, getTripLineIndex } from "../timetable";
import { type Candidate, getDurationSeconds } from "./candidate";
import { createUsableStopFilter } from "./createUsableStopFilter";
import { findCandidates } from "./findCandidates";
import type { PlanContext } from "./planContext";
import type { SearchVariant } from "./searchVariant";
import { DETOUR_RATIO, getFarSideSeconds, getNearSideSeconds } from "./selectCandidates";
import type { TravelRules } from "./travelRules";

/**
 * Between two places with rail stations, a slightly faster coach can beat every train. Travellers
 * still expect the train, so the first one replaces the last of `candidates` unless it is a detour.
 */
export function addRailAlternative(
  context: PlanContext,
  variant: SearchVariant,
  candidates: Candidate[],
): Candidate[] {
  const { dataset, timeMs, from, to } = context;
  const rules: TravelRules = {
    ...variant.rules,
    modes: variant.rules.modes.filter((mode) => mode === "rail"),
  };
  const isRailStop = createUsableStopFilter(dataset, rules);
  const rides = candidates.flatMap((candidate) => candidate.rides);
  if (
    rides.length === 0 ||
    ![from, to].every(({ stopIndexes }) => stopIndexes.some(isRailStop)) ||
    rides.some(
      ({ tripIndex }) => getLineMode(dataset, getTripLineIndex(dataset, tripIndex)) === "rail",
    )
  )
    return candidates;

  const kept = candidates
    .toSorted(
      (first, second) => getFarSideSeconds(first, timeMs) - getFarSideSeconds(second, timeMs),
    )
    .slice(0, MAX_ITINERARY_COUNT - 1);
  const windowSeconds = Math.max(
    ...candidates.map((candidate) => getNearSideSeconds(candidate, timeMs)),
  );
  const [train] = findCandidates(
    context,
    { ...variant, rules, directRoutes: [] },
    1,
    windowSeconds,
  );
  const isComparable = (candidate: Candidate): boolean =>
    getDurationSeconds(train) <= DETOUR_RATIO * getDurationSeconds(candidate);
  if (train === undefined || !kept.some(isComparable)) return candidates;
  return [...kept, train].sort((first, second) => first.departureMs - second.departureMs);
}
