import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { getStorageKey } from "@/store/persistence/storedRecord";

import { deserializeQueryCache, MAX_CACHE_AGE_MS, serializeQueryCache } from "./queryCacheFormat";

// NetInfo's reachability test would call a third-party host; failed requests give the same signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

const persistOptions: PersistQueryClientProviderProps["persistOptions"] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getStorageKey("queryCache"),
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
  }),
  // The default predicate would drop a query's last response as soon as a refresh fails.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_CACHE_AGE_MS } } },
};

function createQueryClient(): QueryClient {
  // With `networkMode: "always"` an offline request fails at once and is shown, not paused.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );
  // iOS reports no network change that happened while the app was in the background.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void NetInfo.refresh();
      }),
    [],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
