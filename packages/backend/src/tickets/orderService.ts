import {
  ApiError,
  type EndpointRequest,
  isChargeWindowClosed,
  isQuoteExpired,
} from "@thonder/domain";

import { describeError } from "../http/logger";
import { updateDocument } from "../storage/documentRepository";
import { createPendingTicket } from "./createPendingTicket";
import type { ChargeOutcome } from "./paymentProcessor";
import { requireProcessor, type TicketContext } from "./ticketContext";
import type { OrderRecord, QuoteRecord } from "./ticketRecords";

type OrderStatus = OrderRecord["status"];

function getIdempotencyKey({ quote, attempt }: OrderRecord): string {
  return `${quote.quoteId}:${attempt}`;
}

function assertOwner(record: QuoteRecord, installId: string): void {
  if (record.installId !== installId)
    throw new ApiError("quote_not_owned", "quoteId belongs to another install");
}

function assertUnexpired({ quote }: QuoteRecord, nowMs: number): void {
  if (isQuoteExpired(quote, nowMs))
    throw new ApiError("quote_expired", `quote expired at ${quote.expiresAt}`);
}

/** Returns the order of `quoteId`, after recording a new attempt unless one is open or paid. */
async function beginAttempt(
  { quotes, orders }: TicketContext,
  { installId, quoteId }: EndpointRequest<"pay">,
  nowMs: number,
): Promise<OrderRecord> {
  const [existingOrder, quote] = await Promise.all([orders.get(quoteId), quotes.get(quoteId)]);
  if (existingOrder === null) {
    if (quote === null) throw new ApiError("quote_not_found", `no quote has quoteId ${quoteId}`);
    assertOwner(quote.value, installId);
    assertUnexpired(quote.value, nowMs);
    const order: OrderRecord = { ...quote.value, status: "charging", attempt: 1 };
    if (await orders.create(quoteId, order)) return order;
  }
  return updateDocument(orders, quoteId, (order): OrderRecord => {
    assertOwner(order, installId);
    if (order.status !== "unpaid") return order;
    assertUnexpired(order, nowMs);
    return { ...order, status: "charging", attempt: order.attempt + 1 };
  });
}

/** Records the processor's response for the open attempt of `order`, and returns its status. */
async function recordOutcome(
  context: TicketContext,
  order: OrderRecord,
  response: Promise<ChargeOutcome | null>,
  nowMs: number,
): Promise<OrderStatus> {
  const { quoteId } = order.quote;
  let outcome: ChargeOutcome | null;
  try {
    outcome = await response;
  } catch (error) {
    context.logger.warn("charge outcome is unknown", { quoteId, ...describeError(error) });
    return "charging";
  }
  if (outcome === null && !isChargeWindowClosed(order.quote, nowMs)) return "charging";

  // The ticket is written first: a crash between the writes leaves an order that is settled again.
  if (outcome?.status === "approved")
    await createPendingTicket(context, order, outcome.chargeId, nowMs);
  const status = outcome?.status === "approved" ? "paid" : "unpaid";
  await updateDocument(context.orders, quoteId, (current): OrderRecord =>
    current.status === "charging" && current.attempt === order.attempt
      ? { ...current, status }
      : current,
  );
  return status;
}

/** Looks up the outcome of the open attempt of `order`, if it has one. Never charges. */
export async function settleOrder(
  context: TicketContext,
  order: OrderRecord,
  nowMs: number,
): Promise<OrderStatus> {
  if (order.status !== "charging") return order.status;
  const response = requireProcessor(context).findCharge(getIdempotencyKey(order));
  return recordOutcome(context, order, response, nowMs);
}

/** Charges for a quote at most once, however often and however concurrently it is called. */
export async function chargeOrder(
  context: TicketContext,
  request: EndpointRequest<"pay">,
  nowMs: number,
): Promise<OrderStatus> {
  const processor = requireProcessor(context);
  const order = await beginAttempt(context, request, nowMs);
  // No charge starts after expiry, which lets the absence of a charge become final.
  if (order.status === "paid" || isQuoteExpired(order.quote, nowMs))
    return settleOrder(context, order, nowMs);

  const response = processor.createCharge({
    idempotencyKey: getIdempotencyKey(order),
    paymentToken: request.paymentToken,
    amountMinor: order.quote.amountMinor,
    currency: order.quote.currency,
  });
  return recordOutcome(context, order, response, nowMs);
}
