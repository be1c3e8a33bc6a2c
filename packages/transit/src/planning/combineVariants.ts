import { MAX_ITINERARY_COUNT } from "@thonder/domain";

import type { Candidate } from "./candidate";
import { findCandidates } from "./findCandidates";
import type { PlanContext } from "./planContext";
import { type SearchVariant, usesTransit } from "./searchVariant";
import { getFarSideSeconds, getNearSideSeconds, supersedes } from "./selectCandidates";

/** A later variant looks this far beyond the journeys that are already found. */
const EXTRA_WINDOW_SECONDS = 2 * 3600;
/** A requested mode is shown even when its best journey loses up to this much to the fastest. */
const REQUESTED_MODE_TOLERANCE_SECONDS = 3600;

/** A journey this close to the requested time reduces how many a later variant must find. */
const NEAR_JOURNEY_SECONDS = 3600;
/** The steps that a later variant may spend on journeys that are rejected. */
const SPARE_STEP_COUNT = 2;
/** Mixes the variants: each further journey of one counts as this much further from the time. */
const RANK_PENALTY_SECONDS = 20 * 60;

interface RankedCandidate extends Pick<SearchVariant, "vehicle"> {
  candidate: Candidate;
  /** The index within its variant's selection. */
  rank: number;
}

/** Tells whether `alternative` starts right at a stop of the trip that `candidate` travels to catch. */
function boardsSameTripAtOrigin(alternative: Candidate, candidate: Candidate): boolean {
  return (
    alternative.access.durationSeconds === 0 &&
    alternative.arrivalMs <= candidate.arrivalMs &&
    alternative.rides[0].tripIndex === candidate.rides[0].tripIndex
  );
}

/** Searches the first of `variants` for its share of the results that `earlier` leaves open. */
function searchFirstVariant(
  context: PlanContext,
  variants: readonly SearchVariant[],
  earlier: readonly RankedCandidate[],
): Candidate[] {
  const [variant] = variants;
  const nearSideSeconds = earlier
    .filter(({ candidate }) => candidate.vehicleCount > 0)
    .map(({ candidate }) => getNearSideSeconds(candidate, context.timeMs));
  if (nearSideSeconds.length === 0 || !usesTransit(variant))
    return findCandidates(context, variant);

  const nearCount = nearSideSeconds.filter((seconds) => seconds <= NEAR_JOURNEY_SECONDS).length;
  const openCount = MAX_ITINERARY_COUNT - Math.min(Math.max(nearCount, 1), MAX_ITINERARY_COUNT / 2);
  const count = Math.ceil(openCount / variants.filter(usesTransit).length);
  const windowSeconds = Math.max(...nearSideSeconds) + EXTRA_WINDOW_SECONDS;
  return findCandidates(
    context,
    { maxStepCount: count + SPARE_STEP_COUNT, ...variant },
    count,
    windowSeconds,
  );
}

function dropSuperseded(
  { timeMs }: PlanContext,
  variant: SearchVariant,
  selection: Candidate[],
  earlier: readonly RankedCandidate[],
): Candidate[] {
  if (!usesTransit(variant)) return selection;
  // A car does not make a bike journey pointless, nor an own bike a hired one.
  const alternatives = earlier
    .filter(({ vehicle }) => vehicle === undefined || vehicle === variant.vehicle)
    .map(({ candidate }) => candidate)
    .filter(({ vehicleCount }) => vehicleCount > 0);
  const eligible = selection.filter(
    (candidate) =>
      !alternatives.some((alternative) => boardsSameTripAtOrigin(alternative, candidate)),
  );
  const maxFarSideSeconds =
    Math.min(...alternatives.map((alternative) => getFarSideSeconds(alternative, timeMs))) +
    REQUESTED_MODE_TOLERANCE_SECONDS;
  const representsMode =
    variant.vehicle !== "bikeShare" && earlier.every(({ vehicle }) => vehicle !== variant.vehicle);
  return eligible.filter(
    (candidate, rank) =>
      (representsMode && rank === 0 && getFarSideSeconds(candidate, timeMs) <= maxFarSideSeconds) ||
      !alternatives.some((alternative) => supersedes(alternative, candidate, timeMs)),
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
  for (const [index, variant] of variants.entries()) {
    const selection = searchFirstVariant(context, variants.slice(index), ranked);
    const candidates = dropSuperseded(context, variant, selection, ranked).slice(
      0,
      MAX_ITINERARY_COUNT,
    );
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
