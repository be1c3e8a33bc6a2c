import { decideAlert } from "@thonder/domain";

import { hashDocumentId } from "../storage/hashDocumentId";
import type { AlertContext, Subscription } from "./alertContext";
import type { AlertReference } from "./alertRecords";
import { findAlertDisruption } from "./findAlertDisruption";

/** Writes one outbox entry for each follower. A repeated call adds only the missing entries. */
export async function enqueueAlert(
  { disruptions, subscriptions, outbox, clock }: AlertContext,
  alert: AlertReference,
): Promise<void> {
  const nowMs = await clock.getNowMs();
  const disruption = findAlertDisruption(await disruptions.readSnapshot(nowMs), alert, nowMs);
  if (disruption === null) return;

  const enqueueEntry = async ({ uid, preference }: Subscription): Promise<void> => {
    const decision = decideAlert(disruption, preference, nowMs);
    if (decision.action === "skip") return;
    await outbox.create(hashDocumentId(alert.alertId, uid), {
      formatVersion: 1,
      uid,
      ...alert,
      ...(decision.action === "hold"
        ? { status: "held", dueAtMs: decision.untilMs }
        : { status: "pending", dueAtMs: nowMs }),
      attemptCount: 0,
      createdAtMs: nowMs,
    });
  };

  const affectsWholeOperator = disruption.selectors.some(({ operatorCode }) => operatorCode);
  for await (const page of subscriptions.listPages(affectsWholeOperator ? null : disruption.lines))
    await Promise.all(page.map(enqueueEntry));
}
