import { ApiError } from "@thonder/domain";

import type { Logger } from "../http/logger";
import type { PaymentProcessor } from "./paymentProcessor";
import type { TicketIssuer } from "./ticketIssuer";
import type { TicketRepository } from "./ticketRepository";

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
