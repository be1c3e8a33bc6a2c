import { ApiError, vehiclePositionSchema } from "@thonder/domain";
import fc from "fast-check";
import bindings from "gtfs-realtime-bindings";
import { describe, expect, it } from "vitest";

import { encodeFeedMessage } from "../../../../dev/simulator/encodeFeedMessage";
import { buildTestDataset, compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork } from "../../../../test/datasets/buildTestNetwork";
import { buildFeedOverlay, buildTripFeed } from "../../../../test/realtime/buildFeedOverlay";
import { createDamagedBytesArbitrary } from "../../../../test/support/createDamagedBytesArbitrary";
import { parseTestTime } from "../../../../test/support/testTime";
import { findVehicles } from "../vehicles";
import { MAX_ENTITY_COUNT } from "./decodeFeedMessage";
import { listFeedSourceIds, readRealtimeFeed } from "./readRealtimeFeed";
import type { RealtimeFeed } from "./realtimeFeed";

const dataset = buildTestDataset("X A 08:00 B 08:10-08:12 C 08:20 D 08:30");
const nowMs = parseTestTime("08:05");
const trip = { tripId: "X-1", startDate: "20270113" };
const vehicle = { trip, position: { latitude: 54.6, longitude: -5.9, bearing: 90 } };
const message = encodeFeedMessage(nowMs, [
  {
    vehicle,
    tripUpdate: {
      trip,
      stopTimeUpdate: [
        { stopSequence: 2, arrival: { delay: 60 } },
        { stopId: "D", arrival: { time: nowMs / 1000 + 1600 } },
      ],
    },
  },
]);

function readTripUpdates(bytes: Uint8Array) {
  return readRealtimeFeed(dataset, "test", "tripUpdates", bytes);
}

function expectValidOverlay(feed: RealtimeFeed) {
  const overlay = buildFeedOverlay(dataset, [feed], nowMs);
  for (const { arrivalSeconds, departureSeconds } of overlay.predictions) {
    const times = [...arrivalSeconds].flatMap((arrival, index) => [
      arrival,
      departureSeconds[index],
    ]);
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  }
  const vehicles = findVehicles(dataset, { bbox: [-180, -90, 180, 90] }, overlay, nowMs);
  expect(vehiclePositionSchema.array().safeParse(vehicles).error).toBeUndefined();
}

describe("readRealtimeFeed", () => {
  it("counts and skips the entities that it cannot use", () => {
    const { items, skippedCounts } = buildTripFeed(dataset, "08:05", [
      { trip: { tripId: "Y" } },
      { trip: { tripId: "Z" } },
      { trip, stopTimeUpdate: [{ stopId: "Z", arrival: { delay: 1 } }] },
      { trip, stopTimeUpdate: [{ stopId: "B", arrival: { time: nowMs } }] },
      { trip, delay: 60 },
      { trip, delay: 120 },
    ]);
    expect(items).toHaveLength(1);
    expect(skippedCounts).toEqual({
      unknownTrip: 2,
      unknownStop: 1,
      implausibleTime: 1,
      duplicate: 1,
    });
  });

  it("refuses a message that is cut anywhere but between entities", () => {
    const headerLength = encodeFeedMessage(nowMs, []).length;
    for (let length = 0; length < message.length; length++) {
      if (length === headerLength) continue;
      expect(() => readTripUpdates(message.subarray(0, length))).toThrow(/truncated/);
    }
  });

  it("refuses a differential message, and a timestamp that is absent or in milliseconds", () => {
    const readHeader = (fields: object) => () =>
      readTripUpdates(
        bindings.transit_realtime.FeedMessage.encode({
          header: { gtfsRealtimeVersion: "2.0", ...fields },
        }).finish(),
      );
    expect(readHeader({ timestamp: 1, incrementality: 1 })).toThrow(/DIFFERENTIAL/);
    expect(readHeader({})).toThrow("header.timestamp is missing");
    expect(readHeader({ timestamp: nowMs })).toThrow(/expected POSIX seconds/);
  });

  it("refuses vehicle positions that are posted as trip updates", () => {
    expect(() => readTripUpdates(encodeFeedMessage(nowMs, [{ vehicle }]))).toThrow(
      /feed parameter/,
    );
  });

  it("refuses more entities than the limit", () => {
    const entities = Array.from({ length: MAX_ENTITY_COUNT + 1 }, () => ({}));
    expect(() => readTripUpdates(encodeFeedMessage(nowMs, entities))).toThrow(/the limit is 50000/);
  });

  it("gives valid data or a named error for a damaged message", () => {
    const typeArbitrary = fc.constantFrom("tripUpdates", "vehiclePositions");
    fc.assert(
      fc.property(typeArbitrary, createDamagedBytesArbitrary(message), (type, bytes) => {
        try {
          expectValidOverlay(readRealtimeFeed(dataset, "test", type, bytes));
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          expect(error.code).toBe("feed_malformed");
        }
      }),
      { numRuns: 2000 },
    );
  });

  it("keeps times in order for any stop updates", () => {
    const eventArbitrary = fc.record({ delay: fc.integer({ min: -3000, max: 3000 }) });
    const updateArbitrary = fc.record(
      {
        stopSequence: fc.nat(5),
        arrival: eventArbitrary,
        departure: eventArbitrary,
        scheduleRelationship: fc.nat(3),
      },
      { requiredKeys: ["stopSequence"] },
    );
    fc.assert(
      fc.property(fc.array(updateArbitrary), (stopTimeUpdate) => {
        expectValidOverlay(buildTripFeed(dataset, "08:05", [{ trip, stopTimeUpdate }]));
      }),
      { numRuns: 500 },
    );
  });
});

describe("listFeedSourceIds", () => {
  it("lists a source once when its services have different validity periods", () => {
    const network = buildTestNetwork("X A 08:00 B 08:10");
    network.feeds.push({ ...network.feeds[0], lastDate: "2027-01-31" });

    expect(listFeedSourceIds(compileTestNetwork(network), "tripUpdates")).toEqual(["test"]);
  });
});
