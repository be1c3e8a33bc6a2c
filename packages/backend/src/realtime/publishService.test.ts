import { randomBytes } from "node:crypto";

import { describe, expect, it } from "vitest";

import {
  createRealtimeBackend,
  encodeDelay,
  FEED_START_MS,
} from "../../../../test/realtime/createRealtimeBackend";

describe("publishSnapshot", () => {
  it("reports what it accepted and skipped", async () => {
    expect(await createRealtimeBackend().publishFeed(encodeDelay(FEED_START_MS, 60, "Z"))).toEqual({
      publishedAt: "2027-01-13T08:00:00.000Z",
      acceptedCount: 0,
      skippedCounts: { unknownTrip: 1 },
    });
  });

  it.each([
    ["feed_malformed", encodeDelay(FEED_START_MS, 120).subarray(0, -1), "test"],
    ["feed_out_of_order", encodeDelay(FEED_START_MS - 1000, 120), "test"],
    ["feed_in_future", encodeDelay(FEED_START_MS + 61_000, 120), "test"],
    [
      "payload_too_large",
      encodeDelay(FEED_START_MS, 120, randomBytes(1.1e6).toString("base64")),
      "test",
    ],
    ["source_not_found", encodeDelay(FEED_START_MS, 120), "other"],
  ])("refuses with %s and keeps the last good snapshot", async (code, message, sourceId) => {
    const { publishFeed, readBoard } = createRealtimeBackend();
    await publishFeed(encodeDelay(FEED_START_MS, 60));
    await expect(publishFeed(message, sourceId)).rejects.toMatchObject({ code });
    expect(await readBoard()).toEqual(["live", "08:31"]);
  });

  it("keeps the newest of concurrent messages", async () => {
    const { publishFeed, readBoard } = createRealtimeBackend();
    await Promise.allSettled(
      [2, 5, 1, 4, 3].map((count) =>
        publishFeed(encodeDelay(FEED_START_MS + count * 1000, count * 60)),
      ),
    );
    expect(await readBoard()).toEqual(["live", "08:35"]);
  });
});
