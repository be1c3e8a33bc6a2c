import { isChargeWindowClosed, toEpochMs } from "@thonder/domain";

import { callAsInstall } from "@/api/callAsInstall";
import type { ApiClient } from "@/api/createApiClient";
import { getErrorCode, isTransientError, RequestError } from "@/api/RequestError";
import { getNowMs } from "@/store/clockStore";
import { showToast } from "@/store/toastStore";
import {
  deleteWalletEntry,
  getWalletEntry,
  loadWallet,
  putWalletEntry,
  receiveTicket,
  retryUnsavedEntries,
  useWalletStore,
  type WalletEntry,
} from "@/store/wallet";

import { strings } from "../strings";

/** Keeps a large wallet within the rate limit. The entries left out come first next time. */
const MAX_REFRESH_COUNT = 40;

/** No refusal changes a stored ticket. `nowMs` must not be later than the server's response. */
async function applyRefusal(id: string, code: string | undefined, nowMs: number): Promise<void> {
  const entry = getWalletEntry(id);
  const hasNoOrder = code === "ticket_not_found";
  const isDeclined = code === "payment_declined";
  // `ticket_not_owned` means that the install identity was lost too, so no request can restore it.
  const isUnrecoverable = code === "ticket_not_owned";
  if (entry?.kind === "unreadable" && (hasNoOrder || isDeclined || isUnrecoverable)) {
    if (isUnrecoverable) showToast({ message: strings.unrecoverable });
    await deleteWalletEntry(id);
  }
  if (
    entry?.kind === "purchase" &&
    (isDeclined || (hasNoOrder && isChargeWindowClosed(entry.quote, nowMs)))
  )
    await putWalletEntry({ ...entry, status: "unpaid" });
}

/** Updates entry `id` from the server. Rejects when the server gave no definite response. */
export async function syncEntry(api: ApiClient, id: string): Promise<void> {
  const requestedAtMs = getNowMs();
  try {
    await receiveTicket(await callAsInstall(api, "ticket", { id }));
  } catch (error) {
    if (isTransientError(error)) throw error;
    // The response has corrected a fast device clock; the earlier reading covers a suspended app.
    await applyRefusal(id, getErrorCode(error), Math.min(requestedAtMs, getNowMs()));
  }
}

function isUnfinished(entry: WalletEntry): boolean {
  if (entry.kind === "unreadable") return true;
  if (entry.kind === "purchase") return entry.status === "checking";
  const { status, validTo } = entry.ticket;
  return status === "pending" || (status === "active" && entry.updatedAtMs <= toEpochMs(validTo));
}

function getUpdatedAtMs(entry: WalletEntry): number {
  return entry.kind === "ticket" ? entry.updatedAtMs : 0;
}

/** Retries failed storage operations, then requests each entry that can still change. */
export async function syncWallet(api: ApiClient): Promise<void> {
  await loadWallet();
  await retryUnsavedEntries();
  const entries = useWalletStore
    .getState()
    .entries.filter(isUnfinished)
    .sort((a, b) => getUpdatedAtMs(a) - getUpdatedAtMs(b));
  let serverError: RequestError | undefined;
  for (const { id } of entries.slice(0, MAX_REFRESH_COUNT)) {
    try {
      await syncEntry(api, id);
    } catch (error) {
      // A 5xx can concern one ticket only, and must not block the others.
      if (!(error instanceof RequestError) || error.kind !== "server") throw error;
      serverError = error;
    }
  }
  if (serverError) throw serverError;
}

/** Returns the time of the latest response about any of `entries`, or 0. */
export function getLastUpdatedAtMs(entries: readonly WalletEntry[]): number {
  return entries.reduce((latestMs, entry) => Math.max(latestMs, getUpdatedAtMs(entry)), 0);
}
