import { fareQuoteSchema, instantSchema, type Ticket, ticketSchema } from "@thonder/domain";
import { z } from "zod";

/** A quote, its order and its ticket share one id, so each stage overwrites the one before. */
const entrySchema = z.object({ id: z.uuid() });

const purchaseEntrySchema = entrySchema.extend({
  kind: z.literal("purchase"),
  quote: fareQuoteSchema,
  startedAtMs: z.number(),
  /** `checking`: a charge may exist. `unpaid`: the server has ruled one out. */
  status: z.enum(["checking", "unpaid"]),
});
export type PurchaseEntry = z.infer<typeof purchaseEntrySchema>;

const ticketEntrySchema = entrySchema.extend({
  kind: z.literal("ticket"),
  /** As the server last described it. */
  ticket: ticketSchema,
  updatedAtMs: z.number(),
  markedUsedAt: instantSchema.nullable(),
});
export type TicketEntry = z.infer<typeof ticketEntrySchema>;

/** Stands for a record that failed its schema, until the server supplies the ticket again. */
const unreadableEntrySchema = entrySchema.extend({ kind: z.literal("unreadable") });

export const walletEntrySchema = z.discriminatedUnion("kind", [
  purchaseEntrySchema,
  ticketEntrySchema,
  unreadableEntrySchema,
]);
export type WalletEntry = z.infer<typeof walletEntrySchema>;

const STAGE_BY_STATUS: Record<Ticket["status"], number> = {
  pending: 0,
  active: 1,
  expired: 1,
  used: 2,
  refunded: 2,
};

/** Applies a response to `entry`. Responses can arrive out of order, so a status never regresses. */
export function mergeTicket(entry: WalletEntry, response: Ticket, nowMs: number): TicketEntry {
  if (
    entry.kind === "ticket" &&
    STAGE_BY_STATUS[response.status] < STAGE_BY_STATUS[entry.ticket.status]
  )
    return entry;
  return {
    kind: "ticket",
    id: entry.id,
    ticket: response.status === "expired" ? { ...response, status: "active" } : response,
    updatedAtMs: nowMs,
    markedUsedAt: entry.kind === "ticket" ? entry.markedUsedAt : null,
  };
}

export function isMarkedAsUsed({ ticket, markedUsedAt }: TicketEntry): boolean {
  return markedUsedAt !== null && ticket.status === "active";
}

/** Returns the ticket with the traveller's own "used" mark applied. */
export function getEntryTicket(entry: TicketEntry): Ticket {
  return isMarkedAsUsed(entry)
    ? { ...entry.ticket, status: "used", usedAt: entry.markedUsedAt }
    : entry.ticket;
}

export function listTickets(entries: readonly WalletEntry[]): Ticket[] {
  return entries.filter((entry) => entry.kind === "ticket").map(getEntryTicket);
}

export function listPurchases(
  entries: readonly WalletEntry[],
  status: PurchaseEntry["status"],
): PurchaseEntry[] {
  return entries
    .filter((entry) => entry.kind === "purchase")
    .filter((purchase) => purchase.status === status);
}
