import { formatRegionalTime, type PlanMode } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { compileTestNetwork } from "../../../../../test/datasets/buildTestDataset";
import { buildTestNetwork, getTestPosition } from "../../../../../test/datasets/buildTestNetwork";
import {
  describeItinerary,
  planBothDirections,
  planTestJourneys,
} from "../../../../../test/datasets/planTestJourneys";
import { listCarParks } from "../../places";

const HOME: [number, number] = [-20_000, 0];
const STOP_EAST_METRES = { Village: -19_900, Outer: -15_000, Ring: -5000, Inner: -2000, Centre: 0 };
const modes: PlanMode[] = ["bus", "parkAndRide"];

/** Builds stops along one road into the centre, with a car park 100 m before each of `siteKeys`. */
function buildCorridorDataset(timetable: string, siteKeys: (keyof typeof STOP_EAST_METRES)[]) {
  const stops = Object.fromEntries(
    Object.entries(STOP_EAST_METRES).map(([key, east]) => [key, getTestPosition(east)]),
  );
  return compileTestNetwork(buildTestNetwork(timetable, { stops }), {
    placeRecords: siteKeys.map((key) => ({
      id: `parking:${key}`,
      kind: "parkAndRide",
      name: `${key} Park & Ride`,
      ...getTestPosition(STOP_EAST_METRES[key] - 100),
    })),
  });
}

describe("the outward trip", () => {
  const dataset = buildCorridorDataset("X Outer 08:30 Inner 08:50 Centre 08:55", [
    "Outer",
    "Inner",
  ]);

  it("drives to the site on the way, not to the one beside the destination", () => {
    expect(planBothDirections(dataset, HOME, "Centre", "08:00-09:00", { modes })).toEqual([
      "car 6370 m, walk 130 m, Outer 08:30 X Centre 08:55",
    ]);
  });

  it("allows five minutes to park, and names the site", () => {
    const [drive, walk] = planTestJourneys(dataset, HOME, "Centre", "08:00", { modes })
      .itineraries[0].legs;
    expect(drive).toMatchObject({ estimated: true, carPark: { id: "parking:Outer" } });
    expect([drive.depart, drive.arrive, walk.depart].map(formatRegionalTime)).toEqual([
      "08:13",
      "08:23",
      "08:28",
    ]);
  });

  it("goes on by any transit when it is the only mode", () => {
    expect(
      planBothDirections(dataset, HOME, "Centre", "08:00-09:00", { modes: ["parkAndRide"] }),
    ).toHaveLength(1);
  });

  it("offers no drive without the mode", () => {
    expect(planTestJourneys(dataset, HOME, "Centre", "08:00").reason).toBe("no_stop_nearby");
  });

  it("never offers the car alone", () => {
    expect(
      planTestJourneys(dataset, HOME, "Outer", "08:00", { modes: ["parkAndRide"] }),
    ).toMatchObject({ itineraries: [], reason: "no_park_and_ride" });
  });

  it.each([
    ["X Ring 08:45 Centre 08:55", 0],
    ["X Ring 08:45 Inner 08:50 Centre 08:55", 1],
  ])("after a long drive, %s gives %i journeys", (timetable, expectedCount) => {
    expect(
      planBothDirections(buildCorridorDataset(timetable, ["Ring"]), HOME, "Centre", "08:00-09:00", {
        modes,
      }),
    ).toHaveLength(expectedCount);
  });

  it("keeps the local site when a further one lets the traveller leave later", () => {
    const twoSiteDataset = buildCorridorDataset(
      "X Outer 08:20 Ring 08:45 Inner 08:50 Centre 08:55",
      ["Outer", "Ring"],
    );
    expect(planBothDirections(twoSiteDataset, HOME, "Centre", "08:00-09:00", { modes })).toEqual([
      "car 6370 m, walk 130 m, Outer 08:20 X Centre 08:55",
      "car 19370 m, walk 130 m, Ring 08:45 X Centre 08:55",
    ]);
  });

  it("appears once among frequent buses that are faster from the door", () => {
    const buses = [0, 1, 2, 3, 4, 5]
      .map((tens) => `bus Village 08:${tens}5 Centre 08:${tens}9`)
      .join("\n");
    const frequentBusDataset = buildCorridorDataset(`${buses}\nX Outer 08:30 Centre 08:55`, [
      "Outer",
    ]);
    const journeys = planTestJourneys(frequentBusDataset, HOME, "Centre", "08:00", {
      modes,
    }).itineraries.map(describeItinerary);
    expect(journeys).toHaveLength(6);
    expect(journeys.filter((journey) => journey.startsWith("car"))).toHaveLength(1);
  });
});

describe("the return trip", () => {
  const dataset = buildCorridorDataset("X Centre 17:00 Ring 17:10 Outer 17:25 Village 17:30", [
    "Ring",
    "Outer",
    "Inner",
  ]);
  const findSite = (key: string) =>
    listCarParks(dataset).find(({ place }) => place.id === `parking:${key}`)!.place;

  it("leaves transit where the car is, although the bus goes all the way home", () => {
    const options = { modes, parkedAt: findSite("Ring") };
    expect(planBothDirections(dataset, "Centre", HOME, "16:50-18:00", options)).toEqual([
      "Centre 17:00 X Ring 17:10, walk 130 m, car 19370 m",
    ]);
    expect(
      planTestJourneys(dataset, "Centre", HOME, "16:50", options).itineraries[0].legs[2],
    ).toMatchObject({
      fromName: "Ring Park & Ride",
      carPark: { id: "parking:Ring" },
    });
  });

  it("has no drive when the site itself is the destination", () => {
    const parkedAt = findSite("Ring");
    expect(
      planBothDirections(dataset, "Centre", parkedAt, "16:50-18:00", { modes, parkedAt }),
    ).toEqual(["Centre 17:00 X Ring 17:10, walk 130 m"]);
  });

  it("says so when nothing runs to the car", () => {
    expect(
      planTestJourneys(dataset, "Centre", HOME, "16:50", { modes, parkedAt: findSite("Inner") }),
    ).toMatchObject({
      itineraries: [],
      reason: "no_park_and_ride",
    });
  });
});
