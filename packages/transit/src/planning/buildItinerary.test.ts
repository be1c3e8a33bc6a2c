import { gzipSync } from "node:zlib";

import { itinerarySchema } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { buildTestOverlay } from "../../../../test/datasets/buildTestOverlay";
import { planBothDirections, planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { TEST_DATE } from "../../../../test/support/testTime";

it("describes the legs and their totals", () => {
  const dataset = buildTestDataset(
    "train A 08:00 B 08:05-08:06 X 08:07(pass) C 08:10 headsign=Bangor",
    {
      stops: { A: { station: "Central", platform: "4" } },
      lines: { train: { serviceType: "nationalRail" } },
    },
  );
  const [itinerary] = planTestJourneys(dataset, "Central", [9000, 200], "07:00").itineraries;
  expect(itinerarySchema.parse(itinerary)).toMatchObject({
    departAt: "2027-01-13T08:00:00.000Z",
    arriveAt: "2027-01-13T08:13:15.000Z",
    changes: 0,
    walkMinutes: 4,
    distanceKm: 9.26,
    co2SavedGrams: 1170,
    legs: [
      {
        mode: "rail",
        headsign: "Bangor",
        fromName: "Central",
        fromStopId: "test:A",
        fromPlaceId: "test:Central",
        fromPlatform: "4",
        expectedDepart: null,
        intermediateStops: [
          { stopId: "test:B", scheduled: "2027-01-13T08:05:00.000Z", expected: null },
        ],
      },
      { mode: "walk", fromStopId: "test:C", toName: "Address", toStopId: null, estimated: true },
    ],
  });
});

it("keeps the id across search times and delays", () => {
  const dataset = buildTestDataset("bus A 08:00 B 08:10");
  const overlay = buildTestOverlay(dataset, [
    { trip: "bus-1", date: TEST_DATE, delayMinutes: [5] },
  ]);
  const getId = (time, options) =>
    planTestJourneys(dataset, [0, 100], "B", time, options).itineraries[0].id;
  expect(getId("07:30", { overlay })).toBe(getId("07:00"));
  expect(getId("09:00")).not.toBe(getId("07:00"));
});

it.each([
  [true, "wheelchair=yes", true, "A"],
  [null, "wheelchair=yes", true, [0, 100]],
  [null, "wheelchair=yes", null, "A"],
  [null, "", true, "A"],
  [false, "", false, "A"],
  [false, "wheelchair=no", true, "A"],
])(
  "sets stepFree to %s for the trip '%s' to a stop with %s from %s",
  (expected, attribute, stepFree, from) => {
    const dataset = buildTestDataset(`bus A 08:00 B 08:10 ${attribute}`, {
      stops: { A: { stepFree: true }, B: { stepFree } },
    });
    expect(planTestJourneys(dataset, from, "B", "07:00").itineraries[0].stepFree).toBe(expected);
  },
);

it("fits six rides on a shape of 20,000 points into 30 KB", () => {
  const shape = Array.from({ length: 20_001 }, (_value, index) => {
    const { lat, lon } = getTestPosition(
      index * 5,
      300 * Math.sin(index / 40) * Math.sin(index / 900),
    );
    return [lat, lon];
  });
  const rows = Array.from(
    { length: 6 },
    (_value, index) => `coach A ${8 + index}:00 B ${10 + index}:00`,
  );
  const dataset = buildTestDataset(rows.join("\n"), {
    stops: { B: { at: [100_000, 0] } },
    lines: { coach: { shape } },
  });
  const { itineraries } = planTestJourneys(dataset, "A", "B", "07:00");
  // Each itinerary is compressed alone, since real ones do not repeat one shape.
  const byteCounts = itineraries.map((itinerary) => gzipSync(JSON.stringify(itinerary)).length);
  expect(byteCounts).toHaveLength(6);
  expect(Math.max(...byteCounts)).toBeLessThan(5000);
  expect(itineraries[0].legs[0].geometry.length).toBeGreaterThan(100);
  expect(itineraries[0].distanceKm).toBeGreaterThan(115);
});

it("has no leg for a walk of a few metres", () => {
  const dataset = buildTestDataset("first A 08:00 B 08:10\nsecond C 08:15 D 08:30", {
    stops: { B: { station: "S" }, C: { at: [3000, 5], station: "S" } },
  });
  expect(planBothDirections(dataset, [0, 4], "D", "08:00-09:00")).toEqual([
    "A 08:00 first S 08:10, S 08:15 second D 08:30",
  ]);
});

it("measures a walk from the requested stand, not from its station", () => {
  const dataset = buildTestDataset("bus Stand 08:00 B 08:10\ntrain Central 08:00 C 08:30", {
    stops: { Stand: { at: [0, 100], station: "Central" }, Central: { at: [0, 0] } },
  });
  expect(planBothDirections(dataset, "Stand", "C", "07:00-09:00")).toEqual([
    "walk 130 m, Central 08:00 train C 08:30",
  ]);
});
