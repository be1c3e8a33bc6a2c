import { DAY_MS } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { buildTripFeed, buildVehicleFeed } from "../../../../test/realtime/buildFeedOverlay";
import { CANCELED } from "../../../../test/realtime/feedEnums";
import { parseTestTime } from "../../../../test/support/testTime";
import { RealtimeState } from "./RealtimeState";

const dataset = buildTestDataset("X A 08:30 B 09:00");
const startMs = parseTestTime("08:00");
const delayFeed = buildTripFeed(dataset, "08:00", [{ trip: { tripId: "X-1" }, delay: 60 }]);

describe("RealtimeState", () => {
  const state = new RealtimeState(dataset, [delayFeed]);

  it.each([
    [299_999, "live", 1],
    [300_000, "stale", 0],
    [DAY_MS - 1, "stale", 0],
    [DAY_MS, "none", 0],
    [-60_000, "live", 1],
    [-60_001, "none", 0],
  ])("at an age of %i ms is %s, with %i predictions", (ageMs, expectedStatus, expectedCount) => {
    const { status, predictions } = state.getOverlay(startMs + ageMs);
    expect([status, predictions.length]).toEqual([expectedStatus, expectedCount]);
  });

  it("lets a newer message supersede a cancellation, in any order", () => {
    const cancellationFeed = buildTripFeed(dataset, "07:59", [
      { trip: { tripId: "X-1", scheduleRelationship: CANCELED } },
    ]);
    const overlay = new RealtimeState(dataset, [delayFeed, cancellationFeed]).getOverlay(startMs);
    expect(overlay.predictions).toMatchObject([{ cancelled: false }]);
  });

  it("holds the cancellation of a trip that is days ahead", () => {
    const feed = buildTripFeed(dataset, "08:00", [
      { trip: { tripId: "X-1", startDate: "20270115", scheduleRelationship: CANCELED } },
    ]);
    const overlay = new RealtimeState(dataset, [feed]).getOverlay(startMs + 2 * DAY_MS);
    expect(overlay).toMatchObject({ status: "none", predictions: [{ cancelled: true }] });
  });

  it("keeps the identity of predictions when only the vehicles change", () => {
    const changingState = new RealtimeState(dataset, [delayFeed]);
    const { predictions } = changingState.getOverlay(startMs);
    changingState.setFeeds([delayFeed, buildVehicleFeed(dataset, "08:00", [])]);
    expect(changingState.getOverlay(startMs).vehicleStatus).toBe("live");
    expect(changingState.getOverlay(startMs).predictions).toBe(predictions);
  });
});
