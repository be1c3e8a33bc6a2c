import { decideAlert } from "@thonder/domain";

import { hashDocumentId } from "../storage/hashDocumentId";
import type { AlertContext } from "./alertContext";
import type { AlertReference } from "./alertRecords";
import type { Subscription } from "./alertRepository";
import { deliverEntries } from "./deliveryService";
import { findAlertDisruption } from "./findAlertDisruption";

/**
 * Writes one outbox entry for each follower, and delivers those that are not held. A repeated call
 * does only the work that an earlier one left.
 */
export async function fanOutAlert(context: AlertContext, alert: AlertReference): Promise<void> {
  const { disruptions, subscriptions, outbox, clock } = context;
  const nowMs = await clock.getNowMs();
  const disruption = findAlertDisruption(await disruptions.readSnapshot(nowMs), alert, nowMs);
  if (disruption === null) return;

  /** Returns the id of the entry if it is due now. */
  const enqueueEntry = async ({ uid, preference }: Subscription): Promise<string | null> => {
    const decision = decideAlert(disruption, preference, nowMs);
    if (decision.action === "skip") return null;
    const entryId = hashDocumentId(alert.alertId, uid);
    const isHeld = decision.action === "hold";
    await outbox.create(entryId, {
      formatVersion: 1,
      uid,
      ...alert,
      status: isHeld ? "held" : "pending",
      dueAtMs: isHeld ? decision.untilMs : nowMs,
      attemptCount: 0,
      createdAtMs: nowMs,
    });
    return isHeld ? null : entryId;
  };

  const affectsWholeOperator = disruption.selectors.some(({ operatorCode }) => operatorCode);
  const lineIds = affectsWholeOperator ? null : disruption.lines;
  for await (const page of subscriptions.listPages(lineIds)) {
    const entryIds = await Promise.all(page.map(enqueueEntry));
    const dueIds = entryIds.filter((entryId) => entryId !== null);
    await deliverEntries(context, dueIds);
  }
}
