import { randomBytes } from "node:crypto";

import { SNAPSHOT_FEED_TYPES } from "@thonder/domain";
import { afterEach, describe, expect, it, vi } from "vitest";

import { encodeFeedMessage } from "../../../../dev/simulator/encodeFeedMessage";
import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { createMemoryRepository } from "../../../../test/fakes/createMemoryRepository";
import fixture from "../../../../test/fixtures/firestore.v1.json";
import { formatTestTime, parseTestTime } from "../../../../test/support/testTime";
import { createDepartureHandlers } from "../departures/departureHandlers";
import { createFeedLoader } from "./createFeedLoader";
import { createOverlayProvider, FEED_LOAD_TIMEOUT_MS } from "./overlayProvider";
import { publishSnapshot } from "./publishService";
import { type FeedSnapshot, feedSnapshotSchema } from "./realtimeRecords";

const dataset = buildTestDataset("X A 08:30 B 09:00");
const startMs = parseTestTime("08:00");
const caller = { uid: "caller", claims: {} };

function encodeDelay(timestampMs: number, delay: number, tripId = "X-1") {
  return encodeFeedMessage(timestampMs, [{ tripUpdate: { trip: { tripId }, delay } }]);
}

function createBackend() {
  const snapshots = createMemoryRepository<FeedSnapshot>();
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  const loadFeeds = createFeedLoader(dataset, snapshots, SNAPSHOT_FEED_TYPES);
  const getOverlay = createOverlayProvider(dataset, loadFeeds, logger);
  const { departures } = createDepartureHandlers({ dataset, getOverlay });
  return {
    snapshots,
    logger,
    getOverlay,
    publish: (message: Uint8Array, sourceId = "test") =>
      publishSnapshot(
        { dataset, snapshots },
        "tripUpdates",
        { sourceId, feed: "tripUpdates", message },
        startMs,
      ),
    /** Returns the realtime status, and the first departure's expected time. */
    async readBoard(elapsedMs = 0) {
      const board = await departures({ stopId: "test:A" }, { caller, nowMs: startMs + elapsedMs });
      return [board.realtimeStatus, formatTestTime(board.departures[0].expected)];
    },
  };
}

afterEach(() => {
  vi.useRealTimers();
});

describe("publishing", () => {
  it("reports what it accepted and skipped", async () => {
    expect(await createBackend().publish(encodeDelay(startMs, 60, "Z"))).toEqual({
      publishedAt: "2027-01-13T08:00:00.000Z",
      acceptedCount: 0,
      skippedCounts: { unknownTrip: 1 },
    });
  });

  it.each([
    ["feed_malformed", encodeDelay(startMs, 120).subarray(0, -1), "test"],
    ["feed_out_of_order", encodeDelay(startMs - 1000, 120), "test"],
    ["feed_in_future", encodeDelay(startMs + 61_000, 120), "test"],
    ["payload_too_large", encodeDelay(startMs, 120, randomBytes(1.1e6).toString("base64")), "test"],
    ["source_not_found", encodeDelay(startMs, 120), "other"],
  ])("refuses with %s and keeps the last good snapshot", async (code, message, sourceId) => {
    const { publish, readBoard } = createBackend();
    await publish(encodeDelay(startMs, 60));
    await expect(publish(message, sourceId)).rejects.toMatchObject({ code });
    expect(await readBoard()).toEqual(["live", "08:31"]);
  });

  it("keeps the newest of concurrent messages", async () => {
    const { publish, readBoard } = createBackend();
    await Promise.allSettled(
      [2, 5, 1, 4, 3].map((count) => publish(encodeDelay(startMs + count * 1000, count * 60))),
    );
    expect(await readBoard()).toEqual(["live", "08:35"]);
  });
});

describe("reading", () => {
  it("reads each snapshot once in 5 s, however many callers there are", async () => {
    const { snapshots, publish, readBoard } = createBackend();
    const getSpy = vi.spyOn(snapshots, "get");
    await Promise.all(Array.from({ length: 50 }, (_value, index) => readBoard(index * 100)));
    expect(getSpy.mock.calls).toEqual([["test:tripUpdates"], ["test:vehiclePositions"]]);

    await publish(encodeDelay(startMs, 60));
    expect(await readBoard(4999)).toEqual(["none", null]);
    expect(await readBoard(5000)).toEqual(["live", "08:31"]);
  });

  it("does not rebuild the overlay of an unchanged snapshot", async () => {
    const { publish, getOverlay } = createBackend();
    await publish(encodeDelay(startMs, 60));
    expect(await getOverlay(startMs)).toBe(await getOverlay(startMs + 5000));
  });

  it("answers from the timetable when the store is down, and recovers", async () => {
    const { snapshots, logger, publish, readBoard } = createBackend();
    await publish(encodeDelay(startMs, 60));
    const getSpy = vi.spyOn(snapshots, "get").mockRejectedValue(new Error("unavailable"));
    expect(await readBoard()).toEqual(["unavailable", null]);
    expect(logger.warn).toHaveBeenCalledOnce();
    getSpy.mockRestore();
    expect(await readBoard(5000)).toEqual(["live", "08:31"]);
  });

  it("answers from the timetable when the store is slow", async () => {
    vi.useFakeTimers();
    const { snapshots, readBoard } = createBackend();
    vi.spyOn(snapshots, "get").mockReturnValue(new Promise(() => {}));
    const board = readBoard();
    await vi.advanceTimersByTimeAsync(FEED_LOAD_TIMEOUT_MS);
    expect(await board).toEqual(["unavailable", null]);
  });

  it("uses the last read during an outage, until it expires", async () => {
    const { snapshots, publish, readBoard } = createBackend();
    await publish(encodeDelay(startMs, 60));
    await readBoard();
    vi.spyOn(snapshots, "get").mockRejectedValue(new Error("unavailable"));
    expect(await readBoard(60_000)).toEqual(["live", "08:31"]);
    expect(await readBoard(300_000)).toEqual(["unavailable", null]);
  });
});

describe("a stored snapshot of format version 1", () => {
  const { gzippedMessage, ...fields } = fixture.realtimeSnapshots;
  const snapshot = feedSnapshotSchema.parse({
    ...fields,
    gzippedMessage: Buffer.from(gzippedMessage, "base64"),
  });

  it.each([
    ["applies to the dataset that it was posted for", dataset.stamp.datasetVersion, "08:34"],
    ["gives no predictions on another dataset", snapshot.datasetVersion, null],
  ])("%s", async (_description, datasetVersion, expected) => {
    const { snapshots, readBoard } = createBackend();
    await snapshots.create("test:tripUpdates", { ...snapshot, datasetVersion });
    expect(await readBoard()).toEqual(["live", expected]);
  });
});
