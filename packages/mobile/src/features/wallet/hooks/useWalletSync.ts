import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { SECOND_MS } from "@thonder/domain";
import { useIsFocused } from "expo-router";

import { useApi } from "@/api/ApiContext";
import type { ApiClient } from "@/api/createApiClient";
import { getRefetchIntervalMs } from "@/api/getRefetchIntervalMs";
import { getNowMs } from "@/store/clockStore";
import { useWalletStore } from "@/store/wallet";

import { getPollIntervalMs } from "../lib/getPollIntervalMs";
import { syncEntry, syncWallet } from "../lib/syncWallet";

// These queries only schedule requests. The responses go to the wallet store, so their data is null.

const WALLET_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const COLLECTION_POLL_INTERVAL_MS = 5 * SECOND_MS;

function getEntryQueryOptions(api: ApiClient, id: string): UseQueryOptions<null> {
  return { queryKey: ["walletEntry", id], queryFn: () => syncEntry(api, id).then(() => null) };
}

/** Polls every unconfirmed payment and pending or unreadable ticket, in the foreground only. */
export function useConfirmationPolling(): void {
  const api = useApi();
  const entries = useWalletStore((state) => state.entries);
  const openPurchaseId = useWalletStore((state) => state.openPurchaseId);
  useQueries({
    queries: entries
      .filter(
        (entry) => entry.id !== openPurchaseId && getPollIntervalMs(entry, getNowMs()) !== false,
      )
      .map((entry) => ({
        ...getEntryQueryOptions(api, entry.id),
        refetchInterval: () => getPollIntervalMs(entry, getNowMs()),
      })),
  });
}

/** Refreshes the unfinished tickets whenever the calling screen gains focus. */
export function useWalletRefresh(): UseQueryResult<null> {
  const api = useApi();
  return useQuery({
    queryKey: ["wallet"],
    queryFn: () => syncWallet(api).then(() => null),
    enabled: useIsFocused(),
    refetchInterval: WALLET_REFRESH_INTERVAL_MS,
  });
}

/** Refreshes one ticket on focus, and polls it while a machine could be collecting it. */
export function useTicketRefresh(id: string, isCollectable: boolean): UseQueryResult<null> {
  return useQuery({
    ...getEntryQueryOptions(useApi(), id),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      getRefetchIntervalMs(state.error, isCollectable ? COLLECTION_POLL_INTERVAL_MS : undefined),
  });
}
