import { useQuery } from "@tanstack/react-query";
import { type AlertMessage, SECOND_MS } from "@thonder/domain";

import { useServices } from "@/services/ServicesContext";
import { useUpdatesStore } from "@/store/updatesStore";

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Shows the pushes that `RecordingPushSender` recorded for this user, as a vendor would. */
export function RecordedPushReceiver(): null {
  const { backend, notifications } = useServices();
  const isRegistered = useUpdatesStore(({ pushToken }) => pushToken !== null);

  async function receivePushes(): Promise<null> {
    const response = await fetch(`${backend.functionsUrl}/pushInbox`, {
      method: "POST",
      body: await backend.getIdToken(false),
    });
    const alerts: AlertMessage[] = await response.json();
    for (const alert of alerts) await notifications.show({ ...alert, channel: "travelUpdates" });
    return null;
  }

  useQuery({
    queryKey: ["pushInbox"],
    queryFn: receivePushes,
    enabled: isRegistered,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return null;
}
