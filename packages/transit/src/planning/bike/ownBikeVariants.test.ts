import type { PlanMode } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { buildTestDataset } from "../../../../../test/datasets/buildTestDataset";
import {
  planBothDirections,
  planTestJourneys,
} from "../../../../../test/datasets/planTestJourneys";

const modes: PlanMode[] = ["bus", "rail", "bike"];
const HOME: [number, number] = [-2000, 0];
const OFFICE: [number, number] = [62_000, 0];

function buildLineDataset(timetable: string) {
  return buildTestDataset(timetable, {
    stops: { A: { at: [0, 0] }, B: { at: [30_000, 0] }, C: { at: [60_000, 0] } },
    lines: { train: { serviceType: "nationalRail" } },
  });
}

it("cycles the whole way at 15 km/h, and saves CO2", () => {
  const { itineraries } = planTestJourneys(
    buildLineDataset("bus A 08:00 B 09:00"),
    HOME,
    [3000, 0],
    "08:00",
    { modes: ["bike"] },
  );
  expect(itineraries).toMatchObject([
    { legs: [{ mode: "bike", distanceKm: 6.5 }], co2SavedGrams: 1110 },
  ]);
  expect(Date.parse(itineraries[0].arriveAt) - Date.parse(itineraries[0].departAt)).toBe(
    26 * 60_000,
  );
});

it("leaves the bike at a bus stop", () => {
  const dataset = buildLineDataset("bus A 10:30 C 11:30");
  expect(planBothDirections(dataset, HOME, "C", "10:00-12:00", { modes })).toEqual([
    "bike 2600 m, A 10:30 bus C 11:30",
  ]);
  expect(
    planTestJourneys(dataset, HOME, "C", "10:00", { modes }).itineraries[0].legs[0],
  ).toMatchObject({ ownBike: "parked" });
  expect(planTestJourneys(dataset, HOME, OFFICE, "10:00", { modes }).itineraries).toEqual([]);
});

describe("on a train", () => {
  const dataset = buildLineDataset(`
    train A 09:29 B 09:50 C 10:10
    train A 11:00 B 11:20 C 11:40
  `);
  const early = "bike 2600 m, A 09:29 train C 10:10, bike 2600 m";
  const late = "bike 2600 m, A 11:00 train C 11:40, bike 2600 m";

  it.each([
    ["Monday", "2027-01-11", [late]],
    ["Friday", "2027-01-15", [late]],
    ["Saturday", "2027-01-16", [early, late]],
    ["Sunday", "2027-01-17", [early, late]],
  ])("observes the ban before 09:30 as it stands on a %s", (_weekday, date, expected) => {
    expect(planBothDirections(dataset, HOME, OFFICE, "09:00-12:00", { modes, date })).toEqual(
      expected,
    );
  });

  it("boards at 09:30 exactly", () => {
    expect(
      planBothDirections(buildLineDataset("train A 09:30 C 10:10"), HOME, OFFICE, "09:00-11:00", {
        modes,
      }),
    ).toHaveLength(1);
  });

  it("boards a train that set out during the ban at a later call", () => {
    expect(planBothDirections(dataset, [28_000, 0], OFFICE, "09:00-11:00", { modes })).toEqual([
      "bike 2600 m, B 09:50 train C 10:10, bike 2600 m",
    ]);
  });

  it("parks at the station during the ban", () => {
    const [{ legs }] = planTestJourneys(dataset, HOME, "C", "09:00", { modes }).itineraries;
    expect(legs).toMatchObject([
      { ownBike: "parked" },
      { depart: expect.stringContaining("09:29") },
    ]);
  });

  it("avoids a trip whose feed forbids bikes", () => {
    expect(
      planTestJourneys(buildLineDataset("train A 11:00 C 11:40 bikes=no"), HOME, OFFICE, "10:00", {
        modes,
      }).itineraries,
    ).toEqual([]);
  });

  it("needs the rail mode", () => {
    expect(
      planTestJourneys(dataset, HOME, OFFICE, "10:00", { modes: ["bus", "bike"] }).itineraries,
    ).toEqual([]);
  });

  it("does not repeat a journey between two stations that has no cycling", () => {
    expect(planBothDirections(dataset, "A", "C", "10:30-12:00", { modes })).toEqual([
      "A 11:00 train C 11:40",
    ]);
  });
});
