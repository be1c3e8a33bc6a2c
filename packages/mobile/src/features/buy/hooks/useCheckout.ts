import type { FareQuote } from "@thonder/domain";
import { useState } from "react";

import { useApi } from "@/api/ApiContext";
import type { PaymentGateway } from "@/services/paymentGateway";
import { loadWallet, useWalletStore } from "@/store/wallet";

import { type EarlierPurchase, findEarlierPurchase } from "../lib/findEarlierPurchase";
import { type PurchaseFailure, purchaseTicket } from "../lib/purchaseTicket";
import { useIsPaying } from "./useIsPaying";

export interface FailedPurchase {
  failure: PurchaseFailure;
  quote: FareQuote;
}

interface CheckoutOptions {
  gateway: PaymentGateway;
  quote: FareQuote | undefined;
  isAdditional: boolean;
  onSubmitted: (ticketId: string) => void;
  onFailed: (failure: PurchaseFailure) => void;
}

interface Checkout {
  isPaying: boolean;
  failedPurchase: FailedPurchase | null;
  /** Set while the traveller is being asked whether to pay again. */
  earlierPurchase: EarlierPurchase | null;
  requestPayment: () => Promise<void>;
  confirmPayment: () => Promise<void>;
  dismissWarning: () => void;
}

export function useCheckout({
  gateway,
  quote,
  isAdditional,
  onSubmitted,
  onFailed,
}: CheckoutOptions): Checkout {
  const api = useApi();
  const isPaying = useIsPaying();
  const [failedPurchase, setFailedPurchase] = useState<FailedPurchase | null>(null);
  const [earlierPurchase, setEarlierPurchase] = useState<EarlierPurchase | null>(null);

  async function confirmPayment(): Promise<void> {
    setEarlierPurchase(null);
    setFailedPurchase(null);
    if (!quote) return;
    const outcome = await purchaseTicket(api, gateway, quote);
    if (outcome === "submitted") {
      onSubmitted(quote.quoteId);
    } else if (outcome !== "cancelled") {
      setFailedPurchase({ failure: outcome, quote });
      onFailed(outcome);
    }
  }

  async function requestPayment(): Promise<void> {
    // After a failed read at launch, the stored entries could hide an earlier purchase.
    await loadWallet();
    const warning =
      quote && findEarlierPurchase(useWalletStore.getState().entries, quote, isAdditional);
    if (warning) setEarlierPurchase(warning);
    else void confirmPayment();
  }

  return {
    isPaying,
    failedPurchase,
    earlierPurchase,
    requestPayment,
    confirmPayment,
    dismissWarning: () => setEarlierPurchase(null),
  };
}
