import type { FareQuote } from "@thonder/domain";

import {
  PaymentCancelledError,
  type PaymentGateway,
} from "../../packages/mobile/src/services/paymentGateway";

interface PaymentRequest {
  quote: FareQuote;
  respond(paymentToken: string): void;
  cancel(): void;
}

/** Holds each payment open until a test, or the test payment sheet, responds to it. */
export class FakePaymentGateway implements PaymentGateway {
  private request: PaymentRequest | null = null;
  private readonly listeners = new Set<() => void>();

  readonly getRequest = (): PaymentRequest | null => this.request;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  pay(quote: FareQuote): Promise<string> {
    return new Promise<string>((resolve, reject) => {
      this.setRequest({
        quote,
        respond: resolve,
        cancel: () => reject(new PaymentCancelledError()),
      });
    }).finally(() => this.setRequest(null));
  }

  private setRequest(request: PaymentRequest | null): void {
    this.request = request;
    for (const listener of this.listeners) listener();
  }
}
