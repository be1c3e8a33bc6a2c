import { formatInstant, type Ticket } from "@thonder/domain";
import { create } from "zustand";

import { getNowMs } from "../clockStore";
import { mergeTicket, type WalletEntry } from "./walletEntry";
import { readEntries, writeEntry } from "./walletStorage";

interface WalletState {
  /** False until storage has been read successfully. */
  isLoaded: boolean;
  entries: readonly WalletEntry[];
  /** The entries whose latest change is in memory only. */
  unsavedIds: readonly string[];
  /** The purchase whose payment sheet or `pay` request is still open. */
  openPurchaseId: string | null;
}

export const useWalletStore = create<WalletState>(() => ({
  isLoaded: false,
  entries: [],
  unsavedIds: [],
  openPurchaseId: null,
}));

/** Resolves to whether the wallet has been read. A failed read is retried by the next call. */
export async function loadWallet(): Promise<boolean> {
  if (useWalletStore.getState().isLoaded) return true;
  try {
    const entries = await readEntries();
    useWalletStore.setState((state) => (state.isLoaded ? state : { isLoaded: true, entries }));
    return true;
  } catch {
    return false;
  }
}

export function getWalletEntry(id: string): WalletEntry | undefined {
  return useWalletStore.getState().entries.find((entry) => entry.id === id);
}

async function persistEntry(id: string): Promise<boolean> {
  const isSaved = await writeEntry(id, getWalletEntry(id)).then(
    () => true,
    () => false,
  );
  useWalletStore.setState(({ unsavedIds }) => {
    const otherIds = unsavedIds.filter((unsavedId) => unsavedId !== id);
    return { unsavedIds: isSaved ? otherIds : [...otherIds, id] };
  });
  return isSaved;
}

function replaceEntry(id: string, replacements: readonly WalletEntry[]): Promise<boolean> {
  useWalletStore.setState(({ entries }) => ({
    entries: [...entries.filter((entry) => entry.id !== id), ...replacements],
  }));
  return persistEntry(id);
}

/** Changes the state at once, and resolves to whether the change reached the device's storage. */
export function putWalletEntry(entry: WalletEntry): Promise<boolean> {
  return replaceEntry(entry.id, [entry]);
}

export function deleteWalletEntry(id: string): Promise<boolean> {
  return replaceEntry(id, []);
}

export async function retryUnsavedEntries(): Promise<void> {
  await Promise.all(useWalletStore.getState().unsavedIds.map(persistEntry));
}

/** Ignores a ticket that has no entry, so that a late response cannot restore a removed one. */
export async function receiveTicket(ticket: Ticket): Promise<void> {
  const entry = getWalletEntry(ticket.id);
  if (entry) await putWalletEntry(mergeTicket(entry, ticket, getNowMs()));
}

export async function setTicketUsed(id: string, isUsed: boolean): Promise<void> {
  const entry = getWalletEntry(id);
  if (entry?.kind === "ticket")
    await putWalletEntry({ ...entry, markedUsedAt: isUsed ? formatInstant(getNowMs()) : null });
}

export function setOpenPurchase(openPurchaseId: string | null): void {
  useWalletStore.setState({ openPurchaseId });
}
