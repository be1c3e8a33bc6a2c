import {
  getLegArrival,
  getLegDeparture,
  getRegionalDate,
  isTransitLeg,
  type Leg,
} from "@thonder/domain";

import { countMinutesBetween, formatPlatform } from "@/lib/format";

export interface TimelinePoint {
  name: string;
  /** Live where there is a prediction. */
  time: string;
  scheduledTime: string;
  /** The platform or stand of a transit leg. */
  platform: string | null;
}

/** A point, and what the traveller does from there to the next point. */
export type TimelineStep = { point: TimelinePoint } & (
  | { kind: "leg"; leg: Leg; legIndex: number; waitMinutes: number }
  | { kind: "change"; minutes: number }
  | { kind: "end" }
);

function getPlatform(leg: Leg, field: "fromPlatform" | "toPlatform"): string | null {
  return isTransitLeg(leg) && leg[field] !== null ? formatPlatform(leg[field], leg.mode) : null;
}

function getDeparturePoint(leg: Leg): TimelinePoint {
  return {
    name: leg.fromName,
    time: getLegDeparture(leg),
    scheduledTime: leg.depart,
    platform: getPlatform(leg, "fromPlatform"),
  };
}

function getArrivalPoint(leg: Leg): TimelinePoint {
  return {
    name: leg.toName,
    time: getLegArrival(leg),
    scheduledTime: leg.arrive,
    platform: getPlatform(leg, "toPlatform"),
  };
}

function buildLegSteps(leg: Leg, legIndex: number, legs: Leg[]): TimelineStep[] {
  const previousLeg: Leg | undefined = legs[legIndex - 1];
  const nextLeg: Leg | undefined = legs[legIndex + 1];
  const startsByAlighting = previousLeg && isTransitLeg(previousLeg) && !isTransitLeg(leg);
  const point = startsByAlighting ? getArrivalPoint(previousLeg) : getDeparturePoint(leg);
  const legStep = { kind: "leg", point, leg, legIndex, waitMinutes: 0 } as const;
  if (!nextLeg) return [legStep, { kind: "end", point: getArrivalPoint(leg) }];
  if (!isTransitLeg(nextLeg) || nextLeg.staysOnBoard) return [legStep];

  const minutes = countMinutesBetween(getLegArrival(leg), getLegDeparture(nextLeg));
  return isTransitLeg(leg)
    ? [legStep, { kind: "change", point: getArrivalPoint(leg), minutes }]
    : [{ ...legStep, waitMinutes: minutes }];
}

export function buildTimeline(legs: Leg[]): (TimelineStep & { startsNewDay: boolean })[] {
  const steps = legs.flatMap(buildLegSteps);
  const dates = steps.map(({ point }) => getRegionalDate(point.time));
  return steps.map((step, stepIndex) => ({
    ...step,
    startsNewDay: stepIndex > 0 && dates[stepIndex] !== dates[stepIndex - 1],
  }));
}
