import { afterEach, describe, expect, it, vi } from "vitest";

import fixture from "../../../../test/fixtures/firestore.v1.json";
import {
  createRealtimeBackend,
  dataset,
  encodeDelay,
  FEED_START_MS,
} from "../../../../test/realtime/createRealtimeBackend";
import { FEED_LOAD_TIMEOUT_MS } from "./overlayProvider";
import { feedSnapshotSchema } from "./realtimeRecords";

afterEach(() => {
  vi.useRealTimers();
});

describe("createOverlayProvider", () => {
  it("reads each snapshot once in 5 s, however many callers there are", async () => {
    const { snapshots, publishFeed, readBoard } = createRealtimeBackend();
    const getSpy = vi.spyOn(snapshots, "get");
    await Promise.all(Array.from({ length: 50 }, (_value, index) => readBoard(index * 100)));
    expect(getSpy.mock.calls).toEqual([["test:tripUpdates"], ["test:vehiclePositions"]]);

    await publishFeed(encodeDelay(FEED_START_MS, 60));
    expect(await readBoard(4999)).toEqual(["none", null]);
    expect(await readBoard(5000)).toEqual(["live", "08:31"]);
  });

  it("does not rebuild the overlay of an unchanged snapshot", async () => {
    const { publishFeed, getOverlay } = createRealtimeBackend();
    await publishFeed(encodeDelay(FEED_START_MS, 60));
    expect(await getOverlay(FEED_START_MS)).toBe(await getOverlay(FEED_START_MS + 5000));
  });

  it("answers from the timetable when the store is down, and recovers", async () => {
    const { snapshots, logger, publishFeed, readBoard } = createRealtimeBackend();
    await publishFeed(encodeDelay(FEED_START_MS, 60));
    const getSpy = vi.spyOn(snapshots, "get").mockRejectedValue(new Error("unavailable"));
    expect(await readBoard()).toEqual(["unavailable", null]);
    expect(logger.warn).toHaveBeenCalledOnce();
    getSpy.mockRestore();
    expect(await readBoard(5000)).toEqual(["live", "08:31"]);
  });

  it("answers from the timetable when the store is slow", async () => {
    vi.useFakeTimers();
    const { snapshots, readBoard } = createRealtimeBackend();
    vi.spyOn(snapshots, "get").mockReturnValue(new Promise(() => {}));
    const board = readBoard();
    await vi.advanceTimersByTimeAsync(FEED_LOAD_TIMEOUT_MS);
    expect(await board).toEqual(["unavailable", null]);
  });

  it("uses the last read during an outage, until it expires", async () => {
    const { snapshots, publishFeed, readBoard } = createRealtimeBackend();
    await publishFeed(encodeDelay(FEED_START_MS, 60));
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
    const { snapshots, readBoard } = createRealtimeBackend();
    await snapshots.create("test:tripUpdates", { ...snapshot, datasetVersion });
    expect(await readBoard()).toEqual(["live", expected]);
  });
});
