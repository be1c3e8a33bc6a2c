import type { TripStop } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { buildTripTimeline } from "./buildTripTimeline";

const getInstant = (time: string) => `2027-01-13T${time}:00Z`;

function createStop(name: string, time: string, fields: Partial<TripStop> = {}): TripStop {
  return {
    stopId: name,
    placeId: name,
    name,
    lat: 54.6,
    lon: -5.9,
    platform: null,
    arrive: getInstant(time),
    depart: getInstant(time),
    expectedArrive: null,
    expectedDepart: null,
    skipped: false,
    canBoard: true,
    canAlight: true,
    ...fields,
  };
}

const trip = {
  stops: [
    createStop("A", "08:00", { canAlight: false }),
    createStop("B", "08:10", { expectedDepart: getInstant("08:16") }),
    createStop("A", "08:20", { skipped: true }),
    createStop("C", "08:30", { canBoard: false }),
    createStop("D", "08:40", { canBoard: false }),
  ],
};
const clock = { nowMs: Date.parse(getInstant("08:15")), isLive: true };

describe("buildTripTimeline", () => {
  it("focuses on the next stop by its expected time", () => {
    expect(buildTripTimeline(trip, {}, clock).focusIndex).toBe(1);
  });

  it("selects the right visit to a stop that the trip calls at twice", () => {
    const selection = { stopId: "A", scheduled: getInstant("08:20") };
    expect(buildTripTimeline(trip, selection, clock).focusIndex).toBe(2);
  });

  it("marks restrictions, except those that every trip has at its ends", () => {
    const restrictions = buildTripTimeline(trip, {}, clock).stops.map((stop) => stop.restriction);
    expect(restrictions).toEqual([null, null, "skipped", "setDownOnly", null]);
  });

  it("drops the predictions of an expired response", () => {
    expect(buildTripTimeline(trip, {}, { ...clock, isLive: false }).stops[1].expected).toBeNull();
  });
});
