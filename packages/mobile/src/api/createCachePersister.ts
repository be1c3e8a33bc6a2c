import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Persister } from "@tanstack/react-query-persist-client";

import { getStorageKey } from "@/store/persistence/storedRecord";

import { deserializeQueryCache, serializeQueryCache } from "./queryCacheFormat";

/** The library persists on every event of any query; this writes only when a stored one changes. */
export function createCachePersister(): Persister {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getStorageKey("queryCache"),
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
  });
  let previousSignature = "";

  return {
    ...persister,
    async persistClient(client) {
      const signature = client.clientState.queries
        .map(({ queryHash, state }) => `${queryHash}@${state.dataUpdatedAt}`)
        .join();
      if (signature === previousSignature) return;
      previousSignature = signature;
      await persister.persistClient(client);
    },
  };
}
