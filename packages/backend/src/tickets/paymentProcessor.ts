export interface ChargeRequest {
  /** `<quoteId>:<attempt>`. */
  idempotencyKey: string;
  paymentToken: string;
  amountMinor: number;
  currency: string;
}

export type ChargeOutcome = { status: "approved"; chargeId: string } | { status: "declined" };

/** The port to a card processor. A rejection from any method means that the outcome is unknown. */
export interface PaymentProcessor {
  /** Charges at most once per `idempotencyKey`, whatever token a repeated request carries. */
  createCharge(request: ChargeRequest): Promise<ChargeOutcome>;
  /** Returns null when the processor has no request with `idempotencyKey`. Never charges. */
  findCharge(idempotencyKey: string): Promise<ChargeOutcome | null>;
  /** Refunds the whole charge. Succeeds without effect when it is already refunded. */
  refundCharge(chargeId: string): Promise<void>;
}
