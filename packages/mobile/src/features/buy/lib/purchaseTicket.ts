import { type FareQuote, isQuoteExpired } from "@thonder/domain";

import { callAsInstall } from "@/api/callAsInstall";
import type { ApiClient } from "@/api/createApiClient";
import { getErrorCode } from "@/api/RequestError";
import { PaymentCancelledError, type PaymentGateway } from "@/services/paymentGateway";
import { getNowMs } from "@/store/clockStore";
import { saveInstall } from "@/store/installStore";
import {
  deleteWalletEntry,
  getWalletEntry,
  loadWallet,
  putWalletEntry,
  receiveTicket,
  setOpenPurchase,
  useWalletStore,
} from "@/store/wallet";

/** Outcomes after which it is certain that no charge was made. */
export type PurchaseFailure =
  | "expired"
  | "declined"
  | "unavailable"
  | "sheetFailed"
  | "storageFailed";
/** `submitted`: the wallet holds the ticket, or a purchase whose outcome it will poll. */
type PurchaseOutcome = PurchaseFailure | "cancelled" | "submitted";

/** Any other error leaves the outcome unknown. */
const FAILURE_BY_ERROR_CODE = new Map<string | undefined, PurchaseFailure>([
  ["quote_expired", "expired"],
  ["quote_not_found", "expired"],
  ["payment_declined", "declined"],
  ["payment_unavailable", "unavailable"],
]);

function recordPurchase(quote: FareQuote): Promise<boolean> {
  return putWalletEntry({
    kind: "purchase",
    id: quote.quoteId,
    quote,
    status: "checking",
    startedAtMs: getNowMs(),
  });
}

async function submitPayment(
  api: ApiClient,
  quote: FareQuote,
  paymentToken: string,
): Promise<PurchaseOutcome> {
  try {
    await receiveTicket(await callAsInstall(api, "pay", { quoteId: quote.quoteId, paymentToken }));
  } catch (error) {
    const failure = FAILURE_BY_ERROR_CODE.get(getErrorCode(error));
    if (failure) return failure;
    // Restarts the period of fast polling, which the payment sheet may have used up.
    if (getWalletEntry(quote.quoteId)?.kind === "purchase") await recordPurchase(quote);
  }
  return "submitted";
}

async function collectPayment(
  api: ApiClient,
  gateway: PaymentGateway,
  quote: FareQuote,
): Promise<PurchaseOutcome> {
  // With these two records on disk, the next launch can find the ticket after any crash.
  const isRecoverable =
    (await loadWallet()) && (await saveInstall()) && (await recordPurchase(quote));
  if (!isRecoverable) return "storageFailed";
  return gateway.pay(quote).then(
    (paymentToken) => submitPayment(api, quote, paymentToken),
    (error: unknown) => (error instanceof PaymentCancelledError ? "cancelled" : "sheetFailed"),
  );
}

/** Takes payment for `quote`. A declined quote must not be passed again: a decline is final. */
export async function purchaseTicket(
  api: ApiClient,
  gateway: PaymentGateway,
  quote: FareQuote,
): Promise<PurchaseOutcome> {
  if (useWalletStore.getState().openPurchaseId !== null) return "cancelled";
  if (getWalletEntry(quote.quoteId)) return "submitted";
  if (isQuoteExpired(quote, getNowMs())) return "expired";

  setOpenPurchase(quote.quoteId);
  try {
    const outcome = await collectPayment(api, gateway, quote);
    if (outcome !== "submitted") await deleteWalletEntry(quote.quoteId);
    return outcome;
  } finally {
    setOpenPurchase(null);
  }
}
