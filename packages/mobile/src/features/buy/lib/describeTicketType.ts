import {
  formatPrice,
  getRegionalDate,
  getTicketValidity,
  rankTicketOptions,
  type TicketPrices,
  type TicketType,
} from "@thonder/domain";

import { formatShortDate } from "@/lib/format";

import { strings } from "../strings";
import { DAILY_TRIP_COUNTS_BY_PLAN, type TravelPlan } from "./travelPlans";

export function describeValidity(type: TicketType, travelDate: string): string {
  if (type === "single") return strings.singleDetail;
  if (type === "dayReturn") return strings.dayReturnDetail;
  const lastDate = getRegionalDate(getTicketValidity(type, travelDate).validTo);
  return strings.dateRange(formatShortDate(travelDate), formatShortDate(lastDate));
}

/** Returns why `type` is good value, for the traveller's `plan` once there is one. */
export function describeSaving(
  type: TicketType,
  prices: TicketPrices,
  plan: TravelPlan | null,
): string | null {
  if (plan !== null) {
    const cheapest = rankTicketOptions(prices, DAILY_TRIP_COUNTS_BY_PLAN[plan]).at(0);
    if (cheapest?.type !== type) return null;
    return cheapest.ticketCount > 1
      ? strings.advice.cheapestWithCount(cheapest.ticketCount)
      : strings.advice.cheapest;
  }
  if (type !== "dayReturn" || prices.single === null || prices.dayReturn === null) return null;
  const savingMinor = 2 * prices.single - prices.dayReturn;
  return savingMinor > 0 ? strings.dayReturnSaving(formatPrice(savingMinor)) : null;
}
