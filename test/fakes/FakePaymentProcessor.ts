import type {
  ChargeOutcome,
  ChargeRequest,
  Clock,
  DocumentRepository,
  PaymentProcessor,
} from "@thonder/backend";
import * as z from "zod";

import { PROCESSOR_OUTAGE_MS, TEST_PAYMENT_TOKENS } from "./testPaymentTokens";

export const fakeChargeSchema = z.object({
  quoteId: z.string(),
  scenario: z.enum(TEST_PAYMENT_TOKENS).catch(TEST_PAYMENT_TOKENS.declined),
  amountMinor: z.int(),
  createdAtMs: z.number(),
  refunded: z.boolean(),
});
export type FakeCharge = z.infer<typeof fakeChargeSchema>;

/** Moves no money. `charges` is keyed by idempotency key, which is also the charge id. */
export class FakePaymentProcessor implements PaymentProcessor {
  private readonly charges: DocumentRepository<FakeCharge>;
  private readonly clock: Clock;

  constructor(charges: DocumentRepository<FakeCharge>, clock: Clock) {
    this.charges = charges;
    this.clock = clock;
  }

  async createCharge({
    idempotencyKey,
    paymentToken,
    amountMinor,
  }: ChargeRequest): Promise<ChargeOutcome> {
    const charge = fakeChargeSchema.parse({
      quoteId: idempotencyKey.split(":")[0],
      scenario: paymentToken,
      amountMinor,
      createdAtMs: await this.clock.getNowMs(),
      refunded: false,
    });
    await this.charges.create(idempotencyKey, charge);
    return (await this.findCharge(idempotencyKey))!;
  }

  async findCharge(idempotencyKey: string): Promise<ChargeOutcome | null> {
    const charge = (await this.charges.get(idempotencyKey))?.value;
    if (charge === undefined) return null;
    if (charge.scenario === TEST_PAYMENT_TOKENS.declined) return { status: "declined" };
    if (
      charge.scenario === TEST_PAYMENT_TOKENS.timeout &&
      (await this.clock.getNowMs()) < charge.createdAtMs + PROCESSOR_OUTAGE_MS
    )
      throw new Error("simulated processor timeout");
    return { status: "approved", chargeId: idempotencyKey };
  }

  async refundCharge(chargeId: string): Promise<void> {
    const charge = await this.charges.get(chargeId);
    if (charge === null) throw new Error(`no charge has chargeId "${chargeId}"`);
    await charge.replace({ ...charge.value, refunded: true });
  }
}
