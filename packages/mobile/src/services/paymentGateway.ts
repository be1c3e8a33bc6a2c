import type { FareQuote } from "@thonder/domain";

export class PaymentCancelledError extends Error {
  override readonly name = "PaymentCancelledError";
}

export interface PaymentGateway {
  /**
   * Opens the device's payment sheet and returns a token for the `pay` function. It must not
   * charge. Rejects with `PaymentCancelledError` when the traveller closes the sheet.
   */
  pay(quote: FareQuote): Promise<string>;
}
