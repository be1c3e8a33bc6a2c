import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { getGeometryLengthMetres, getRideGeometry } from "./rideGeometry";

function buildShapedDataset(timetable, points) {
  const shape = points
    .split(" ")
    .map((point) => Object.values(getTestPosition(...point.split(",").map(Number))));
  return buildTestDataset(timetable, { lines: { bus: { shape } } });
}

it("cuts the shape at the stops", () => {
  const dataset = buildShapedDataset(
    "bus A 08:00 B 08:10 C 08:20",
    "-500,0 4000,0 4000,1000 6000,1000 6000,-500",
  );
  expect(getGeometryLengthMetres(getRideGeometry(dataset, 0, 0, 1))).toBeCloseTo(3000, -1);
  expect(getGeometryLengthMetres(getRideGeometry(dataset, 0, 1, 2))).toBeCloseTo(5000, -1);
  expect(getRideGeometry(dataset, 0, 0, 2)).toHaveLength(6);
});

it("matches each call of a loop to its own pass", () => {
  const dataset = buildShapedDataset(
    "bus A 08:00 B 08:10 A 08:20",
    "0,10 3000,10 3000,1000 0,1000 0,0",
  );
  expect(getGeometryLengthMetres(getRideGeometry(dataset, 0, 0, 1))).toBeCloseTo(3000, -1);
  expect(getGeometryLengthMetres(getRideGeometry(dataset, 0, 1, 2))).toBeCloseTo(4990, -1);
});

it("joins the stops directly when the shape does not pass them", () => {
  const dataset = buildShapedDataset("bus A 08:00 B 08:10", "3000,0 1500,900 0,0");
  expect(getRideGeometry(dataset, 0, 0, 1)).toEqual(
    [0, 3000].map((east) => Object.values(getTestPosition(east))),
  );
});
