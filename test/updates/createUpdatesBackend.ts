import { vi } from "vitest";

import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { drainOutbox } from "../../packages/backend/src/alerts/deliveryService";
import { fanOutAlert } from "../../packages/backend/src/alerts/fanOutService";
import { createSubscriptionHandlers } from "../../packages/backend/src/alerts/subscriptionHandlers";
import { createDisruptionHandlers } from "../../packages/backend/src/disruptions/disruptionHandlers";
import { invokeHandler } from "../../packages/backend/src/http/invokeHandler";
import { createRealtimeHandlers } from "../../packages/backend/src/realtime/realtimeHandlers";
import { createMemoryAlertStorage } from "./createMemoryAlertStorage";
import { updatesDataset } from "./updatesDataset";

export const WORKS_INPUT = {
  id: "works",
  title: "Roadworks",
  severity: "minor",
  lines: ["MET:8A"],
};

/** The disruption and alert services on in-memory storage, with a clock that a test sets. */
export function createUpdatesBackend(now = "2027-01-13T08:00:00Z", dataset = updatesDataset) {
  let nowMs = Date.parse(now);
  const context = {
    ...createMemoryAlertStorage(),
    dataset,
    pushSender: { send: vi.fn(async () => "sent") },
    clock: { getNowMs: async () => nowMs },
    logger: { info: vi.fn(), warn: vi.fn(), error: vi.fn() },
  };
  const handlers = {
    ...createDisruptionHandlers(context),
    ...createSubscriptionHandlers(context),
    ...createRealtimeHandlers(context),
  };
  const callEndpoint = async (name, input = {}, uid = "operator") =>
    (await invokeHandler(name, handlers[name], input, { caller: { uid, claims: {} }, nowMs })).body;
  const listDisruptions = async () => (await callEndpoint("disruptions")).disruptions;

  return {
    ...context,
    callEndpoint,
    listDisruptions,
    setNow: (instant) => void (nowMs = Date.parse(instant)),
    advanceBy: (durationMs) => void (nowMs += durationMs),
    publishDisruption: (fields = {}) =>
      callEndpoint("publishDisruptions", { disruptions: [{ ...WORKS_INPUT, ...fields }] }),
    publishFeed: (entities, timestampMs = nowMs) =>
      callEndpoint("publishRealtimeFeed", {
        sourceId: "test",
        feed: "alerts",
        message: encodeFeedMessage(timestampMs, entities),
      }),
    updateSubscription: (uid, fields = {}) =>
      callEndpoint(
        "updateSubscription",
        { followedLines: ["MET:8A"], pushEnabled: true, pushToken: `token-${uid}`, ...fields },
        uid,
      ),
    /** Fires the trigger of every current disruption, then the scheduled delivery. */
    async runTriggers() {
      for (const { id, alertId } of await listDisruptions())
        await fanOutAlert(context, { disruptionId: id, alertId });
      await drainOutbox(context);
    },
    listSends: () =>
      context.pushSender.send.mock.calls.map(([{ uid }, { severity }]) => `${uid} ${severity}`),
  };
}
