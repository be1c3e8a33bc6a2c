import { isIssueOverdue } from "@thonder/domain";

import { updateDocument } from "../storage/documentRepository";
import { cancelTicket, completeRefund } from "./refundService";
import { applyPortTimeout, type TicketContext } from "./ticketContext";
import type { TicketRecord } from "./ticketRecords";

/** Issue and refund both start from `pending` in a conditional write, so only one can happen. */
function updatePendingTicket(
  { tickets }: TicketContext,
  ticketId: string,
  transition: (ticket: TicketRecord) => TicketRecord,
): Promise<TicketRecord> {
  return updateDocument(tickets, ticketId, (ticket) =>
    ticket.status === "pending" ? transition(ticket) : ticket,
  );
}

/** Issues a pending `ticket`, or refunds it when it is overdue. Rejects when the issuer fails. */
export async function resolvePendingTicket(
  context: TicketContext,
  ticket: TicketRecord,
  nowMs: number,
): Promise<TicketRecord> {
  if (ticket.status !== "pending") return ticket;
  if (isIssueOverdue(ticket, nowMs)) {
    const cancelledTicket = await updatePendingTicket(context, ticket.id, cancelTicket);
    await completeRefund(context, cancelledTicket);
    return cancelledTicket;
  }
  const barcodePayload = await applyPortTimeout(context.ticketIssuer.issueBarcode(ticket));
  return updatePendingTicket(context, ticket.id, (current) => ({
    ...current,
    status: "active",
    barcodePayload,
  }));
}
