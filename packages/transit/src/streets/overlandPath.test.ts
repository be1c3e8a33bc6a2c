import { getDistanceMetres } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { crossesPolyline } from "./edgeGeometry";
import { LOUGHS } from "./loughs";
import { getOverlandDistanceMetres } from "./overlandPath";
import { findStreetPath } from "./streetQueries";

const CARRICKFERGUS = { lat: 54.7158, lon: -5.8058 };
const HOLYWOOD = { lat: 54.6405, lon: -5.8337 };
const WHITEHEAD = { lat: 54.7536, lon: -5.7104 };

it.each(["car", "bike"] as const)(
  "estimates a %s route around the head of Belfast Lough",
  (mode) => {
    const path = findStreetPath(
      buildTestDataset("bus A 08:00 B 08:10"),
      CARRICKFERGUS,
      HOLYWOOD,
      mode,
    );
    expect(path.distanceMetres).toBeGreaterThan(22_000);
    expect(Math.min(...path.geometry.map(([lat]) => lat))).toBeLessThan(54.61);
  },
);

it("keeps the straight line along one shore", () => {
  expect(getOverlandDistanceMetres(CARRICKFERGUS, WHITEHEAD)).toBe(
    getDistanceMetres(CARRICKFERGUS, WHITEHEAD),
  );
});

it("has no shore road that crosses its lough", () => {
  for (const { barrier, shore, isCircular } of LOUGHS) {
    for (let index = isCircular ? 0 : 1; index < shore.length; index++)
      expect(crossesPolyline(shore.at(index - 1), shore[index], barrier)).toBe(false);
  }
});
