import { FAKE_CHARGES_PATH } from "../../dev/ticketConfig";
import { TEST_PAYMENT_TOKENS } from "../fakes/testPaymentTokens";
import { firestore } from "../support/serverClock";

/** Returns the charges that the emulators' fake processor has approved since `startMs`. */
export async function listApprovedCharges(startMs: number) {
  const { docs } = await firestore
    .collection(FAKE_CHARGES_PATH)
    .where("createdAtMs", ">=", startMs)
    .get();
  return docs
    .map((document) => document.data())
    .filter(({ scenario }) => scenario !== TEST_PAYMENT_TOKENS.declined);
}
