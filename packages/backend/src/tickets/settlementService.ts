import { describeError } from "../logging/describeError";
import type { DocumentRepository } from "../storage/documentRepository";
import { resolvePendingTicket } from "./issueService";
import { settleOrder } from "./orderService";
import { completeRefund } from "./refundService";
import type { TicketContext } from "./ticketContext";

/** Bounds the concurrent calls to the processor and the issuer. */
const BATCH_SIZE = 20;

/** Advances every unknown charge, pending ticket and unpaid refund. One failure stops no other. */
export async function settleUnfinishedOrders(context: TicketContext, nowMs: number): Promise<void> {
  const { orders, tickets, logger } = context;

  async function settleDocuments<Value>(
    repository: DocumentRepository<Value>,
    ids: string[],
    settle: (value: Value) => Promise<unknown>,
  ): Promise<void> {
    for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
      const settlements = ids.slice(offset, offset + BATCH_SIZE).map((id) =>
        repository
          .get(id)
          .then((document) => document && settle(document.value))
          .catch((error: unknown) =>
            logger.error("settlement failed", { quoteId: id, ...describeError(error) }),
          ),
      );
      await Promise.all(settlements);
    }
  }

  await settleDocuments(orders, await orders.listIds("status", "charging"), (order) =>
    settleOrder(context, order, nowMs),
  );
  await settleDocuments(tickets, await tickets.listIds("status", "pending"), (ticket) =>
    resolvePendingTicket(context, ticket, nowMs),
  );
  await settleDocuments(tickets, await tickets.listIds("refundDue", true), (ticket) =>
    completeRefund(context, ticket),
  );
}
