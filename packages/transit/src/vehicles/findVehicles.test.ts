import { type BoundingBox, getDistanceMetres } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import {
  buildFeedOverlay,
  buildTripFeed,
  buildVehicleFeed,
} from "../../../../test/realtime/buildFeedOverlay";
import { CANCELED, SKIPPED, STOPPED_AT } from "../../../../test/realtime/feedEnums";
import { parseTestTime } from "../../../../test/support/testTime";
import type { RealtimeFeed } from "../realtime";
import { findVehicles } from "./findVehicles";

const bbox: BoundingBox = [-7, 54, -5, 55];
const dataset = buildTestDataset(
  `
  X A 08:00 B 08:10-08:12 C 08:22
  R A 08:00 C 08:20
  `,
  { lines: { R: { serviceType: "nationalRail" } } },
);
const trip = { tripId: "X-1" };

function listVehicles(time: string, feeds: RealtimeFeed[] = [], request: object = { bbox }) {
  const nowMs = parseTestTime(time);
  return findVehicles(dataset, request, buildFeedOverlay(dataset, feeds, nowMs), nowMs);
}

function reportVehicle(eastMetres: number, fields = {}) {
  const { lat, lon } = getTestPosition(eastMetres, 20);
  return buildVehicleFeed(dataset, "08:05", [
    { trip, vehicle: { id: "7" }, position: { latitude: lat, longitude: lon }, ...fields },
  ]);
}

describe("reported vehicles", () => {
  it("gives the line, next stop and expected arrival", () => {
    const feeds = [
      reportVehicle(1000, { currentStopSequence: 2, timestamp: parseTestTime("08:04") / 1000 }),
      buildTripFeed(dataset, "08:05", [{ trip, delay: 120 }]),
    ];
    expect(listVehicles("08:05", feeds)).toMatchObject([
      {
        vehicleId: "test:7",
        line: "X",
        headsign: "C",
        estimated: false,
        updatedAt: "2027-01-13T08:04:00.000Z",
        nextStopId: "test:B",
        scheduledArrival: "2027-01-13T08:10:00.000Z",
        expectedArrival: "2027-01-13T08:12:00.000Z",
      },
    ]);
  });

  it("infers the next stop and the bearing from a bare position", () => {
    expect(listVehicles("08:05", [reportVehicle(3500)])).toMatchObject([
      { nextStopName: "C", bearing: 90, expectedArrival: null },
    ]);
  });

  it("moves the next stop past one that the vehicle is at, or will skip", () => {
    const stoppedFeed = reportVehicle(3000, { stopId: "B", currentStatus: STOPPED_AT });
    const skipFeed = buildTripFeed(dataset, "08:05", [
      { trip, stopTimeUpdate: [{ stopId: "B", scheduleRelationship: SKIPPED }] },
    ]);
    expect(listVehicles("08:05", [stoppedFeed])[0].nextStopName).toBe("C");
    expect(listVehicles("08:05", [reportVehicle(1000), skipFeed])[0].nextStopName).toBe("C");
  });

  it("removes a vehicle after 300 s of silence, and estimates none in its place", () => {
    expect(listVehicles("08:09:59", [reportVehicle(1000)])).toHaveLength(1);
    expect(listVehicles("08:10", [reportVehicle(1000)])).toEqual([]);
  });

  it("finds a train by its id, but not in a bounding box", () => {
    const feeds = [reportVehicle(1000, { trip: { tripId: "R-1" } })];
    expect(listVehicles("08:05", feeds)).toEqual([]);
    expect(listVehicles("08:05", feeds, { vehicleId: "test:7" })).toMatchObject([{ line: "R" }]);
  });

  it("returns a requested vehicle once, inside or outside the bounding box", () => {
    const feeds = [reportVehicle(1000)];
    const vehicleId = "test:7";
    expect(listVehicles("08:05", feeds, { bbox, vehicleId })).toHaveLength(1);
    expect(listVehicles("08:05", feeds, { bbox: [0, 0, 1, 1], vehicleId })).toHaveLength(1);
    expect(listVehicles("08:05", feeds, { bbox: [0, 0, 1, 1] })).toEqual([]);
  });

  it.each([0, 91, NaN])("skips a position at latitude and longitude %d", (degrees) => {
    const position = { latitude: degrees, longitude: degrees };
    expect(reportVehicle(0, { position }).skippedCounts).toEqual({ invalidPosition: 1 });
  });
});

describe("estimated vehicles", () => {
  it.each([
    ["08:05", 1500, "B"],
    ["08:11", 3000, "C"],
    ["08:21", 5700, "C"],
  ])("at %s lie %i m along the route, before %s", (time, eastMetres, nextStopName) => {
    const vehicles = listVehicles(time);
    expect(vehicles).toMatchObject([
      { estimated: true, bearing: 90, nextStopName, expectedArrival: null },
    ]);
    expect(getDistanceMetres(vehicles[0], getTestPosition(eastMetres))).toBeLessThan(2);
  });

  it("can be tracked by id until the trip ends", () => {
    const [{ vehicleId }] = listVehicles("08:05");
    expect(listVehicles("08:21", [], { vehicleId })).toMatchObject([{ vehicleId }]);
    expect(listVehicles("08:22", [], { vehicleId })).toEqual([]);
  });

  it("follow a delay, and omit a cancelled trip", () => {
    const delayFeed = buildTripFeed(dataset, "08:25", [{ trip, delay: 1200 }]);
    const cancellationFeed = buildTripFeed(dataset, "08:05", [
      { trip: { ...trip, scheduleRelationship: CANCELED } },
    ]);
    expect(listVehicles("08:25", [delayFeed])).toMatchObject([{ nextStopName: "B" }]);
    expect(listVehicles("08:05", [cancellationFeed])).toEqual([]);
  });

  it("are absent when the feeds could not be read", () => {
    const nowMs = parseTestTime("08:05");
    const overlay = buildFeedOverlay(dataset, [], nowMs);
    expect(
      findVehicles(dataset, { bbox }, { ...overlay, vehicleStatus: "unavailable" }, nowMs),
    ).toEqual([]);
  });
});
