import { type FareQuote, formatPrice, type TicketSelection } from "@thonder/domain";
import { useNavigation, useRouter } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { Banner, Button, Caption } from "@/components/ui";
import { getTicketHref } from "@/lib/ticketLink";
import type { PaymentGateway } from "@/services/paymentGateway";
import { showToast } from "@/store/toastStore";
import { useWalletTickets } from "@/store/wallet";

import { type FailedPurchase, useCheckout } from "../hooks/useCheckout";
import { useQuote } from "../hooks/useQuote";
import { strings } from "../strings";
import { PriceSummary } from "./PriceSummary";
import { RepeatPurchaseDialog } from "./RepeatPurchaseDialog";
import { RetryBanner } from "./RetryBanner";

interface CheckoutPanelProps {
  gateway: PaymentGateway;
  selection: TicketSelection | null;
  /** The price in the fare list, which is shown until the quote arrives. */
  listedAmountMinor: number | null;
  isAdditional: boolean;
  refreshFare: () => unknown;
}

function describeFailure(
  { failure, quote: failedQuote }: FailedPurchase,
  quote: FareQuote | undefined,
): string {
  if (quote && quote.amountMinor !== failedQuote.amountMinor)
    return strings.priceChanged(
      formatPrice(failedQuote.amountMinor),
      formatPrice(quote.amountMinor),
    );
  if (quote && failure === "expired") return strings.priceUnchanged(formatPrice(quote.amountMinor));
  return strings.failures[failure].message;
}

export function CheckoutPanel({
  gateway,
  selection,
  listedAmountMinor,
  isAdditional,
  refreshFare,
}: CheckoutPanelProps): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const isFirstPurchase = useWalletTickets().length === 0;
  const { quote, error, renewQuote } = useQuote(selection);
  const checkout = useCheckout({
    gateway,
    quote,
    isAdditional,
    onFailed(failure) {
      renewQuote();
      if (!navigation.isFocused()) showToast({ message: strings.failures[failure].title });
    },
    onSubmitted(ticketId) {
      if (navigation.isFocused()) router.replace(getTicketHref(ticketId));
    },
  });

  const isFareListOutdated =
    quote !== undefined && listedAmountMinor !== null && quote.amountMinor !== listedAmountMinor;
  useEffect(() => {
    if (isFareListOutdated) refreshFare();
  }, [isFareListOutdated, refreshFare]);

  function retryPricing(): void {
    refreshFare();
    renewQuote();
  }

  const { failedPurchase, earlierPurchase } = checkout;
  return (
    <>
      {error && <RetryBanner error={error} onRetry={retryPricing} />}
      {failedPurchase && !error && (
        <Banner
          tone="warning"
          message={strings.failures[failedPurchase.failure].title}
          detail={describeFailure(failedPurchase, quote)}
        />
      )}
      {selection && !error && (
        <PriceSummary
          selection={selection}
          quote={quote}
          amountMinor={quote?.amountMinor ?? listedAmountMinor}
        />
      )}
      <Button
        label={quote ? strings.payPrice(formatPrice(quote.amountMinor)) : strings.pay}
        disabled={!quote || error !== null}
        loading={checkout.isPaying}
        onPress={checkout.requestPayment}
      />
      {isFirstPurchase && !failedPurchase && (
        <Caption align="center">{strings.keptOnPhone}</Caption>
      )}
      {earlierPurchase && (
        <RepeatPurchaseDialog
          earlierPurchase={earlierPurchase}
          onConfirm={checkout.confirmPayment}
          onCancel={checkout.dismissWarning}
        />
      )}
    </>
  );
}
