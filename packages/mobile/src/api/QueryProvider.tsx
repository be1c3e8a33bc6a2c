import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { createCachePersister } from "./createCachePersister";
import { MAX_CACHE_AGE_MS } from "./queryCacheFormat";

// NetInfo's reachability test would call a third-party host; failed requests give the same signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

function createPersistOptions(): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createCachePersister(),
    // The default predicate would drop a query's last response as soon as a refresh fails.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_CACHE_AGE_MS } } },
  };
}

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
  const [persistOptions] = useState(createPersistOptions);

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
