import { SNAPSHOT_FEED_TYPES } from "@thonder/domain";
import { vi } from "vitest";

import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import { createDepartureHandlers } from "../../packages/backend/src/departures/departureHandlers";
import { createFeedLoader } from "../../packages/backend/src/realtime/createFeedLoader";
import { createOverlayProvider } from "../../packages/backend/src/realtime/overlayProvider";
import { publishSnapshot } from "../../packages/backend/src/realtime/publishService";
import type { FeedSnapshot } from "../../packages/backend/src/realtime/realtimeRecords";
import { buildTestDataset } from "../datasets/buildTestDataset";
import { createMemoryRepository } from "../fakes/createMemoryRepository";
import { formatTestTime, parseTestTime } from "../support/testTime";

export const dataset = buildTestDataset("X A 08:30 B 09:00");
export const FEED_START_MS = parseTestTime("08:00");
const caller = { uid: "caller", claims: {} };

export function encodeDelay(timestampMs: number, delay: number, tripId = "X-1") {
  return encodeFeedMessage(timestampMs, [{ tripUpdate: { trip: { tripId }, delay } }]);
}

/** Trip updates and the departure board of `dataset` on in-memory storage, at `FEED_START_MS`. */
export function createRealtimeBackend() {
  const snapshots = createMemoryRepository<FeedSnapshot>();
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const loadFeeds = createFeedLoader(dataset, snapshots, SNAPSHOT_FEED_TYPES);
  const getOverlay = createOverlayProvider(dataset, loadFeeds, logger);
  const { departures } = createDepartureHandlers({ dataset, getOverlay });
  return {
    snapshots,
    logger,
    getOverlay,
    publishFeed: (message: Uint8Array, sourceId = "test") =>
      publishSnapshot(
        { dataset, snapshots },
        "tripUpdates",
        { sourceId, feed: "tripUpdates", message },
        FEED_START_MS,
      ),
    /** Returns the realtime status, and the first departure's expected time. */
    async readBoard(elapsedMs = 0) {
      const board = await departures(
        { stopId: "test:A" },
        { caller, nowMs: FEED_START_MS + elapsedMs },
      );
      return [board.realtimeStatus, formatTestTime(board.departures[0].expected)];
    },
  };
}
