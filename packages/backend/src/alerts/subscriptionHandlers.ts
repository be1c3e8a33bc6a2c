import type { EndpointHandlers } from "../http/endpointHandler";
import { updateDocument } from "../storage/documentRepository";
import type { AlertRepository, OutboxRepository } from "./alertRepository";

/** Makes held alerts due, so that the next delivery run applies the new quiet hours to them. */
async function rescheduleHeldAlerts(
  outbox: OutboxRepository,
  uid: string,
  nowMs: number,
): Promise<void> {
  const entryIds = await outbox.listHeldIds(uid);
  await Promise.all(
    entryIds.map((entryId) =>
      updateDocument(outbox, entryId, (entry) =>
        entry.status === "held" ? { ...entry, dueAtMs: nowMs } : entry,
      ),
    ),
  );
}

export function createSubscriptionHandlers({
  subscriptions,
  outbox,
}: AlertRepository): EndpointHandlers<"updateSubscription"> {
  return {
    // Line ids are not checked against the dataset: a seasonal line returns with a later timetable.
    async updateSubscription(preference, { caller: { uid }, nowMs }) {
      const subscribed = preference.pushEnabled && preference.pushToken !== null;
      await (subscribed ? subscriptions.set(uid, preference) : subscriptions.delete(uid));
      await rescheduleHeldAlerts(outbox, uid, nowMs);
      return { subscribed };
    },
  };
}
