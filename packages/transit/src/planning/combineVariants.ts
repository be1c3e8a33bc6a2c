import { MAX_ITINERARY_COUNT } from "@thonder/domain";

import type { Candidate } from "./candidate";
import { findCandidates } from "./findCandidates";
import type { PlanContext } from "./planContext";
import type { SearchVariant } from "./searchVariant";
import { getFarSideSeconds, getNearSideSeconds, supersedes } from "./selectCandidates";

/** A later variant looks this far beyond the journeys that are already found. */
const EXTRA_WINDOW_SECONDS = 2 * 3600;
/** A requested mode is shown even when its best journey loses up to this much to the fastest. */
const REQUESTED_MODE_TOLERANCE_SECONDS = 3600;

/** A journey this close to the requested time reduces how many a later variant must find. */
const PROMPT_JOURNEY_SECONDS = 3600;
const MIN_COUNT_PER_VARIANT = 2;
/** Mixes the variants: each further journey of one counts as this much further from the time. */
const RANK_PENALTY_SECONDS = 20 * 60;

interface RankedCandidate extends Pick<SearchVariant, "vehicle"> {
  candidate: Candidate;
  /** The index within its variant's selection. */
  rank: number;
}

/** Tells whether `rival` starts right at a stop of the trip that `candidate` travels to catch. */
function chasesSameTrip(rival: Candidate, candidate: Candidate): boolean {
  return (
    rival.access.durationSeconds === 0 &&
    rival.arrivalMs <= candidate.arrivalMs &&
    rival.rides[0].tripIndex === candidate.rides[0].tripIndex
  );
}

function searchVariant(
  context: PlanContext,
  variant: SearchVariant,
  earlier: readonly RankedCandidate[],
): Candidate[] {
  const { timeMs } = context;
  const transit = earlier.filter(({ candidate }) => candidate.vehicleCount > 0);
  if (transit.length === 0 || variant.directRoutes.length > 0)
    return findCandidates(context, variant);

  const nearSideSeconds = transit.map(({ candidate }) => getNearSideSeconds(candidate, timeMs));
  const promptCount = nearSideSeconds.filter((seconds) => seconds <= PROMPT_JOURNEY_SECONDS).length;
  const count = Math.max(MIN_COUNT_PER_VARIANT, MAX_ITINERARY_COUNT - promptCount);
  const selection = findCandidates(
    context,
    variant,
    count,
    Math.max(...nearSideSeconds) + EXTRA_WINDOW_SECONDS,
  );

  // A car does not make a bike journey pointless, nor an own bike a hired one.
  const rivals = transit
    .filter(({ vehicle }) => vehicle === undefined || vehicle === variant.vehicle)
    .map(({ candidate }) => candidate);
  const sensible = selection.filter(
    (candidate) => !rivals.some((rival) => chasesSameTrip(rival, candidate)),
  );
  const maxFarSideSeconds =
    Math.min(...rivals.map((rival) => getFarSideSeconds(rival, timeMs))) +
    REQUESTED_MODE_TOLERANCE_SECONDS;
  const representsMode =
    variant.vehicle !== "bikeShare" && earlier.every(({ vehicle }) => vehicle !== variant.vehicle);
  return sensible.filter(
    (candidate, rank) =>
      (representsMode && rank === 0 && getFarSideSeconds(candidate, timeMs) <= maxFarSideSeconds) ||
      !rivals.some((rival) => supersedes(rival, candidate, timeMs)),
  );
}

function getPriority({ candidate, rank }: RankedCandidate, timeMs: number): number {
  return rank === 0 ? 0 : getNearSideSeconds(candidate, timeMs) + rank * RANK_PENALTY_SECONDS;
}

/**
 * Returns up to six candidates in order of departure, among them the best of each variant. A
 * transit journey is left out when a plainer one supersedes it, except for each mode's best.
 */
export function combineVariants(
  context: PlanContext,
  variants: readonly SearchVariant[],
): Candidate[] {
  const ranked: RankedCandidate[] = [];
  for (const variant of variants) {
    const candidates = searchVariant(context, variant, ranked).slice(0, MAX_ITINERARY_COUNT);
    ranked.push(
      ...candidates.map((candidate, rank) => ({ candidate, rank, vehicle: variant.vehicle })),
    );
  }
  return ranked
    .sort(
      (first, second) => getPriority(first, context.timeMs) - getPriority(second, context.timeMs),
    )
    .slice(0, MAX_ITINERARY_COUNT)
    .map(({ candidate }) => candidate)
    .sort(
      (first, second) =>
        first.departureMs - second.departureMs || first.arrivalMs - second.arrivalMs,
    );
}
