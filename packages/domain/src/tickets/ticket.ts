import * as z from "zod";

import { addCalendarDays } from "../time/calendarDate";
import { DAY_MS, formatInstant, instantSchema, toEpochMs } from "../time/instant";
import { resolveRegionalTime } from "../time/regionalTime";
import type { TicketType } from "./fare";
import { pricedSelectionSchema } from "./fareQuote";
import { ticketReferenceSchema } from "./ticketReference";

/** A paid ticket that is not issued within this time is refunded. */
export const ISSUE_TIMEOUT_MS = DAY_MS;

export const VALID_DAY_COUNT_BY_TYPE: Record<TicketType, number> = {
  single: 1,
  dayReturn: 1,
  threeDaySelect: 3,
};

export const ticketSchema = pricedSelectionSchema.extend({
  id: z.uuid(),
  /** The reference that a traveller types at a ticket machine. */
  orderRef: ticketReferenceSchema,
  validFrom: instantSchema,
  /** Inclusive. */
  validTo: instantSchema,
  /** Empty until the ticket is issued. */
  barcodePayload: z.string(),
  status: z.enum(["pending", "active", "used", "expired", "refunded"]),
  purchasedAt: instantSchema,
  usedAt: instantSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export type TicketValidity = Pick<Ticket, "validFrom" | "validTo">;
export type TicketState = Ticket["status"] | "upcoming";

/** Returns the window from 00:00 on `travelDate` to the last millisecond of the last valid day. */
export function getTicketValidity(type: TicketType, travelDate: string): TicketValidity {
  const firstInvalidDate = addCalendarDays(travelDate, VALID_DAY_COUNT_BY_TYPE[type]);
  return {
    validFrom: formatInstant(resolveRegionalTime(travelDate, "00:00")),
    validTo: formatInstant(resolveRegionalTime(firstInvalidDate, "00:00") - 1),
  };
}

/** An issued, unused ticket is upcoming, active or expired according to `nowMs` alone. */
export function getTicketState(ticket: Ticket, nowMs: number): TicketState {
  if (ticket.status !== "active" && ticket.status !== "expired") return ticket.status;
  return getValidityState(ticket, nowMs);
}

export function getValidityState(
  { validFrom, validTo }: TicketValidity,
  nowMs: number,
): "upcoming" | "active" | "expired" {
  if (nowMs < toEpochMs(validFrom)) return "upcoming";
  return nowMs > toEpochMs(validTo) ? "expired" : "active";
}

export function isRemovableState(state: TicketState): boolean {
  return state === "used" || state === "expired" || state === "refunded";
}

/** True when a pending `ticket` must be refunded instead of issued. */
export function isIssueOverdue(ticket: Ticket, nowMs: number): boolean {
  return (
    nowMs > Math.min(toEpochMs(ticket.purchasedAt) + ISSUE_TIMEOUT_MS, toEpochMs(ticket.validTo))
  );
}
