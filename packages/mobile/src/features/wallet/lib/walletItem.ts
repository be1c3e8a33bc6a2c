import {
  getTicketState,
  getTicketValidity,
  getValidityState,
  isRemovableState,
  type PricedSelection,
  type Ticket,
  type TicketState,
  type TicketValidity,
  toEpochMs,
} from "@thonder/domain";

import { getEntryTicket, isMarkedAsUsed, type WalletEntry } from "@/store/wallet/walletEntry";

/** A ticket, or a payment that may become one, as the screens show it. */
export interface WalletItem {
  id: string;
  state: TicketState | "checking";
  details: PricedSelection & TicketValidity;
  /** Null while the payment is being checked. */
  ticket: Ticket | null;
  /** True when the traveller, not a ticket machine, made it used. */
  isMarkedAsUsed: boolean;
}

const WALLET_GROUPS = ["active", "upcoming", "finished"] as const;
export type WalletGroup = (typeof WALLET_GROUPS)[number];

export function getWalletItem(entry: WalletEntry, nowMs: number): WalletItem | null {
  const { id } = entry;
  if (entry.kind === "ticket") {
    const ticket = getEntryTicket(entry);
    return {
      id,
      state: getTicketState(ticket, nowMs),
      details: ticket,
      ticket,
      isMarkedAsUsed: isMarkedAsUsed(entry),
    };
  }
  if (entry.kind === "unreadable" || entry.status === "unpaid") return null;
  const { quote } = entry;
  return {
    id,
    state: "checking",
    details: { ...quote, ...getTicketValidity(quote.type, quote.travelDate) },
    ticket: null,
    isMarkedAsUsed: false,
  };
}

export function isRemovable({ state }: WalletItem): boolean {
  return state !== "checking" && isRemovableState(state);
}

function getGroup(item: WalletItem, nowMs: number): WalletGroup {
  if (isRemovable(item)) return "finished";
  return getValidityState(item.details, nowMs) === "upcoming" ? "upcoming" : "active";
}

/** Soonest first, except for finished tickets, where the latest comes first. */
function getSortKey(item: WalletItem): number {
  return isRemovable(item)
    ? -toEpochMs(item.ticket?.usedAt ?? item.details.validTo)
    : toEpochMs(item.details.validFrom);
}

export function isUnconfirmed({ state }: WalletItem): boolean {
  return state === "checking" || state === "pending";
}

/** Returns each non-empty group's name, followed by its items. Unconfirmed ones lose ties. */
export function listWalletRows(
  entries: readonly WalletEntry[],
  nowMs: number,
): (WalletGroup | WalletItem)[] {
  const items = entries
    .flatMap((entry) => getWalletItem(entry, nowMs) ?? [])
    .map((item) => ({ item, group: getGroup(item, nowMs), sortKey: getSortKey(item) }))
    .sort(
      (a, b) =>
        a.sortKey - b.sortKey ||
        Number(isUnconfirmed(a.item)) - Number(isUnconfirmed(b.item)) ||
        (a.item.id < b.item.id ? -1 : 1),
    );
  return WALLET_GROUPS.flatMap((name) => {
    const groupItems = items.filter(({ group }) => group === name).map(({ item }) => item);
    return groupItems.length === 0 ? [] : [name, ...groupItems];
  });
}
