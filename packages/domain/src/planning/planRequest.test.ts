import { expect, it } from "vitest";

import { findPlanRequestError, getWalkLimitMetres } from "./planRequest";

const NOW_MS = Date.parse("2027-02-01T08:00:00Z");
const stop = { id: "ni:1", kind: "stop", lat: 54.6, lon: -5.9 };
const pin = { ...stop, id: "pin", kind: "address" };

it.each([
  ["the same stop", stop, stop, "2027-02-01T09:00:00Z", "same_place"],
  [
    "two addresses at one position",
    pin,
    { ...pin, id: "home" },
    "2027-02-01T09:00:00Z",
    "same_place",
  ],
  ["two pins that share an id", pin, { ...pin, lat: 54.7 }, "2027-02-01T09:00:00Z", null],
  ["23:59 regional time on day 60", stop, pin, "2027-04-02T22:59:00Z", null],
  ["00:00 regional time on day 61", stop, pin, "2027-04-02T23:00:00Z", "date_too_far"],
])("validates %s", (_description, from, to, time, expected) => {
  expect(findPlanRequestError({ from, to, time }, NOW_MS)).toBe(expected);
});

it.each([
  [false, 1000, 1000],
  [true, 1000, 400],
  [true, 250, 250],
])("with accessible %s limits maxWalkMetres %i to %i", (accessible, maxWalkMetres, expected) => {
  expect(getWalkLimitMetres({ accessible, maxWalkMetres })).toBe(expected);
});
