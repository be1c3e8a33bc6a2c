import { ApiError, formatInstant, getTicketState } from "@thonder/domain";

import { updateDocument } from "../storage/documentRepository";
import type { TicketContext } from "./ticketContext";
import type { TicketRecord } from "./ticketRecords";

function assertCollectable(ticket: TicketRecord, nowMs: number): void {
  switch (getTicketState(ticket, nowMs)) {
    case "pending":
      throw new ApiError("ticket_pending", "ticket has not been issued yet");
    case "upcoming":
      throw new ApiError("ticket_not_yet_valid", `ticket is valid from ${ticket.validFrom}`);
    case "expired":
      throw new ApiError("ticket_expired", `ticket was valid until ${ticket.validTo}`);
    case "used":
      throw new ApiError("ticket_already_used", `ticket was collected at ${ticket.usedAt}`);
    case "refunded":
      throw new ApiError("ticket_refunded", "ticket has been refunded");
    case "active":
  }
}

/** Marks a valid ticket as collected. Only a retry with the same `collectionId` succeeds again. */
export function redeemTicket(
  { tickets }: TicketContext,
  ticketId: string,
  collectionId: string,
  nowMs: number,
): Promise<TicketRecord> {
  return updateDocument(tickets, ticketId, (ticket): TicketRecord => {
    if (ticket.collectionId === collectionId) return ticket;
    assertCollectable(ticket, nowMs);
    return { ...ticket, status: "used", usedAt: formatInstant(nowMs), collectionId };
  });
}
