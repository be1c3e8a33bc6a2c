import { systemClock } from "@thonder/backend/handlers";

import { describePaymentProcessor } from "../contracts/describePaymentProcessor";
import { createMemoryRepository } from "./createMemoryRepository";
import { FakePaymentProcessor } from "./FakePaymentProcessor";
import { TEST_PAYMENT_TOKENS } from "./testPaymentTokens";

const charges = createMemoryRepository();

describePaymentProcessor("FakePaymentProcessor", {
  processor: new FakePaymentProcessor(charges, systemClock),
  createToken: async (outcome) => TEST_PAYMENT_TOKENS[outcome],
  async getNetAmountMinor(idempotencyKey) {
    const { scenario, refunded, amountMinor } = charges.values.get(idempotencyKey);
    return scenario === TEST_PAYMENT_TOKENS.declined || refunded ? 0 : amountMinor;
  },
});
