import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  buildTestNetwork,
  getTestPosition,
  type TestNetworkOptions,
} from "../../../../test/datasets/buildTestNetwork";
import { buildStreetWays } from "../../../../test/streets/buildStreetDataset";
import type { Network } from "../network/network";
import { buildFootpaths } from "./buildFootpaths";
import { buildStreetMap } from "./buildStreetMap";

/** Returns the footpaths keyed by `from>to`. */
function indexFootpaths(network: Network, streets = "") {
  const footpaths = buildFootpaths(
    network,
    buildStreetMap(network, buildStreetWays(streets, network)),
  );
  const { stops } = network;
  return Object.fromEntries(
    footpaths.map((path) => [
      `${stops[path.fromStopIndex].name}>${stops[path.toStopIndex].name}`,
      path,
    ]),
  );
}

/** One line ends at B and another starts at C, `eastMetres` away. */
function buildChangeNetwork(
  eastMetres: number,
  { stops = {}, transfers }: TestNetworkOptions = {},
) {
  return buildTestNetwork("first A 08:00 B 08:10\nsecond C 08:30 D 08:40", {
    stops: {
      A: { at: [-9000, 0] },
      B: { at: [0, 0], ...stops.B },
      C: { at: [eastMetres, 0], ...stops.C },
      D: { at: [9000, 0] },
    },
    transfers,
  });
}

describe("walks between stops", () => {
  it("joins two nearby stops in both directions", () => {
    const expected = { distanceMetres: 390, stepFreeDistanceMetres: 390, minTransferSeconds: 0 };
    const footpaths = indexFootpaths(buildChangeNetwork(300));
    expect(Object.keys(footpaths)).toEqual(["B>C", "C>B"]);
    expect(Object.values(footpaths)).toMatchObject([expected, expected]);
  });

  it("has no step-free distance beyond the accessible walk limit", () => {
    expect(indexFootpaths(buildChangeNetwork(500))["B>C"]).toMatchObject({
      distanceMetres: 650,
      stepFreeDistanceMetres: null,
    });
  });

  it("keeps every walk of up to 1 km", () => {
    const stopKeys = [..."ABCDPQRS"];
    const gridPoint = fc
      .tuple(fc.nat(10), fc.nat(10))
      .map(([column, row]): [number, number] => [column * 100, row * 100]);
    const property = fc.property(fc.array(gridPoint, { minLength: 8, maxLength: 8 }), (points) => {
      const network = buildTestNetwork(
        "east A 08:00 B 08:02 C 08:03 D 08:04\nnorth P 08:10 Q 08:11 R 08:12 S 08:16",
        { stops: Object.fromEntries(stopKeys.map((key, index) => [key, { at: points[index] }])) },
      );
      const expectedKeys = points.flatMap((from, fromIndex) =>
        points.flatMap((to, toIndex) =>
          fromIndex !== toIndex && Math.hypot(to[0] - from[0], to[1] - from[1]) * 1.3 <= 1000
            ? [`${stopKeys[fromIndex]}>${stopKeys[toIndex]}`]
            : [],
        ),
      );
      expect(Object.keys(indexFootpaths(network)).sort()).toEqual(expectedKeys);
    });
    fc.assert(property);
  });

  it("reaches further between two stations than between two stops", () => {
    expect(indexFootpaths(buildChangeNetwork(1200))).toEqual({});
    const stops = { B: { isStation: true }, C: { station: "BusStation" } };
    expect(indexFootpaths(buildChangeNetwork(1200, { stops }))["B>C"].distanceMetres).toBe(1560);
  });

  it("connects the stops of one station at any distance", () => {
    const stops = { B: { station: "Central" }, C: { station: "Central" } };
    expect(Object.keys(indexFootpaths(buildChangeNetwork(2500, { stops })))).toEqual([
      "B>C",
      "C>B",
    ]);
  });

  it("measures along streets, with a separate distance around steps", () => {
    const steps = "0,0 50,0 highway=footway\n50,0 60,0 highway=steps\n60,0 100,0 highway=footway";
    const ramp = "50,0 50,100 60,100 60,0 highway=footway";
    expect(indexFootpaths(buildChangeNetwork(100), steps)["B>C"]).toMatchObject({
      distanceMetres: 100,
      stepFreeDistanceMetres: null,
    });
    expect(indexFootpaths(buildChangeNetwork(100), `${steps}\n${ramp}`)["B>C"]).toMatchObject({
      distanceMetres: 100,
      stepFreeDistanceMetres: 300,
    });
  });

  it("leaves a station by its best entrance, or its best step-free one", () => {
    const network = buildChangeNetwork(100, { stops: { B: { station: "Central" } } });
    const stationIndex = network.stops.findIndex(({ isStation }) => isStation);
    network.entrances = [
      { ...getTestPosition(20), stationIndex, stepFree: false },
      { ...getTestPosition(-50), stationIndex, stepFree: true },
    ];
    expect(indexFootpaths(network)["B>C"]).toMatchObject({
      distanceMetres: 130,
      stepFreeDistanceMetres: 260,
    });
  });
});

describe("transfer rules", () => {
  it("adds a stated transfer beyond walking range, with its minimum time", () => {
    const network = buildChangeNetwork(3000, { transfers: [{ from: "B", to: "C", minutes: 15 }] });
    expect(indexFootpaths(network)["B>C"]).toMatchObject({
      distanceMetres: 3900,
      minTransferSeconds: 900,
    });
  });

  it("applies a station's rule to its stops, unless a stop has its own", () => {
    const network = buildChangeNetwork(50, {
      stops: { B: { station: "Central" }, C: { station: "Central" } },
      transfers: [
        { from: "C", to: "B", type: "forbidden" },
        { from: "Central", to: "Central", minutes: 5 },
      ],
    });
    expect(indexFootpaths(network)).toMatchObject({
      "B>B": { distanceMetres: 0, minTransferSeconds: 300 },
      "B>C": { minTransferSeconds: 300 },
      "C>B": { minTransferSeconds: Infinity },
    });
  });
});
