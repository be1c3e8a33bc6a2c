import { formatPrice, formatTicketReference } from "@thonder/domain";
import type { ReactNode } from "react";

import { FactRow, ListCard } from "@/components/ui";

import { formatDateAndTime } from "../lib/describeWalletItem";
import type { WalletItem } from "../lib/walletItem";
import { strings } from "../strings";

export function TicketFacts({
  item: { state, details, ticket, isMarkedAsUsed },
}: {
  item: WalletItem;
}): ReactNode {
  const labels = strings.detail;
  return (
    <ListCard>
      {ticket?.usedAt && (
        <FactRow
          label={isMarkedAsUsed ? labels.markedAsUsed : labels.collected}
          value={formatDateAndTime(ticket.usedAt)}
        />
      )}
      <FactRow label={labels.validFrom} value={formatDateAndTime(details.validFrom)} />
      <FactRow label={labels.validUntil} value={formatDateAndTime(details.validTo)} />
      <FactRow label={labels.price} value={formatPrice(details.amountMinor)} />
      {ticket && (state === "pending" || state === "refunded") && (
        <FactRow label={labels.reference} value={formatTicketReference(ticket.orderRef)} />
      )}
    </ListCard>
  );
}
