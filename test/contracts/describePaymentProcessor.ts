import { randomUUID } from "node:crypto";

import type { PaymentProcessor } from "@thonder/backend";
import { beforeEach, describe, expect, it } from "vitest";

export interface ProcessorHarness {
  processor: PaymentProcessor;
  /** Returns an unused payment token that the processor will approve or decline. */
  createToken(outcome: "approved" | "declined"): Promise<string>;
  /** Reads from the processor's own ledger the pence captured, less refunds, under a key. */
  getNetAmountMinor(idempotencyKey: string): Promise<number>;
}

const AMOUNT_MINOR = 1250;

/** Declares the tests that every `PaymentProcessor` must pass, against the vendor's test mode. */
export function describePaymentProcessor(
  name: string,
  { processor, createToken, getNetAmountMinor }: ProcessorHarness,
) {
  async function createCharge(idempotencyKey, outcome) {
    return processor.createCharge({
      idempotencyKey,
      paymentToken: await createToken(outcome),
      amountMinor: AMOUNT_MINOR,
      currency: "GBP",
    });
  }

  describe(`${name} meets the PaymentProcessor contract`, () => {
    let key;
    beforeEach(() => {
      key = `${randomUUID()}:1`;
    });

    it("captures the exact amount, and finds the charge by its key", async () => {
      const outcome = await createCharge(key, "approved");
      expect(outcome).toEqual({ status: "approved", chargeId: expect.any(String) });
      expect(await processor.findCharge(key)).toEqual(outcome);
      expect(await getNetAmountMinor(key)).toBe(AMOUNT_MINOR);
    });

    it("returns a decline instead of rejecting, and captures nothing", async () => {
      expect(await createCharge(key, "declined")).toEqual({ status: "declined" });
      expect(await processor.findCharge(key)).toEqual({ status: "declined" });
      expect(await getNetAmountMinor(key)).toBe(0);
    });

    it("declines a malformed token", async () => {
      const request = {
        idempotencyKey: key,
        paymentToken: "malformed",
        amountMinor: AMOUNT_MINOR,
        currency: "GBP",
      };
      expect(await processor.createCharge(request)).toEqual({ status: "declined" });
    });

    it.each([
      ["approved", AMOUNT_MINOR],
      ["declined", 0],
    ])(
      "repeats a first outcome of %s for the same key with another token",
      async (firstOutcome, expectedMinor) => {
        const outcome = await createCharge(key, firstOutcome);
        expect(await createCharge(key, "approved")).toEqual(outcome);
        expect(await getNetAmountMinor(key)).toBe(expectedMinor);
      },
    );

    it("captures once for concurrent requests, none of which reports a decline", async () => {
      const results = await Promise.allSettled(
        Array.from({ length: 10 }, () => createCharge(key, "approved")),
      );
      const outcome = await processor.findCharge(key);
      for (const result of results)
        if (result.status === "fulfilled") expect(result.value).toEqual(outcome);
      expect(await getNetAmountMinor(key)).toBe(AMOUNT_MINOR);
    });

    it("treats the next attempt as a new charge", async () => {
      await createCharge(key, "declined");
      expect(await createCharge(key.replace(/1$/, "2"), "approved")).toMatchObject({
        status: "approved",
      });
    });

    it("finds nothing for an unused key, and leaves it usable", async () => {
      expect(await processor.findCharge(key)).toBeNull();
      expect(await createCharge(key, "approved")).toMatchObject({ status: "approved" });
    });

    it("refunds once however often it is asked, and does not charge the key again", async () => {
      const outcome = await createCharge(key, "approved");
      await processor.refundCharge(outcome.chargeId);
      await processor.refundCharge(outcome.chargeId);
      expect(await createCharge(key, "approved")).toEqual(outcome);
      expect(await getNetAmountMinor(key)).toBe(0);
    });

    it("rejects the refund of an unknown charge", async () => {
      await expect(processor.refundCharge(randomUUID())).rejects.toThrow();
    });
  });
}
