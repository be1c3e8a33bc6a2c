import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApi } from "@/api/ApiContext";
import { useServices } from "@/services/ServicesContext";
import { useUpdatesStore } from "@/store/updatesStore";

import { syncSubscription } from "../lib/syncSubscription";

const SYNC_ID = "syncSubscription";
const SYNCED_FIELDS = ["followedLines", "pushEnabled", "quietStart", "quietEnd"] as const;

/** Syncs at launch, since a token may change, and after each change of preference. */
export function useSubscriptionSync(): void {
  const api = useApi();
  const { pushGateway } = useServices();
  const { mutate } = useMutation({
    mutationKey: [SYNC_ID],
    // One scope runs its mutations in order, so an older preference never overwrites a newer one.
    scope: { id: SYNC_ID },
    mutationFn: () => syncSubscription(api, pushGateway),
    retry: true,
  });

  useEffect(() => {
    mutate();
    return useUpdatesStore.subscribe((state, previousState) => {
      if (SYNCED_FIELDS.some((field) => state[field] !== previousState[field])) mutate();
    });
  }, [mutate]);
}

export function useIsSubscriptionSyncFailing(): boolean {
  return (
    useIsMutating({ mutationKey: [SYNC_ID], predicate: ({ state }) => state.failureCount > 0 }) > 0
  );
}
