import {
  findTripIndex,
  getGeometryLengthMetres,
  getRideGeometry,
  toGeometry,
} from "@thonder/transit";
import { expect, it } from "vitest";

import {
  buildTestNetwork,
  getTestPosition,
  type TestNetworkOptions,
} from "../../../../test/datasets/buildTestNetwork";
import { buildStreetDataset } from "../../../../test/streets/buildStreetDataset";

const ROAD_AND_TRACK = `
  0,0 0,200 1000,200 1000,0 2000,0 highway=primary
  0,0 1000,0 highway=footway
  0,-10 0,-110 1000,-110 1000,-10 2000,-10 railway=rail
`;

/** Returns the length, to the nearest 10 m, of a trip through three stops that lie 1 km apart. */
function measureRideMetres(streets: string, { stops, lines }: TestNetworkOptions = {}) {
  const network = buildTestNetwork("X A 08:00 B 08:05 C 08:10", {
    stops: { A: { at: [0, 0] }, B: { at: [1000, 0] }, C: { at: [2000, 0] }, ...stops },
    lines,
  });
  const dataset = buildStreetDataset(streets, network);
  return (
    Math.round(
      getGeometryLengthMetres(
        getRideGeometry(dataset, findTripIndex(dataset, network.trips[0].id), 0, 2),
      ) / 10,
    ) * 10
  );
}

it("routes a bus along roads, not footways", () => {
  expect(measureRideMetres(ROAD_AND_TRACK)).toBe(2400);
});

it("routes a train along track", () => {
  expect(measureRideMetres(ROAD_AND_TRACK, { lines: { X: { serviceType: "nationalRail" } } })).toBe(
    2200,
  );
});

it("keeps the feed's own shape", () => {
  const shape = toGeometry([getTestPosition(0), getTestPosition(2000)]);
  expect(measureRideMetres(ROAD_AND_TRACK, { lines: { X: { shape } } })).toBe(2000);
});

it("draws a straight line to a stop outside coverage", () => {
  expect(measureRideMetres(ROAD_AND_TRACK, { stops: { C: { at: [1000, -3000] } } })).toBe(4400);
});

it("stays on its own carriageway when a stop is nearer to the opposite one", () => {
  const streets = `
    -100,-15 2100,-15 2100,5 highway=primary oneway=yes
    2100,5 -100,5 -100,-15 highway=primary oneway=yes
  `;
  expect(measureRideMetres(streets)).toBe(2000);
});

it("draws a straight line where the only road is an implausible detour", () => {
  expect(measureRideMetres("0,0 0,3000 1000,3000 1000,0 2000,0 highway=primary")).toBe(2000);
});
