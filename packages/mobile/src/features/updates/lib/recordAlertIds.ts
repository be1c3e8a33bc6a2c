import type { Disruption } from "@thonder/domain";

import { changeUpdatesState, useUpdatesStore } from "@/store/updatesStore";

/** More disruptions than the size limit of the list allows. */
const MAX_ALERT_ID_COUNT = 2000;

/** Moves the alert ids of `disruptions` to the end of `field`, and evicts from its start. */
export function recordAlertIds(
  field: "readAlertIds" | "handledAlertIds",
  disruptions: readonly Disruption[],
): void {
  const storedIds = new Set(useUpdatesStore.getState()[field]);
  if (disruptions.every(({ alertId }) => storedIds.has(alertId))) return;
  const alertIds = new Set(disruptions.map(({ alertId }) => alertId));
  void changeUpdatesState(
    (state) => ({
      [field]: [...state[field].filter((id) => !alertIds.has(id)), ...alertIds].slice(
        -MAX_ALERT_ID_COUNT,
      ),
    }),
    { silent: true },
  );
}
