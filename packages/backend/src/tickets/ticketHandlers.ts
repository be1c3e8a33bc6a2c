import { randomUUID } from "node:crypto";

import { getTicketState, type Ticket, ticketSchema } from "@thonder/domain";
import type { Dataset } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import { assertInstallClaim } from "../installs/installService";
import { getOrderTicket, getOwnTicket, locateTicket } from "./lookupService";
import { chargeOrder } from "./orderService";
import { createQuote } from "./quoteService";
import { redeemTicket } from "./redemptionService";
import { refundTicket } from "./refundService";
import type { TicketContext } from "./ticketContext";
import type { TicketRecord } from "./ticketRecords";

/** Parsing strips the fields that are internal to the server. */
function toTicketResponse(record: TicketRecord, nowMs: number): Ticket {
  const isExpired = getTicketState(record, nowMs) === "expired";
  return ticketSchema.parse({ ...record, status: isExpired ? "expired" : record.status });
}

export function createTicketHandlers(
  context: TicketContext,
  dataset: Dataset,
): EndpointHandlers<"quote" | "pay" | "ticket" | "redeemTicket" | "refundTicket"> {
  return {
    async quote(request, { caller, nowMs }) {
      assertInstallClaim(caller, request.installId);
      return { ...dataset.stamp, ...(await createQuote(context, dataset, request, nowMs)) };
    },
    async pay(request, { caller, nowMs }) {
      assertInstallClaim(caller, request.installId);
      const status = await chargeOrder(context, request, nowMs);
      return toTicketResponse(await getOrderTicket(context, request.quoteId, status), nowMs);
    },
    async ticket(request, { caller, nowMs }) {
      assertInstallClaim(caller, request.installId);
      return toTicketResponse(await getOwnTicket(context, request, nowMs), nowMs);
    },
    async redeemTicket(request, { nowMs }) {
      const { id } = await locateTicket(context, request);
      // Firestore retries a write whose response is lost, so a request must recognise its own.
      const { collectionId = randomUUID() } = request;
      return toTicketResponse(await redeemTicket(context, id, collectionId, nowMs), nowMs);
    },
    async refundTicket(request, { nowMs }) {
      const { id } = await locateTicket(context, request);
      return toTicketResponse(await refundTicket(context, id), nowMs);
    },
  };
}
