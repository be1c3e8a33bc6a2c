import type { Ticket } from "@thonder/domain";

import type { TicketEntry } from "@/store/wallet";

export function buildTicketEntry(ticket: Ticket, fields: Partial<TicketEntry> = {}): TicketEntry {
  return {
    kind: "ticket",
    id: ticket.id,
    ticket,
    updatedAtMs: Date.now(),
    markedUsedAt: null,
    ...fields,
  };
}
