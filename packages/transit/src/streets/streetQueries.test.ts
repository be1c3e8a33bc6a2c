import { describe, expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork, getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { describeItinerary, planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { buildStreetDataset } from "../../../../test/streets/buildStreetDataset";
import type { Dataset } from "../dataset";
import { getGeometryLengthMetres, getStopName } from "../timetable";
import type { StreetMode } from "./streetMode";
import {
  findNearestStreetName,
  findReachableStops,
  findStopsNear,
  findStreetPath,
} from "./streetQueries";

type Point = [number, number];

function findPath(dataset: Dataset, from: Point, to: Point, mode: StreetMode = "walk") {
  return findStreetPath(dataset, getTestPosition(...from), getTestPosition(...to), mode);
}

const RIVER = `
  0,0 0,150 0,400 highway=residential name=West+Bank
  100,0 100,150 100,400 highway=residential name=East+Bank
  0,400 100,400 highway=residential name=Albert+Bridge bridge=yes
  0,150 100,150 highway=steps bridge=yes
  50,-500 50,900 waterway=river
`;

describe("paths on streets", () => {
  const dataset = buildStreetDataset(RIVER);

  it("crosses a river by the nearest bridge, and reports its steps", () => {
    const path = findPath(dataset, [-10, 0], [110, 0])!;
    expect(path).toMatchObject({ distanceMetres: 420, durationSeconds: 315, estimated: false });
    expect(getGeometryLengthMetres(path.geometry)).toBeCloseTo(420, 0);
    expect(path.directions).toEqual([
      { turn: "start", streetName: "West Bank", distanceMetres: 160, hasSteps: false },
      { turn: "right", streetName: null, distanceMetres: 100, hasSteps: true },
      { turn: "right", streetName: "East Bank", distanceMetres: 160, hasSteps: false },
    ]);
  });

  it.each(["stepFreeWalk", "bike", "car"] as const)("avoids the steps as %s", (mode) => {
    const path = findPath(dataset, [100, 0], [0, 0], mode)!;
    expect(path.distanceMetres).toBe(900);
    expect(path.directions.map(({ turn, streetName }) => `${turn} ${streetName}`)).toEqual([
      "start East Bank",
      "left Albert Bridge",
      "left West Bank",
    ]);
  });

  it("drives round a one-way block, and pushes a bike the short way", () => {
    const block = buildStreetDataset("0,0 300,0 300,300 0,300 0,0 highway=residential oneway=yes");
    expect(findPath(block, [100, 0], [180, 0], "car")?.distanceMetres).toBe(80);
    expect(findPath(block, [180, 0], [100, 0], "car")?.distanceMetres).toBe(1120);
    expect(findPath(block, [180, 0], [100, 0], "bike")).toMatchObject({
      distanceMetres: 80,
      durationSeconds: 60,
    });
  });

  it("lets a car reach a bollard but not pass it", () => {
    const block = buildStreetDataset(
      "0,0 150,0 300,0 300,300 0,300 0,0 highway=residential\n150,0 barrier=bollard",
    );
    expect(findPath(block, [140, 0], [160, 0], "car")?.distanceMetres).toBe(1180);
    expect(findPath(block, [140, 0], [160, 0], "bike")?.distanceMetres).toBe(20);
  });

  it("names a sidewalk after its road, and gives a short crossing no instruction", () => {
    const streets = buildStreetDataset(`
      0,0 400,0 highway=primary foot=yes name=High+Street
      0,0 0,8 195,8 highway=footway footway=sidewalk
      195,8 205,8 highway=footway footway=crossing
      205,8 400,8 highway=footway footway=sidewalk
    `);
    expect(findPath(streets, [50, 10], [350, 10])?.directions).toEqual([
      { turn: "start", streetName: "High Street", distanceMetres: 304, hasSteps: false },
    ]);
  });
});

describe("snapping", () => {
  it("skips a nearer path that is an island", () => {
    const dataset = buildStreetDataset(
      "0,0 1000,0 highway=residential\n90,45 110,45 highway=footway",
    );
    expect(findPath(dataset, [100, 40], [600, 0])?.distanceMetres).toBe(540);
  });

  it.each(["highway=motorway", "railway=rail", "waterway=river"])(
    "never connects across %s to a nearer street",
    (barrier) => {
      const dataset = buildStreetDataset(
        `0,0 0,500 highway=residential\n0,500 100,500 100,0 highway=residential\n20,-300 20,490 ${barrier}`,
      );
      expect(findPath(dataset, [30, 0], [0, 0])?.distanceMetres).toBe(1170);
    },
  );

  it("starts a drive on a street, not on the motorway beside the position", () => {
    const dataset = buildStreetDataset(
      "0,0 1000,0 highway=motorway ref=M1\n1000,0 1000,60 0,60 0,0 highway=residential name=Mill+Road",
    );
    expect(findPath(dataset, [500, 10], [200, 60], "car")?.directions).toMatchObject([
      { streetName: "Mill Road", distanceMetres: 350 },
    ]);
  });

  it("crosses the road from a sidewalk that joins it only far away", () => {
    const dataset = buildStreetDataset(
      "0,0 1000,0 highway=residential\n0,0 0,8 1000,8 highway=footway footway=sidewalk",
    );
    expect(findPath(dataset, [800, 10], [800, -10])?.distanceMetres).toBe(20);
  });

  it("finds no step-free path from a place that only steps lead to", () => {
    const dataset = buildStreetDataset(
      "0,0 500,0 1000,0 highway=residential\n500,0 500,50 highway=steps\n500,50 500,80 highway=footway",
    );
    expect(findPath(dataset, [500, 80], [400, 0], "walk")?.distanceMetres).toBe(180);
    expect(findPath(dataset, [500, 80], [400, 0], "stepFreeWalk")).toBeNull();
  });
});

describe("coverage", () => {
  const ring = ["0,0 900,0", "900,0 900,900", "900,900 0,900", "0,900 0,0"]
    .map((points) => `${points} highway=residential`)
    .join("\n");

  it("estimates without streets, and far from them", () => {
    const estimate = { distanceMetres: 1300, estimated: true, directions: [] };
    expect(findPath(buildTestDataset("bus A 08:00 B 08:10"), [10, 0], [1010, 0])).toMatchObject(
      estimate,
    );
    expect(findPath(buildStreetDataset(ring), [4000, 0], [5000, 0])).toMatchObject(estimate);
  });

  it("follows streets from open ground, and marks the path as estimated", () => {
    expect(findPath(buildStreetDataset(ring), [450, 200], [0, 0])).toMatchObject({
      distanceMetres: 710,
      estimated: true,
    });
  });

  it("guesses a long way to the streets only if the extract would show water there", () => {
    expect(findPath(buildStreetDataset(ring), [450, 400], [0, 0])).toBeNull();
    const withWater = buildStreetDataset(`${ring}\n2000,0 2000,900 natural=coastline`);
    expect(findPath(withWater, [450, 400], [0, 0])).toMatchObject({
      distanceMetres: 970,
      estimated: true,
    });
  });
});

it("does not walk ashore from the sea, or across a river to a much nearer street", () => {
  const coast = buildStreetDataset(
    "0,0 0,900 highway=residential\n20,-2000 20,2000 natural=coastline",
  );
  expect(findPath(coast, [200, 0], [0, 300])).toBeNull();
  const river = buildStreetDataset(`
    0,0 0,900 highway=residential
    0,900 400,900 400,0 highway=residential
    20,-2000 20,2000 waterway=river
  `);
  expect(findPath(river, [28, 0], [0, 0])?.distanceMetres).toBeGreaterThan(2500);
});

describe("stops", () => {
  const network = buildTestNetwork("bus East 08:00 Far 08:30", {
    stops: {
      East: { at: [100, 100], stepFree: true },
      Far: { at: [5000, 0] },
      Disused: { at: [0, 300] },
    },
  });
  const dataset = buildStreetDataset(RIVER, network);
  const position = getTestPosition(0, 100);

  it("lists every stop within a radius, nearest first", () => {
    expect(
      findStopsNear(dataset, position, 500).map(({ stopIndex }) => getStopName(dataset, stopIndex)),
    ).toEqual(["East", "Disused"]);
  });

  it("reaches served stops by street distance, up to and including the limit", () => {
    const options = { mode: "walk", direction: "access" } as const;
    expect(findReachableStops(dataset, position, { ...options, maxDistanceMetres: 200 })).toEqual([
      { stopIndex: 0, distanceMetres: 200 },
    ]);
    expect(findReachableStops(dataset, position, { ...options, maxDistanceMetres: 199 })).toEqual(
      [],
    );
  });

  it("plans over the steps, and says that the journey is not step-free", () => {
    const [itinerary] = planTestJourneys(dataset, [0, 100], "Far", "07:30").itineraries;
    expect(describeItinerary(itinerary)).toBe("walk 200 m, East 08:00 bus Far 08:30");
    expect(itinerary.stepFree).toBe(false);
  });

  it("caps an accessible walk around the steps at 400 m, whatever the request says", () => {
    expect(
      planTestJourneys(dataset, [0, 100], "Far", "07:30", {
        accessible: true,
        maxWalkMetres: 2000,
      }),
    ).toMatchObject({
      itineraries: [],
      reason: "accessible_walk_too_long",
      reasonField: "from",
      nearestStop: { name: "East", distanceMetres: 700 },
    });
  });

  it("names the nearest named street", () => {
    expect(findNearestStreetName(dataset, getTestPosition(70, 150), 50)).toBe("East Bank");
    expect(findNearestStreetName(dataset, getTestPosition(900, 150), 50)).toBeNull();
  });
});
