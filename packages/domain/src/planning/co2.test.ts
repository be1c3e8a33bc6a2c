import { expect, it } from "vitest";

import { calculateCo2SavedGrams } from "./co2";

it.each([
  ["bus", 700],
  ["coach", 900],
  ["rail", 1300],
  ["bike", 1700],
  ["walk", 0],
  ["car", 0],
])("10 km by %s saves %i g", (mode, expected) => {
  expect(calculateCo2SavedGrams([{ mode, distanceKm: 10 }])).toBe(expected);
});

it("rounds the sum, not each leg", () => {
  const leg = { mode: "bus", distanceKm: 0.06 };
  expect(calculateCo2SavedGrams([leg, leg])).toBe(10);
});
