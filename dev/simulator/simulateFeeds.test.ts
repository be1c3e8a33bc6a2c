import { getDistanceMetres } from "@thonder/domain";
import { readRealtimeFeed } from "@thonder/transit";
import { describe, expect, it } from "vitest";

import { buildBikeDataset } from "../../test/realtime/buildBikeDataset";
import { buildFeedOverlay } from "../../test/realtime/buildFeedOverlay";
import { parseTestTime } from "../../test/support/testTime";
import { simulateFeeds } from "./simulateFeeds";

const dataset = buildBikeDataset("X A 08:00 B 08:30 C 09:00\n".repeat(300));
const startMs = parseTestTime("08:15");

function simulateOverlay(nowMs: number) {
  const feeds = simulateFeeds(dataset, 1, nowMs).map(({ sourceId, feed, message }) =>
    readRealtimeFeed(dataset, sourceId, feed, message),
  );
  expect(feeds.map(({ skippedCounts }) => skippedCounts)).toEqual([{}, {}, {}]);
  return buildFeedOverlay(dataset, feeds, nowMs);
}

describe("simulateFeeds", () => {
  it("depends only on the seed and the time", () => {
    expect(simulateFeeds(dataset, 1, startMs)).toEqual(simulateFeeds(dataset, 1, startMs));
    expect(simulateFeeds(dataset, 2, startMs)).not.toEqual(simulateFeeds(dataset, 1, startMs));
  });

  it("delays some trips, cancels a few, and gives the others a vehicle", () => {
    const { predictions, vehicles } = simulateOverlay(startMs);
    const cancelledCount = predictions.filter(({ cancelled }) => cancelled).length;
    const lateCount = predictions.filter((run) => run.departureSeconds[0] > 8 * 3600 + 60).length;
    expect(cancelledCount).toSatisfy((count: number) => count > 0 && count < 15);
    expect(lateCount).toSatisfy((count: number) => count > 30 && count < 120);
    expect(vehicles).toHaveLength(300 - cancelledCount);
  });

  it("moves a vehicle at the timetable's speed", () => {
    const [before] = simulateOverlay(startMs).vehicles;
    const [after] = simulateOverlay(startMs + 60_000).vehicles;
    expect(after.vehicleId).toBe(before.vehicleId);
    expect(Math.abs(getDistanceMetres(before, after) - 100)).toBeLessThan(10);
  });

  it("keeps a bike station's number of docks", () => {
    const { freeBikes, emptyDocks } = simulateOverlay(startMs).findBikeAvailability("bikes:1")!;
    expect(freeBikes! + emptyDocks!).toBe(20);
  });
});
