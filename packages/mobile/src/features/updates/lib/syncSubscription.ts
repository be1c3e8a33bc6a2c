import type { ApiClient } from "@/api/createApiClient";
import type { PushGateway } from "@/services/PushGateway";
import { changeUpdatesState, toUpdatePreference, useUpdatesStore } from "@/store/updatesStore";

/**
 * Brings the push vendor and the server into line with the stored preference. It is safe to repeat
 * after a failure at any step, and sends nothing for a device that has never had a token.
 */
export async function syncSubscription(api: ApiClient, pushGateway: PushGateway): Promise<void> {
  const { pushEnabled, pushToken: storedToken } = useUpdatesStore.getState();
  const pushToken = pushEnabled ? await pushGateway.register() : null;
  if (pushToken !== null) {
    await changeUpdatesState(() => ({ pushToken }));
    await api.call("updateSubscription", toUpdatePreference(useUpdatesStore.getState()));
  } else if (storedToken !== null) {
    try {
      await pushGateway.unregister(storedToken);
    } finally {
      await api.call("updateSubscription", { followedLines: [], pushEnabled: false });
    }
    await changeUpdatesState(() => ({ pushToken: null }));
  }
}
