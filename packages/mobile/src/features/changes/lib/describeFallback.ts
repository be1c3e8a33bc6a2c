import { type Fallback, getServiceDate, isLastOfDay } from "@thonder/domain";

import { countMinutesBetween, formatTimeWithDay } from "@/lib/format";
import { formatRide } from "@/lib/rides";

import { strings } from "../strings";

/** A smaller loss is mentioned without a warning colour. */
const COSTLY_DELAY_MINUTES = 15;

export interface FallbackDescription {
  /** A phrase such as "next one 55 min later". */
  cost: string;
  /** Null with no option in 24 hours. */
  nextOption: string | null;
  /** The delay at the destination; infinite for the last departure of the day. */
  delayMinutes: number;
  isCostly: boolean;
}

function describeCost(departureDelayMinutes: number, arrivalDelayMinutes: number): string {
  if (arrivalDelayMinutes <= 0) return strings.noTimeLost;
  return departureDelayMinutes === arrivalDelayMinutes
    ? strings.nextLater(arrivalDelayMinutes)
    : strings.nextArrivesLater(arrivalDelayMinutes);
}

export function describeFallback(
  fallback: Fallback,
  plannedArrival: string,
  nowMs: number,
): FallbackDescription {
  const { departAt, journey } = fallback;
  const nextOption =
    journey &&
    strings.nextOption(
      formatRide({ ...journey.firstRide, depart: journey.firstRide.departAt }),
      journey.firstRide.fromName,
      formatTimeWithDay(journey.arriveAt, nowMs),
    );

  if (journey === null || isLastOfDay(fallback, plannedArrival)) {
    const cost =
      getServiceDate(departAt) === getServiceDate(nowMs) ? strings.lastToday : strings.lastThatDay;
    return { cost, nextOption, delayMinutes: Infinity, isCostly: true };
  }
  const delayMinutes = countMinutesBetween(plannedArrival, journey.arriveAt);
  const cost = describeCost(
    countMinutesBetween(departAt, journey.firstRide.departAt),
    delayMinutes,
  );
  return { cost, nextOption, delayMinutes, isCostly: delayMinutes >= COSTLY_DELAY_MINUTES };
}
