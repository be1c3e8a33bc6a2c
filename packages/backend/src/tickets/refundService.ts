import { ApiError } from "@thonder/domain";

import { describeError } from "../logging/describeError";
import { updateDocument } from "../storage/documentRepository";
import { applyPortTimeout, requireProcessor, type TicketContext } from "./ticketContext";
import type { TicketRecord } from "./ticketRecords";

/** A ticket is cancelled before its money moves, so that it can no longer be issued or collected. */
export function cancelTicket(ticket: TicketRecord): TicketRecord {
  return { ...ticket, status: "refunded", refundDue: true };
}

/** Pays the refund that `ticket` is due, if any. After a failure it stays due. */
export async function completeRefund(context: TicketContext, ticket: TicketRecord): Promise<void> {
  if (!ticket.refundDue) return;
  try {
    await applyPortTimeout(requireProcessor(context).refundCharge(ticket.chargeId));
    await updateDocument(context.tickets, ticket.id, (current) => ({
      ...current,
      refundDue: false,
    }));
  } catch (error) {
    context.logger.error("refund failed and will be retried", {
      ticketId: ticket.id,
      ...describeError(error),
    });
  }
}

/** Cancels and refunds a ticket that has not been collected. Repeating it has no further effect. */
export async function refundTicket(
  context: TicketContext,
  ticketId: string,
): Promise<TicketRecord> {
  const ticket = await updateDocument(context.tickets, ticketId, (current) => {
    if (current.status === "used")
      throw new ApiError("ticket_already_used", `ticket was collected at ${current.usedAt}`);
    return current.status === "refunded" ? current : cancelTicket(current);
  });
  await completeRefund(context, ticket);
  return ticket;
}
