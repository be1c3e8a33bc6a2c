import { z } from "zod";

import { calendarDateSchema } from "../time/calendarDate";
import { instantSchema, MINUTE_MS, toEpochMs } from "../time/instant";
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

export function isQuoteExpired(quote: FareQuote, nowMs: number): boolean {
  return nowMs >= toEpochMs(quote.expiresAt);
}

/** True once the absence of a charge for `quote` is final. */
export function isChargeWindowClosed(quote: FareQuote, nowMs: number): boolean {
  return isQuoteExpired(quote, nowMs - CHARGE_GRACE_PERIOD_MS);
}
