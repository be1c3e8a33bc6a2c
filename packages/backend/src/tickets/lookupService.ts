import { ApiError, type EndpointRequest } from "@thonder/domain";

import { describeError } from "../logging/describeError";
import { readBarcodeReference } from "./barcode";
import { resolvePendingTicket } from "./issueService";
import { settleOrder } from "./orderService";
import type { TicketContext } from "./ticketContext";
import type { OrderRecord, TicketRecord } from "./ticketRecords";

type TicketLocator = { ticketId: string } | { reference: string } | { barcodePayload: string };

async function findByReference(
  { references, tickets }: TicketContext,
  reference: string | null,
): Promise<TicketRecord | undefined> {
  const reservation = reference === null ? null : await references.get(reference);
  const ticket = reservation && (await tickets.get(reservation.value.ticketId));
  // A concurrent payment may have reserved a reference that its ticket does not carry.
  return ticket?.value.orderRef === reference ? ticket.value : undefined;
}

export async function locateTicket(
  context: TicketContext,
  locator: TicketLocator,
): Promise<TicketRecord> {
  if ("barcodePayload" in locator) {
    // Comparing with the stored payload needs no key, so it is unaffected by key rotation.
    const ticket = await findByReference(context, readBarcodeReference(locator.barcodePayload));
    if (ticket?.barcodePayload !== locator.barcodePayload)
      throw new ApiError("invalid_barcode", "barcodePayload was not issued by this service");
    return ticket;
  }
  const ticket =
    "reference" in locator
      ? await findByReference(context, locator.reference)
      : (await context.tickets.get(locator.ticketId))?.value;
  if (ticket === undefined)
    throw new ApiError("ticket_not_found", "no ticket has this id or reference");
  return ticket;
}

/** Returns the ticket of a paid order, and refuses with the reason for any other `status`. */
export function getOrderTicket(
  context: TicketContext,
  quoteId: string,
  status: OrderRecord["status"],
): Promise<TicketRecord> {
  if (status === "unpaid")
    throw new ApiError("payment_declined", "the payment failed and no charge was made");
  if (status === "charging")
    throw new ApiError(
      "payment_pending",
      `the outcome of the charge is unknown; poll ticket/${quoteId}`,
    );
  return locateTicket(context, { ticketId: quoteId });
}

/**
 * Returns the ticket `id` to its install. It first advances an unfinished order or ticket, so that
 * a polling traveller does not wait for a trigger or for the scheduled job.
 */
export async function getOwnTicket(
  context: TicketContext,
  { id, installId }: EndpointRequest<"ticket">,
  nowMs: number,
): Promise<TicketRecord> {
  const record = ((await context.tickets.get(id)) ?? (await context.orders.get(id)))?.value;
  if (record === undefined) throw new ApiError("ticket_not_found", `no order has id ${id}`);
  if (record.installId !== installId)
    throw new ApiError("ticket_not_owned", "ticket belongs to another install");

  const ticket =
    "quote" in record
      ? await getOrderTicket(context, id, await settleOrder(context, record, nowMs))
      : record;
  return resolvePendingTicket(context, ticket, nowMs).catch((error: unknown) => {
    context.logger.warn("ticket is still pending", { ticketId: id, ...describeError(error) });
    return ticket;
  });
}
