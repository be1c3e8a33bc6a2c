import { expect, it } from "vitest";

import { describeFallback } from "./describeFallback";

function describeNextTrain(departure, arrival) {
  const firstRide = {
    mode: "rail",
    line: "Bangor",
    fromName: "Botanic",
    departAt: `2027-01-${departure}:00Z`,
  };
  const fallback = {
    departAt: "2027-01-13T08:16:00Z",
    journey: { firstRide, arriveAt: `2027-01-${arrival}:00Z` },
  };
  return describeFallback(fallback, "2027-01-13T08:45:00Z", Date.parse("2027-01-13T08:00:00Z"));
}

it.each([
  ["13T09:11", "13T09:40", "next one 55 min later", true],
  ["13T08:26", "13T08:55", "next one 10 min later", false],
  ["13T08:26", "13T09:50", "next one arrives 1 h 5 min later", true],
  ["13T08:26", "13T08:45", "next one arrives no later", false],
  ["14T06:16", "14T06:45", "last one today", true],
])(
  "describes a fallback that departs at %s and arrives at %s",
  (departure, arrival, cost, isCostly) => {
    expect(describeNextTrain(departure, arrival)).toMatchObject({ cost, isCostly });
  },
);
