import * as z from "zod";

import { MAX_DAYS_AHEAD } from "../planning/planRequest";
import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema, MINUTE_MS, toEpochMs } from "../time/instant";
import { countDaysUntil } from "../time/regionalTime";
import {
  amountMinorSchema,
  CURRENCY,
  passengerClassSchema,
  stationPairSchema,
  ticketTypeSchema,
} from "./fare";

export const QUOTE_LIFETIME_MS = 10 * MINUTE_MS;
/** Upper bound on the time that a charge, requested before its quote expired, takes to register. */
const CHARGE_GRACE_PERIOD_MS = 5 * MINUTE_MS;

/** What the traveller chooses. */
export const ticketSelectionSchema = stationPairSchema.extend({
  type: ticketTypeSchema,
  passenger: passengerClassSchema,
  travelDate: calendarDateSchema,
});
export type TicketSelection = z.infer<typeof ticketSelectionSchema>;

export type SelectionErrorCode = "same_station" | "date_in_past" | "date_too_far";

export function findTravelDateError(travelDate: string, nowMs: number): SelectionErrorCode | null {
  const dayCount = countDaysUntil(travelDate, nowMs);
  if (dayCount < 0) return "date_in_past";
  return dayCount > MAX_DAYS_AHEAD ? "date_too_far" : null;
}

export function findSelectionError(
  selection: TicketSelection,
  nowMs: number,
): SelectionErrorCode | null {
  if (selection.originStationId === selection.destStationId) return "same_station";
  return findTravelDateError(selection.travelDate, nowMs);
}

/** The fields that a ticket inherits from its quote. */
export const pricedSelectionSchema = ticketSelectionSchema.extend({
  /** Also the id of the order and of the ticket. */
  quoteId: z.uuid(),
  /** Station names. */
  origin: z.string(),
  destination: z.string(),
  amountMinor: amountMinorSchema,
  currency: z.literal(CURRENCY),
  /** True when the price comes from a sample dataset. Such a ticket is not valid for travel. */
  sample: z.boolean(),
});
export type PricedSelection = z.infer<typeof pricedSelectionSchema>;

export const fareQuoteSchema = pricedSelectionSchema.extend({ expiresAt: instantSchema });
export type FareQuote = z.infer<typeof fareQuoteSchema>;

/** A quote made just before midnight also expires with its travel date. */
export function isQuoteExpired(quote: FareQuote, nowMs: number): boolean {
  return nowMs >= toEpochMs(quote.expiresAt) || countDaysUntil(quote.travelDate, nowMs) < 0;
}

/** True once the absence of a charge for `quote` is final. */
export function isChargeWindowClosed(quote: FareQuote, nowMs: number): boolean {
  return isQuoteExpired(quote, nowMs - CHARGE_GRACE_PERIOD_MS);
}
