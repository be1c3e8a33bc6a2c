import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Persister } from "@tanstack/react-query-persist-client";

import { deviceStorage } from "@/store/persistence/deviceStorage";
import { getStorageKey } from "@/store/persistence/storedRecord";

import { deserializeQueryCache, serializeQueryCache } from "./queryCacheFormat";

/** The library persists on every event of any query; this writes only when a stored one changes. */
export function createCachePersister(): Persister {
  const persister = createAsyncStoragePersister({
    storage: deviceStorage,
    key: getStorageKey("queryCache"),
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
  });
  let previousSignature = "";

  return {
    ...persister,
    // Queries wait for the restore. After a rejection they would also wait for a deletion.
    restoreClient: () => Promise.resolve(persister.restoreClient()).catch(() => undefined),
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
