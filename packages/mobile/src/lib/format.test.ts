import { expect, it } from "vitest";

import {
  countMinutesBetween,
  formatDistance,
  formatDuration,
  formatMass,
  formatTimeWithDay,
} from "./format";

it("formats durations, distances and masses", () => {
  expect([0, 45, 60, 65].map(formatDuration)).toEqual(["0 min", "45 min", "1 h", "1 h 5 min"]);
  expect([2, 143, 996, 1240, 25_400].map(formatDistance)).toEqual([
    "10 m",
    "140 m",
    "1 km",
    "1.2 km",
    "25 km",
  ]);
  expect([0, 990, 2740].map(formatMass)).toEqual(["0 g", "990 g", "2.7 kg"]);
});

it("counts the minutes between two times as they are displayed", () => {
  expect(countMinutesBetween("2027-01-13T08:00:59Z", "2027-01-13T08:05:00Z")).toBe(5);
});

it.each([
  ["2027-07-07T22:59:00Z", "23:59"],
  ["2027-07-07T23:10:00Z", "Tomorrow, 00:10"],
  ["2027-07-10T07:05:00Z", "Sat 10 Jul, 08:05"],
])("marks the regional day of %s", (instant, expected) => {
  expect(formatTimeWithDay(instant, Date.parse("2027-07-07T12:00:00Z"))).toBe(expected);
});
