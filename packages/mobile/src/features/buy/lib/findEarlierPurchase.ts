import { type PricedSelection, type TicketSelection, ticketSelectionSchema } from "@thonder/domain";

import { listPurchases, listTickets, type WalletEntry } from "@/store/wallet";

const SELECTION_FIELDS = ticketSelectionSchema.keyof().options;

export interface EarlierPurchase {
  reason: "unresolved" | "duplicate";
  selection: PricedSelection;
}

/** Returns what the traveller must be warned of before paying for `selection`, if anything. */
export function findEarlierPurchase(
  entries: readonly WalletEntry[],
  selection: TicketSelection,
  isAdditional: boolean,
): EarlierPurchase | null {
  const unresolved = listPurchases(entries, "checking").at(0);
  if (unresolved) return { reason: "unresolved", selection: unresolved.quote };
  if (isAdditional) return null;

  const duplicate = listTickets(entries).find(
    (ticket) =>
      (ticket.status === "active" || ticket.status === "pending") &&
      SELECTION_FIELDS.every((field) => ticket[field] === selection[field]),
  );
  return duplicate ? { reason: "duplicate", selection: duplicate } : null;
}
