import {
  ApiError,
  type EndpointRequest,
  isChargeWindowClosed,
  isQuoteExpired,
} from "@thonder/domain";

import { describeError } from "../logging/describeError";
import { updateDocument } from "../storage/documentRepository";
import { createPendingTicket } from "./createPendingTicket";
import type { ChargeOutcome } from "./paymentProcessor";
import { applyPortTimeout, requireProcessor, type TicketContext } from "./ticketContext";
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

/**
 * Records the processor's response for the open attempt of `order`. Returns the stored status, so
 * that the decline of a superseded attempt is never reported as the absence of a charge.
 */
async function recordOutcome(
  context: TicketContext,
  order: OrderRecord,
  response: Promise<ChargeOutcome | null>,
  nowMs: number,
): Promise<OrderStatus> {
  const { quoteId } = order.quote;
  const isWindowClosed = isChargeWindowClosed(order.quote, nowMs);
  let outcome: ChargeOutcome | null;
  try {
    outcome = await applyPortTimeout(response);
  } catch (error) {
    // By the end of the window, a traveller may have been charged and be waiting for a ticket.
    const level = isWindowClosed ? "error" : "warn";
    context.logger[level]("charge outcome is unknown", { quoteId, ...describeError(error) });
    return "charging";
  }
  if (outcome === null && !isWindowClosed) return "charging";

  // The ticket is written first: a crash between the writes leaves an order that is settled again.
  if (outcome?.status === "approved")
    await createPendingTicket(context, order, outcome.chargeId, nowMs);
  const { status } = await updateDocument(context.orders, quoteId, (current): OrderRecord => {
    if (outcome?.status === "approved")
      return current.status === "paid" ? current : { ...current, status: "paid" };
    const isOpenAttempt = current.status === "charging" && current.attempt === order.attempt;
    return isOpenAttempt ? { ...current, status: "unpaid" } : current;
  });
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
