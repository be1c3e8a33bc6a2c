import { readFileSync } from "node:fs";

import {
  type Clock,
  createFirestoreRepository,
  createSigningIssuer,
  type TicketDependencies,
} from "@thonder/backend";
import type { Firestore } from "firebase-admin/firestore";

import { fakeChargeSchema, FakePaymentProcessor } from "../../test/fakes/FakePaymentProcessor";
import { ISSUER_OUTAGE_MS, TEST_PAYMENT_TOKENS } from "../../test/fakes/testPaymentTokens";
import { FAKE_CHARGES_PATH } from "../ticketConfig";

/** Returns the fake processor, and the real issuer behind an outage that a test token can start. */
export function createTicketStandIns(
  firestore: Firestore,
  clock: Clock,
  signingKeyPath: string,
): TicketDependencies {
  const charges = createFirestoreRepository(
    firestore.collection(FAKE_CHARGES_PATH),
    fakeChargeSchema,
  );
  const signingIssuer = createSigningIssuer(() => readFileSync(signingKeyPath, "utf8"));

  async function assertNoOutage(quoteId: string): Promise<void> {
    for (const chargeId of await charges.listIds("quoteId", quoteId)) {
      const charge = (await charges.get(chargeId))?.value;
      if (
        charge?.scenario === TEST_PAYMENT_TOKENS.slowIssuer &&
        (await clock.getNowMs()) < charge.createdAtMs + ISSUER_OUTAGE_MS
      )
        throw new Error("simulated issuer outage");
    }
  }

  return {
    paymentProcessor: new FakePaymentProcessor(charges, clock),
    ticketIssuer: {
      async issueBarcode(ticket) {
        await assertNoOutage(ticket.quoteId);
        return signingIssuer.issueBarcode(ticket);
      },
    },
    ticketSecrets: [],
  };
}
