import { type Geometry, getDistanceMetres, type Position } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { getTestPosition } from "../../../../test/datasets/buildTestNetwork";
import { toGeometry } from "../streets";
import { interpolateSegment } from "./interpolateSegment";

const TIMETABLE = "bus A 08:00 B 08:10 C 08:20";
/** From A the shape runs 1,000 m east and 3,000 m north to B, then 2,000 m west to C. */
const shape: Geometry = toGeometry([
  getTestPosition(0, 0),
  getTestPosition(1000, 0),
  getTestPosition(1000, 3000),
  getTestPosition(-1000, 3000),
]);
const shapedDataset = buildTestDataset(TIMETABLE, {
  stops: { B: { at: [1000, 3000] }, C: { at: [-1000, 3000] } },
  lines: { bus: { shape } },
});

function getErrorMetres(position: Position, eastMetres: number, northMetres: number): number {
  return getDistanceMetres(position, getTestPosition(eastMetres, northMetres));
}

it.each([
  [0, 0, 0, 90],
  [0.125, 500, 0, 90],
  [0.5, 1000, 1000, 0],
  [1, 1000, 3000, 0],
])("measures the fraction %f along the shape", (fraction, eastMetres, northMetres, bearing) => {
  const point = interpolateSegment(shapedDataset, 0, 1, fraction);
  expect(getErrorMetres(point, eastMetres, northMetres)).toBeLessThan(2);
  expect(point.bearing).toBeCloseTo(bearing, 0);
});

it("does not reuse the cached segment of a trip for another of its segments", () => {
  const [first, second, third] = [1, 2, 1].map((nextPatternStopIndex) =>
    interpolateSegment(shapedDataset, 0, nextPatternStopIndex, 0.5),
  );
  expect(getErrorMetres(second, 0, 3000)).toBeLessThan(2);
  expect(second.bearing).toBeCloseTo(270, 0);
  expect(third).toEqual(first);
});

it("follows the straight line between stops without a shape", () => {
  const point = interpolateSegment(buildTestDataset(TIMETABLE), 0, 2, 0.25);
  expect(getErrorMetres(point, 3750, 0)).toBeLessThan(2);
});

it("stays at the stop on a segment of length 0", () => {
  const dataset = buildTestDataset(TIMETABLE, { stops: { B: { at: [0, 0] } } });
  const point = interpolateSegment(dataset, 0, 1, 0.5);
  expect(getErrorMetres(point, 0, 0)).toBe(0);
  expect(point.bearing).not.toBeNaN();
});
