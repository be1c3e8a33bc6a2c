import type { FareStation, TicketSelection } from "@thonder/domain";
import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactNode } from "react";

import { EmptyState, ErrorState } from "@/components/feedback";
import { Screen } from "@/components/layout";
import { Banner, Column, SkeletonList } from "@/components/ui";
import { useGoHome } from "@/hooks/useGoHome";
import { useServices } from "@/services/ServicesContext";
import { getNowMs } from "@/store/clockStore";

import { useFare, useFareStations } from "../hooks/useFares";
import { useIsPaying } from "../hooks/useIsPaying";
import { useSelectionForm } from "../hooks/useSelectionForm";
import { parseBuyLink } from "../lib/parseBuyLink";
import { strings } from "../strings";
import { CheckoutPanel } from "./CheckoutPanel";
import { PassengerDateFields } from "./PassengerDateFields";
import { RetryBanner } from "./RetryBanner";
import { StationFields } from "./StationFields";
import { TicketTypeField } from "./TicketTypeField";
import { UnresolvedPurchaseBanner } from "./UnresolvedPurchaseBanner";

const HEADER_PROPS = { title: strings.title, eyebrow: strings.eyebrow, showBack: true };

interface TicketFormProps {
  stations: readonly FareStation[];
  initialSelection: TicketSelection;
  isAdditional: boolean;
}

function TicketForm({ stations, initialSelection, isAdditional }: TicketFormProps): ReactNode {
  const { paymentGateway } = useServices();
  const { form, selection } = useSelectionForm(initialSelection);
  const fareQuery = useFare(selection);
  const isPaying = useIsPaying();

  const fare = fareQuery.data?.fare;
  const prices = selection ? fare?.prices[selection.passenger] : undefined;
  const isOnSale = selection !== null && fare !== null && prices?.[selection.type] !== null;
  const { unavailable } = strings.failures;

  const footer = paymentGateway ? (
    <CheckoutPanel
      // A notice about one selection must not outlive it.
      key={JSON.stringify(selection)}
      gateway={paymentGateway}
      selection={isOnSale ? selection : null}
      listedAmountMinor={(selection && prices?.[selection.type]) ?? null}
      isAdditional={isAdditional}
      refreshFare={fareQuery.refetch}
    />
  ) : (
    <>
      {fareQuery.error && <RetryBanner error={fareQuery.error} onRetry={fareQuery.refetch} />}
      <Banner tone="neutral" message={unavailable.title} detail={unavailable.message} />
    </>
  );

  return (
    <Screen {...HEADER_PROPS} footer={footer}>
      <Column gap="md" style={{ pointerEvents: isPaying ? "none" : "auto" }}>
        <UnresolvedPurchaseBanner />
        <StationFields form={form} stations={stations} />
        {fare === null && <Banner tone="warning" message={strings.noFareForPair} />}
        <TicketTypeField form={form} prices={prices} isLoading={fareQuery.isLoading} />
        <PassengerDateFields form={form} />
      </Column>
    </Screen>
  );
}

export function BuyTicketView({ params }: { params: Record<string, unknown> }): ReactNode {
  const goHome = useGoHome();
  const { data, error, refetch } = useFareStations();
  if (data?.stations.length) {
    return (
      <TicketForm
        key={JSON.stringify(params)}
        stations={data.stations}
        initialSelection={parseBuyLink(params, getNowMs())}
        isAdditional={params.additional === "true"}
      />
    );
  }
  return (
    <Screen {...HEADER_PROPS}>
      {data && (
        <EmptyState
          icon={TicketX}
          {...strings.noFares}
          action={{ label: strings.planJourney, onPress: goHome }}
        />
      )}
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />)}
    </Screen>
  );
}
