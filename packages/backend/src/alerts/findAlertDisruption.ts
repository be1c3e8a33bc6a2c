import type { Disruption } from "@thonder/domain";

import type { DisruptionSnapshot } from "../disruptions/disruptionRepository";
import type { AlertReference } from "./alertRecords";

/** Returns null when the disruption has ended, or a later alert has superseded this one. */
export function findAlertDisruption(
  { recordsById }: DisruptionSnapshot,
  { disruptionId, alertId }: AlertReference,
  nowMs: number,
): Disruption | null {
  const record = recordsById.get(disruptionId);
  return record?.disruption.alertId === alertId && record.endsAtMs > nowMs
    ? record.disruption
    : null;
}
