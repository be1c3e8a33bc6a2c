import { type BikeAvailability, isTransitLeg, type PlanMode } from "@thonder/domain";
import { expect, it } from "vitest";

import { compileTestNetwork } from "../../../../../test/datasets/buildTestDataset";
import { buildTestNetwork, getTestPosition } from "../../../../../test/datasets/buildTestNetwork";
import {
  planBothDirections,
  planTestJourneys,
} from "../../../../../test/datasets/planTestJourneys";
import { EMPTY_OVERLAY } from "../../realtime/realtimeOverlay";

const modes: PlanMode[] = ["bus", "bike"];
const DOCK_EAST_METRES = { Market: 100, Library: -200, Museum: 1900, Quay: 2200 };
const LIVE_COUNTS = { freeBikes: 5, emptyDocks: 5, updatedAt: "2027-01-13T07:59:00Z" };

const dataset = compileTestNetwork(
  buildTestNetwork("in Town 08:00 City 09:00\nout City 17:00 Town 18:00", {
    stops: { Town: { at: [-50_000, 0] }, City: { at: [0, 0] } },
  }),
  {
    placeRecords: Object.entries(DOCK_EAST_METRES).map(([name, east]) => ({
      id: `bikes:${name}`,
      kind: "bikeStation",
      name,
      ...getTestPosition(east),
    })),
  },
);

function planHire(counts: Record<string, BikeAvailability> = {}, maxWalkMetres = 1000) {
  const overlay = {
    ...EMPTY_OVERLAY,
    findBikeAvailability: (id: string) => counts[id.replace("bikes:", "")],
  };
  return planTestJourneys(dataset, [0, 0], [2000, 0], "08:00", { modes, overlay, maxWalkMetres })
    .itineraries.flatMap(({ legs }) => legs)
    .flatMap((leg) => (isTransitLeg(leg) ? [] : (leg.bikeShare ?? [])))
    .map(({ pickUp, dropOff, availabilityConfirmed }) => [
      pickUp.name,
      dropOff.name,
      availabilityConfirmed,
    ]);
}

it("offers a hire between the nearest docks beside the own bike", () => {
  expect(
    planTestJourneys(dataset, [0, 0], [2000, 0], "08:00", { modes }).itineraries.map(({ legs }) =>
      legs.map(({ mode }) => mode).join(),
    ),
  ).toEqual(["bike", "walk,bike,walk"]);
});

it("confirms availability only with fresh counts at both docks", () => {
  const oldCounts = { ...LIVE_COUNTS, updatedAt: "2027-01-13T07:50:00Z" };
  expect(planHire({ Market: LIVE_COUNTS, Museum: LIVE_COUNTS })).toEqual([
    ["Market", "Museum", true],
  ]);
  expect(planHire({ Market: LIVE_COUNTS, Museum: oldCounts })).toEqual([
    ["Market", "Museum", false],
  ]);
  expect(planHire({ Museum: LIVE_COUNTS })).toEqual([["Market", "Museum", false]]);
});

it("avoids an empty dock at the start and a full one at the end", () => {
  const counts = {
    Market: { ...LIVE_COUNTS, freeBikes: 0 },
    Museum: { ...LIVE_COUNTS, emptyDocks: 0 },
  };
  expect(planHire(counts)).toEqual([["Library", "Quay", false]]);
});

it("starts at a full dock and ends at an empty one", () => {
  const counts = {
    Market: { ...LIVE_COUNTS, emptyDocks: 0 },
    Museum: { ...LIVE_COUNTS, freeBikes: 0 },
  };
  expect(planHire(counts)).toEqual([["Market", "Museum", true]]);
});

it("keeps to the walk limit", () => {
  expect(planHire({}, 100)).toEqual([]);
});

it("hires a bike after transit", () => {
  expect(planBothDirections(dataset, "Town", [2000, 0], "07:30-10:00", { modes })).toEqual([
    "Town 08:00 in City 09:00, walk 130 m, bike 2340 m, walk 130 m",
  ]);
});

it("hires a bike before transit", () => {
  expect(planBothDirections(dataset, [2000, 0], "Town", "16:00-18:30", { modes })).toContain(
    "walk 130 m, bike 2340 m, walk 130 m, City 17:00 out Town 18:00",
  );
});
