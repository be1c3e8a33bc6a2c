import { HOUR_MS, SECOND_MS } from "@thonder/domain";

import { type Candidate, getDurationSeconds } from "./candidate";

/** A traveller gives up this much time to board one vehicle fewer. */
const TOLERANCE_SECONDS_PER_VEHICLE = 5 * 60;
/** A ride this short only bridges the walk limit, and a traveller gives up more to avoid it. */
const MAX_SHORT_RIDE_SECONDS = 2 * 60;
const TOLERANCE_SECONDS_PER_SHORT_RIDE = 10 * 60;
const TOLERANCE_PER_WALK_SECOND = 0.3;
/** A duration or a span beyond this multiple of another journey's is a detour. */
export const DETOUR_RATIO = 1.5;
const TOLERANCE_PER_DETOUR_SECOND = 0.5;
/** A smaller excess span is usual for a journey that changes at the region's hub. */
const MIN_DETOUR_METRES = 120_000;
/** Time lost on the side of the requested time matters less than time lost on the far side. */
const NEAR_SIDE_LOSS_WEIGHT = 0.5;

const COST_PER_VEHICLE = 10 * 60;
const COST_PER_WALK_SECOND = 0.6;
/** Two journeys are near-duplicates when each spends this share of its riding on the same trips. */
const DUPLICATE_RIDE_SHARE = 0.6;
const LONG_WAIT_MS = 4 * HOUR_MS;

/** Returns the time from the request to the departure, or for arrive-by from the arrival. */
export function getNearSideSeconds({ departureMs, arrivalMs }: Candidate, timeMs: number): number {
  return Math.min(Math.abs(departureMs - timeMs), Math.abs(arrivalMs - timeMs)) / SECOND_MS;
}

export function getFarSideSeconds(candidate: Candidate, timeMs: number): number {
  return getNearSideSeconds(candidate, timeMs) + getDurationSeconds(candidate);
}

function getCost(candidate: Candidate): number {
  const { vehicleCount, walkSeconds } = candidate;
  return (
    getDurationSeconds(candidate) +
    vehicleCount * COST_PER_VEHICLE +
    walkSeconds * COST_PER_WALK_SECOND
  );
}

/** Returns the time that taking `alternative` loses by leaving earlier or arriving later. */
function getLossSeconds(alternative: Candidate, candidate: Candidate, timeMs: number): number {
  if (alternative.vehicleCount === 0)
    return getDurationSeconds(alternative) - getDurationSeconds(candidate);
  const nearSideLoss =
    getNearSideSeconds(candidate, timeMs) - getNearSideSeconds(alternative, timeMs);
  const farSideLoss = getFarSideSeconds(alternative, timeMs) - getFarSideSeconds(candidate, timeMs);
  return Math.max(0, nearSideLoss) * NEAR_SIDE_LOSS_WEIGHT + Math.max(0, farSideLoss);
}

function countShortRides({ rides }: Candidate): number {
  return rides.filter(
    (ride, index) =>
      getDurationSeconds(ride) <= MAX_SHORT_RIDE_SECONDS &&
      !ride.staysOnBoard &&
      !rides.at(index + 1)?.staysOnBoard,
  ).length;
}

/** Returns the time that a traveller gives up to avoid the longer way of `candidate`. */
function getDetourToleranceSeconds(alternative: Candidate, candidate: Candidate): number {
  const seconds = getDurationSeconds(candidate);
  const alternativeSeconds = getDurationSeconds(alternative);
  const isCircuitous =
    candidate.spanMetres >
    Math.max(DETOUR_RATIO * alternative.spanMetres, alternative.spanMetres + MIN_DETOUR_METRES);
  const toleranceSeconds = isCircuitous
    ? seconds - alternativeSeconds
    : (seconds - DETOUR_RATIO * alternativeSeconds) * TOLERANCE_PER_DETOUR_SECOND;
  return Math.max(0, toleranceSeconds);
}

/** Tells whether `alternative` loses no more time against `candidate` than its savings justify. */
export function supersedes(alternative: Candidate, candidate: Candidate, timeMs: number): boolean {
  const savedVehicleCount = candidate.vehicleCount - alternative.vehicleCount;
  const lossSeconds = getLossSeconds(alternative, candidate, timeMs);
  if (lossSeconds <= 0 && savedVehicleCount >= 0) return true;
  const savedShortRideCount =
    savedVehicleCount > 0 && alternative.vehicleCount > 0
      ? Math.max(0, countShortRides(candidate) - countShortRides(alternative))
      : 0;
  return (
    lossSeconds <=
    savedVehicleCount * TOLERANCE_SECONDS_PER_VEHICLE +
      savedShortRideCount * TOLERANCE_SECONDS_PER_SHORT_RIDE +
      (candidate.walkSeconds - alternative.walkSeconds) * TOLERANCE_PER_WALK_SECOND +
      getDetourToleranceSeconds(alternative, candidate)
  );
}

function getSharedRideShare(candidate: Candidate, other: Candidate): number {
  let sharedSeconds = 0;
  let totalSeconds = 0;
  for (const ride of candidate.rides) {
    totalSeconds += getDurationSeconds(ride);
    if (
      other.rides.some(
        ({ tripIndex, serviceDay }) =>
          tripIndex === ride.tripIndex && serviceDay === ride.serviceDay,
      )
    )
      sharedSeconds += getDurationSeconds(ride);
  }
  return totalSeconds === 0 ? 0 : sharedSeconds / totalSeconds;
}

function isNearDuplicate(first: Candidate, second: Candidate): boolean {
  return (
    Math.min(getSharedRideShare(first, second), getSharedRideShare(second, first)) >=
    DUPLICATE_RIDE_SHARE
  );
}

/** A journey with a long wait, typically overnight, is shown only when nothing arrives earlier. */
export function hasLongWait({ rides }: Candidate): boolean {
  return rides.some(
    (ride, index) => index > 0 && ride.departureMs - rides[index - 1].arrivalMs > LONG_WAIT_MS,
  );
}

/**
 * Returns the journey that stands for the earliest arrival (for arrive-by, the latest departure):
 * the first in `byCost` that loses at most 5 minutes for each vehicle that it saves.
 */
function findPrimaryCandidate(byCost: readonly Candidate[], timeMs: number): Candidate {
  const fastest = byCost.reduce((best, candidate) => {
    const order = getFarSideSeconds(candidate, timeMs) - getFarSideSeconds(best, timeMs);
    return (order || candidate.vehicleCount - best.vehicleCount) < 0 ? candidate : best;
  });
  return (
    byCost.find(
      (candidate) =>
        getFarSideSeconds(candidate, timeMs) - getFarSideSeconds(fastest, timeMs) <=
        Math.max(0, fastest.vehicleCount - candidate.vehicleCount) * TOLERANCE_SECONDS_PER_VEHICLE,
    ) ?? fastest
  );
}

/** Returns the candidates to show: the primary one, then the nearest to `timeMs`. */
export function selectCandidates(candidates: readonly Candidate[], timeMs: number): Candidate[] {
  if (candidates.length === 0) return [];
  const byCost = candidates.toSorted((first, second) => getCost(first) - getCost(second));
  const selection = [findPrimaryCandidate(byCost, timeMs)];
  for (const candidate of byCost) {
    if (hasLongWait(candidate)) continue;
    // A way without transit can start at any time, so no single departure replaces it.
    const alternatives = selection.filter(
      (kept) => candidate.vehicleCount > 0 || kept.vehicleCount === 0,
    );
    if (
      !alternatives.some(
        (kept) => supersedes(kept, candidate, timeMs) || isNearDuplicate(kept, candidate),
      )
    )
      selection.push(candidate);
  }
  const [primary, ...others] = selection;
  others.sort(
    (first, second) => getNearSideSeconds(first, timeMs) - getNearSideSeconds(second, timeMs),
  );
  return [primary, ...others];
}
