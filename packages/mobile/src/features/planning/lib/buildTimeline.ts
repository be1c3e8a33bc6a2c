import {
  getLegArrival,
  getLegDeparture,
  getRegionalDate,
  isTransitLeg,
  type Leg,
} from "@thonder/domain";

import { countMinutesBetween, formatPlatform } from "@/lib/format";

import { detailStrings } from "../strings";

export interface TimelinePoint {
  name: string;
  /** Live where there is a prediction. */
  time: string;
  scheduledTime: string;
  /** The platform or stand of a transit leg, or else its side of a bus and rail station. */
  platform: string | null;
}

/** A point, and what the traveller does from there to the next point. */
export type TimelineStep = { point: TimelinePoint } & (
  | { kind: "leg"; leg: Leg; legIndex: number; waitMinutes: number }
  | { kind: "change"; minutes: number }
  | { kind: "end" }
);

function getPlatform(leg: Leg, end: "from" | "to", legs: Leg[]): string | null {
  if (!isTransitLeg(leg)) return null;
  const platformCode = leg[`${end}Platform`];
  if (platformCode !== null) return formatPlatform(platformCode, leg.mode);
  const isRail = leg.mode === "rail";
  const isInterchange = legs
    .filter(isTransitLeg)
    .filter(({ mode }) => (mode === "rail") !== isRail)
    .some(({ fromPlaceId, toPlaceId }) => [fromPlaceId, toPlaceId].includes(leg[`${end}PlaceId`]));
  return isInterchange ? detailStrings.interchangeSides[isRail ? "rail" : "bus"] : null;
}

function getDeparturePoint(leg: Leg, legs: Leg[]): TimelinePoint {
  return {
    name: leg.fromName,
    time: getLegDeparture(leg),
    scheduledTime: leg.depart,
    platform: getPlatform(leg, "from", legs),
  };
}

function getArrivalPoint(leg: Leg, legs: Leg[]): TimelinePoint {
  return {
    name: leg.toName,
    time: getLegArrival(leg),
    scheduledTime: leg.arrive,
    platform: getPlatform(leg, "to", legs),
  };
}

function buildLegSteps(leg: Leg, legIndex: number, legs: Leg[]): TimelineStep[] {
  const previousLeg: Leg | undefined = legs[legIndex - 1];
  const nextLeg: Leg | undefined = legs[legIndex + 1];
  const startsByAlighting = previousLeg && isTransitLeg(previousLeg) && !isTransitLeg(leg);
  const point = startsByAlighting
    ? getArrivalPoint(previousLeg, legs)
    : getDeparturePoint(leg, legs);
  const legStep = { kind: "leg", point, leg, legIndex, waitMinutes: 0 } as const;
  if (!nextLeg) return [legStep, { kind: "end", point: getArrivalPoint(leg, legs) }];
  if (!isTransitLeg(nextLeg) || nextLeg.staysOnBoard) return [legStep];

  const minutes = countMinutesBetween(getLegArrival(leg), getLegDeparture(nextLeg));
  return isTransitLeg(leg)
    ? [legStep, { kind: "change", point: getArrivalPoint(leg, legs), minutes }]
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
