import { buildAlertMessage, decideAlert, type Disruption } from "@thonder/domain";

import type { LocalNotifications } from "@/services/localNotifications";
import { toUpdatePreference, useUpdatesStore } from "@/store/updatesStore";

import { recordAlertIds } from "./recordAlertIds";

/**
 * Shows each alert that is due once, unless the server pushes alerts to this device. A skipped
 * alert counts as handled, so following a line does not announce its existing disruptions.
 */
export async function showLocalAlerts(
  notifications: LocalNotifications,
  disruptions: readonly Disruption[],
  nowMs: number,
): Promise<void> {
  const state = useUpdatesStore.getState();
  const preference = toUpdatePreference(state);
  const getAction = (disruption: Disruption): string =>
    decideAlert(disruption, preference, nowMs).action;
  recordAlertIds(
    "handledAlertIds",
    disruptions.filter((disruption) => getAction(disruption) !== "hold"),
  );
  if (preference.pushToken !== null) return;

  const dueAlerts = disruptions
    .filter((disruption) => getAction(disruption) === "send")
    .filter(({ alertId }) => !state.handledAlertIds.includes(alertId))
    .map(buildAlertMessage);
  // A disruption that the system refuses to show is still listed, and counted on the tab.
  await Promise.allSettled(
    dueAlerts.map((alert) => notifications.show({ ...alert, channel: "travelUpdates" })),
  );
}
