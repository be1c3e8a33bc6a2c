import { expect, it } from "vitest";

import { buildDisruption, buildLine } from "../../../../test/updates/buildDisruption";
import { affectsAnyLine, affectsBoard, affectsLeg, affectsTrip } from "./matchDisruption";

const toInstant = (time) => `2027-01-13T${time}:00Z`;
const toPeriod = (start, end) => ({ validFrom: toInstant(start), validTo: toInstant(end) });
const SERVICE = { lineId: "MET:8A", tripId: "t1", serviceDate: "2027-01-13" };

it.each([
  [true, "its line", {}],
  [false, "another line", { lines: ["MET:8B"] }],
  [true, "its operator", { selectors: [{ operatorCode: "MET" }] }],
  [false, "an operator with a similar code", { selectors: [{ operatorCode: "ME" }] }],
  [true, "its alighting stop", { selectors: [{ stopIds: ["C"] }] }],
  [false, "another line at its stop", { selectors: [{ lineIds: ["MET:8B"], stopIds: ["C"] }] }],
  [false, "a stop that it passes", { selectors: [{ stopIds: ["B"] }] }],
  [
    true,
    "a stop that it passes, if severe",
    { severity: "severe", selectors: [{ stopIds: ["B"] }] },
  ],
  [true, "its trip", { selectors: [{ tripId: "t1", serviceDate: "2027-01-13" }] }],
  [false, "its trip on another day", { selectors: [{ tripId: "t1", serviceDate: "2027-01-14" }] }],
  [false, "the time before it departs", toPeriod("07:00", "08:00")],
  [true, "the time of its delayed arrival", toPeriod("08:35", "09:00")],
  [
    false,
    "the periods around it",
    { periods: [toPeriod("06:00", "07:00"), toPeriod("09:00", "10:00")] },
  ],
])("affectsLeg is %s for %s", (expected, _description, fields) => {
  const leg = {
    ...SERVICE,
    fromStopId: "A",
    intermediateStops: [{ stopId: "B" }],
    toStopId: "C",
    depart: toInstant("08:00"),
    arrive: toInstant("08:30"),
    expectedArrive: toInstant("08:40"),
  };
  expect(affectsLeg(buildDisruption(fields), leg)).toBe(expected);
});

it.each([
  [true, "a later departure", toPeriod("09:00", "10:00")],
  [false, "the time after its last departure", toPeriod("10:00", "11:00")],
  [false, "its line at another stop", { selectors: [{ lineIds: ["MET:8A"], stopIds: ["B"] }] }],
  [true, "a line of the stop with no departure", { lines: ["MET:9A"] }],
  [true, "an unused platform", { stops: [{ id: "A" }], selectors: [{ stopIds: ["A2"] }] }],
])("affectsBoard is %s for %s", (expected, _description, fields) => {
  const board = {
    stop: { id: "A", lines: [buildLine("MET:9A")] },
    departures: [{ ...SERVICE, stopId: "A1", scheduled: toInstant("09:30"), expected: null }],
  };
  expect(affectsBoard(buildDisruption(fields), board, Date.parse(toInstant("08:00")))).toBe(
    expected,
  );
});

it("affects a trip only while it runs", () => {
  const stops = ["08:00", "09:00"].map((time) => ({
    stopId: time,
    arrive: toInstant(time),
    depart: toInstant(time),
  }));
  const trip = { ...SERVICE, stops };
  expect(affectsTrip(buildDisruption(toPeriod("08:20", "08:40")), trip)).toBe(true);
  expect(affectsTrip(buildDisruption(toPeriod("09:20", "09:40")), trip)).toBe(false);
});

it("affects every line of an operator that is selected as a whole", () => {
  const strike = buildDisruption({ lines: [], selectors: [{ operatorCode: "MET" }] });
  expect(["MET:1A", "FY:1A"].map((lineId) => affectsAnyLine(strike, [lineId]))).toEqual([
    true,
    false,
  ]);
});
