import { type FareQuote, formatPrice, type TicketSelection } from "@thonder/domain";
import type { ReactNode } from "react";

import { Caption, Column, Row, Text } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";

import { strings } from "../strings";
import { QuoteCountdown } from "./QuoteCountdown";

interface PriceSummaryProps {
  selection: TicketSelection;
  quote: FareQuote | undefined;
  amountMinor: number | null;
}

export function PriceSummary({ selection, quote, amountMinor }: PriceSummaryProps): ReactNode {
  return (
    <Row wrap justify="space-between" gap="none">
      <Column>
        <Text variant="bodyStrong">{ticketStrings.product(selection)}</Text>
        <Caption tabular>{quote ? <QuoteCountdown quote={quote} /> : strings.gettingPrice}</Caption>
      </Column>
      {amountMinor !== null && (
        <Text variant="display" tabular>
          {formatPrice(amountMinor)}
        </Text>
      )}
    </Row>
  );
}
