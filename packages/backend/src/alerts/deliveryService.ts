import {
  buildAlertMessage,
  decideAlert,
  type Disruption,
  MINUTE_MS,
  SECOND_MS,
} from "@thonder/domain";
import pTimeout from "p-timeout";

import type { DisruptionSnapshot } from "../disruptions/disruptionRepository";
import { describeError } from "../logging/describeError";
import { updateDocument } from "../storage/documentRepository";
import type { AlertContext } from "./alertContext";
import type { OutboxEntry } from "./alertRecords";
import { findAlertDisruption } from "./findAlertDisruption";
import type { PushRecipient } from "./pushSender";

export const MAX_ATTEMPT_COUNT = 8;
/** Doubles with each attempt. It exceeds `SEND_TIMEOUT_MS`, so attempts do not overlap. */
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const SEND_TIMEOUT_MS = 10 * SECOND_MS;

function finishEntry(entry: OutboxEntry, status: "sent" | "dropped" | "failed"): OutboxEntry {
  return { ...entry, status, dueAtMs: null };
}

async function sendAlert(
  { pushSender, subscriptions, outbox, logger }: AlertContext,
  entryId: string,
  recipient: PushRecipient,
  disruption: Disruption,
): Promise<void> {
  try {
    const result = await pTimeout(pushSender.send(recipient, buildAlertMessage(disruption)), {
      milliseconds: SEND_TIMEOUT_MS,
    });
    if (result === "invalidToken")
      await subscriptions.deleteIfTokenMatches(recipient.uid, recipient.pushToken);
    await updateDocument(outbox, entryId, (entry) =>
      finishEntry(entry, result === "sent" ? "sent" : "dropped"),
    );
  } catch (error) {
    logger.warn("alert delivery attempt failed", { entryId, ...describeError(error) });
  }
}

/** Leaves the entry finished or due later, unless another worker changes it first. */
async function processEntry(
  context: AlertContext,
  snapshot: DisruptionSnapshot,
  entryId: string,
  nowMs: number,
): Promise<void> {
  const stored = await context.outbox.get(entryId);
  if (!stored || (stored.value.dueAtMs ?? Infinity) > nowMs) return;
  const entry = stored.value;
  const { uid, attemptCount } = entry;
  const disruption = findAlertDisruption(snapshot, entry, nowMs);
  const preference = await context.subscriptions.get(uid);
  const decision = disruption && preference && decideAlert(disruption, preference, nowMs);

  if (!disruption || !preference?.pushToken || decision?.action === "skip") {
    await stored.replace(finishEntry(entry, "dropped"));
  } else if (decision?.action === "hold") {
    await stored.replace({ ...entry, status: "held", dueAtMs: decision.untilMs });
  } else if (attemptCount >= MAX_ATTEMPT_COUNT) {
    context.logger.error("alert delivery was abandoned", { entryId, attemptCount });
    await stored.replace(finishEntry(entry, "failed"));
  } else {
    // Scheduling the retry first excludes other workers, and survives a crash during the send.
    const isClaimed = await stored.replace({
      ...entry,
      status: "pending",
      attemptCount: attemptCount + 1,
      dueAtMs: nowMs + FIRST_RETRY_DELAY_MS * 2 ** attemptCount,
    });
    if (isClaimed)
      await sendAlert(context, entryId, { uid, pushToken: preference.pushToken }, disruption);
  }
}

/** Sends, holds or drops those of `entryIds` that are due. */
export async function deliverEntries(context: AlertContext, entryIds: string[]): Promise<void> {
  if (entryIds.length === 0) return;
  const nowMs = await context.clock.getNowMs();
  // Read for each page, so that it is never older than an entry of the page.
  const snapshot = await context.disruptions.readSnapshot(nowMs);
  await Promise.all(entryIds.map((entryId) => processEntry(context, snapshot, entryId, nowMs)));
}

/** Delivers every outbox entry that is due, one page at a time. */
export async function drainOutbox(context: AlertContext): Promise<void> {
  for (;;) {
    const entryIds = await context.outbox.listDueIds(await context.clock.getNowMs());
    if (entryIds.length === 0) return;
    await deliverEntries(context, entryIds);
  }
}
