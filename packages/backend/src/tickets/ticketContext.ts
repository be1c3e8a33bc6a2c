import { ApiError, REQUEST_TIMEOUT_MS, SECOND_MS } from "@thonder/domain";
import pTimeout from "p-timeout";

import type { Logger } from "../logging/logger";
import type { PaymentProcessor } from "./paymentProcessor";
import type { TicketIssuer } from "./ticketIssuer";
import type { TicketRepository } from "./ticketRepository";

/** Leaves a request the time to record the outcome and respond. */
export const PORT_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2 * SECOND_MS;

export interface TicketPorts {
  /** Null until a card processor is connected. */
  paymentProcessor: PaymentProcessor | null;
  ticketIssuer: TicketIssuer;
}

/** The dependencies of the ticket services. */
export interface TicketContext extends TicketRepository, TicketPorts {
  logger: Logger;
}

export function requireProcessor({ paymentProcessor }: TicketPorts): PaymentProcessor {
  if (paymentProcessor === null)
    throw new ApiError("payment_unavailable", "no PaymentProcessor is configured");
  return paymentProcessor;
}

/** Rejects when the processor or issuer takes over `PORT_TIMEOUT_MS` to settle `response`. */
export function applyPortTimeout<Result>(response: Promise<Result>): Promise<Result> {
  return pTimeout(response, { milliseconds: PORT_TIMEOUT_MS });
}
