import { formatPrice, formatTicketReference } from "@thonder/domain";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ListCard, Row, Text } from "@/components/ui";
import { spacing } from "@/theme";

import { formatDateAndTime } from "../lib/describeWalletItem";
import type { WalletItem } from "../lib/walletItem";
import { strings } from "../strings";

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      justify="space-between"
      style={styles.fact}
    >
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" tabular>
        {value}
      </Text>
    </Row>
  );
}

export function TicketFacts({
  item: { state, details, ticket, isMarkedAsUsed },
}: {
  item: WalletItem;
}): ReactNode {
  const labels = strings.detail;
  return (
    <ListCard>
      {ticket?.usedAt && (
        <Fact
          label={isMarkedAsUsed ? labels.markedAsUsed : labels.collected}
          value={formatDateAndTime(ticket.usedAt)}
        />
      )}
      <Fact label={labels.validFrom} value={formatDateAndTime(details.validFrom)} />
      <Fact label={labels.validUntil} value={formatDateAndTime(details.validTo)} />
      <Fact label={labels.price} value={formatPrice(details.amountMinor)} />
      {ticket && (state === "pending" || state === "refunded") && (
        <Fact label={labels.reference} value={formatTicketReference(ticket.orderRef)} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: spacing.md } });
