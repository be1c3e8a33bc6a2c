import { ApiError, placeSchema } from "@thonder/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildBikeDataset } from "../../../../test/realtime/buildBikeDataset";
import { buildFeedOverlay } from "../../../../test/realtime/buildFeedOverlay";
import { createDamagedBytesArbitrary } from "../../../../test/support/createDamagedBytesArbitrary";
import { listBikeStations } from "../places";
import { readStationStatus } from "./readStationStatus";

const dataset = buildBikeDataset("X A 08:00 B 08:10");
const updatedAt = "2027-01-13T08:00:00.000Z";
const nowSeconds = Date.parse(updatedAt) / 1000;
const station = { station_id: "1", num_bikes_available: 3, num_docks_available: 17 };

function encodeDocument(stations: unknown[], lastUpdated: unknown = nowSeconds) {
  return Buffer.from(JSON.stringify({ last_updated: lastUpdated, data: { stations } }));
}

function readAvailability(bytes: Uint8Array) {
  const feed = readStationStatus(dataset, "bikes", bytes);
  const [place] = listBikeStations(dataset, buildFeedOverlay(dataset, [feed], nowSeconds * 1000));
  return placeSchema.parse(place).bikeAvailability;
}

describe("readStationStatus", () => {
  it("replaces the bundled counts, and dates them by the station's own report", () => {
    expect(
      readAvailability(encodeDocument([{ ...station, last_reported: nowSeconds - 60 }])),
    ).toEqual({ freeBikes: 3, emptyDocks: 17, updatedAt: "2027-01-13T07:59:00.000Z" });
  });

  it("reads GBFS 3", () => {
    const bytes = encodeDocument(
      [{ station_id: "1", num_vehicles_available: 4 }],
      "2027-01-13T09:00:00+01:00",
    );
    expect(readAvailability(bytes)).toEqual({ freeBikes: 4, emptyDocks: null, updatedAt });
  });

  it.each([
    [{ is_renting: 0 }, 0, 17],
    [{ is_returning: false }, 3, 0],
    [{ is_installed: false }, 0, 0],
  ])("counts what a station with %o offers", (flags, freeBikes, emptyDocks) => {
    const availability = readAvailability(encodeDocument([{ ...station, ...flags }]));
    expect(availability).toEqual({ freeBikes, emptyDocks, updatedAt });
  });

  it("skips unknown and invalid stations, which keep their bundled counts", () => {
    const bytes = encodeDocument([{ station_id: "2" }, { ...station, num_bikes_available: -1 }]);
    expect(readStationStatus(dataset, "bikes", bytes).skippedCounts).toEqual({
      unknownStation: 1,
      invalidStation: 1,
    });
    expect(readAvailability(bytes)).toEqual({ freeBikes: 7, emptyDocks: 13, updatedAt: null });
  });

  it("names the field that makes a document invalid", () => {
    expect(() => readAvailability(encodeDocument([], "yesterday"))).toThrow(/last_updated/);
  });

  it("gives valid counts or a named error for a damaged document", () => {
    const bytes = encodeDocument([{ ...station, last_reported: nowSeconds }]);
    fc.assert(
      fc.property(createDamagedBytesArbitrary(bytes), (damagedBytes) => {
        try {
          expect(readAvailability(damagedBytes)).toBeDefined();
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          expect(error.code).toBe("feed_malformed");
        }
      }),
      { numRuns: 1000 },
    );
  });
});
