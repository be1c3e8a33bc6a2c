import { tripSchema } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { buildFeedOverlay } from "../../../../test/realtime/buildFeedOverlay";
import { parseTestTime, TEST_DATE } from "../../../../test/support/testTime";
import { getTrip } from "./getTrip";

const dataset = buildTestDataset(
  `
  X A 08:00 P1 08:10-08:12(alight) C 08:30 days=weekdays
  X A 09:00 P1 09:10-09:12(alight) C 09:30 days=weekdays
  `,
  { stops: { P1: { station: "B", platform: "1" } } },
);

function requestTrip(request: object, nowMs = parseTestTime("07:00")) {
  const overlay = buildFeedOverlay(dataset, [], nowMs);
  return getTrip(
    dataset,
    { tripId: "test:X-1", serviceDate: TEST_DATE, ...request },
    overlay,
    nowMs,
  );
}

describe("getTrip", () => {
  it("describes each stop and the geometry", () => {
    const trip = tripSchema.parse(requestTrip({}));
    expect(trip.geometry).toHaveLength(3);
    expect(trip.stops[1]).toMatchObject({
      stopId: "test:P1",
      placeId: "test:B",
      name: "B",
      platform: "1",
      arrive: "2027-01-13T08:10:00.000Z",
      depart: "2027-01-13T08:12:00.000Z",
      expectedArrive: null,
      canBoard: false,
      canAlight: true,
    });
  });

  it("names an estimated vehicle only while the trip is under way", () => {
    expect(requestTrip({})?.vehicleId).toBeNull();
    expect(requestTrip({}, parseTestTime("08:05"))?.vehicleId).toContain("test:X-1");
  });

  it.each(["test:X-1", "test:removed"])("prefers line, stop and time to the id %s", (tripId) => {
    const departure = { lineId: "test:X", stopId: "test:A", scheduled: "2027-01-13T09:00:00Z" };
    expect(requestTrip({ tripId, ...departure })?.tripId).toBe("test:X-2");
  });

  it.each([
    { tripId: "test:removed" },
    { serviceDate: "2027-01-16" },
    { lineId: "test:X", stopId: "test:A", scheduled: "2027-01-13T08:01:00Z" },
  ])("returns null for %o", (request) => {
    expect(requestTrip(request)).toBeNull();
  });
});
