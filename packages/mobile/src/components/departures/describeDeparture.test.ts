import type { Departure } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { describeDeparture } from "./describeDeparture";
import { listCurrentDepartures } from "./listCurrentDepartures";

const getInstant = (time: string) => `2027-01-13T${time}Z`;
const getEpochMs = (time: string) => Date.parse(getInstant(time));

const departure: Departure = {
  stopId: "ni:stand-9",
  lineId: "GLE:212",
  line: "212",
  operator: "Goldliner",
  serviceType: "expressCoach",
  lineColour: null,
  mode: "coach",
  destination: "Derry",
  scheduled: getInstant("08:10:00"),
  expected: null,
  cancelled: false,
  platform: "9",
  tripId: "ni:1",
  serviceDate: "2027-01-13",
  vehicleId: null,
};

describe("describeDeparture", () => {
  it.each([
    [{}, "08:10, Stand 9, Timetable, in 10 min"],
    [{ expected: getInstant("08:10:40") }, "08:10, Stand 9, On time, in 10 min"],
    [{ expected: getInstant("08:13:00") }, "08:10, Stand 9, 3 min late, Expected 08:13, in 13 min"],
    [{ cancelled: true }, "08:10, Stand 9, Cancelled"],
    [{ scheduled: getInstant("08:00:00"), platform: null }, "08:00, Timetable, Due"],
    [{ scheduled: "2027-01-14T06:42:00Z" }, "Tomorrow, 06:42, Stand 9, Timetable"],
  ])("reads %o as one sentence", (fields, expected) => {
    expect(describeDeparture({ ...departure, ...fields }, getEpochMs("08:00:30"))).toBe(
      `212 to Derry, ${expected}`,
    );
  });
});

describe("listCurrentDepartures", () => {
  const late = { ...departure, expected: getInstant("08:20:00") };

  it.each([
    ["08:14:59", false, [late]],
    ["08:20:59", true, [departure]],
    ["08:21:00", true, []],
  ])("lists a late departure at %s (expired: %s)", (time, isExpired, expected) => {
    expect(listCurrentDepartures([late], { nowMs: getEpochMs(time), isExpired })).toEqual(expected);
  });
});
