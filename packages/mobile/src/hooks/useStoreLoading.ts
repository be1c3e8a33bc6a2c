import { SECOND_MS } from "@thonder/domain";
import { useEffect, useState } from "react";

import { loadStores, retryStorageOperations } from "@/store/loadStores";

const STORAGE_RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Returns whether the first read of the device's records has ended, and retries what fails. */
export function useStoreLoading(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void loadStores().then(() => setIsLoaded(true));
    const timer = setInterval(retryStorageOperations, STORAGE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return isLoaded;
}
