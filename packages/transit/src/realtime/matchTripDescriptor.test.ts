import { formatEpochDay } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { compileTestNetwork } from "../../../../test/datasets/buildTestDataset";
import { buildTestNetwork } from "../../../../test/datasets/buildTestNetwork";
import { ADDED } from "../../../../test/realtime/feedEnums";
import { parseTestTime } from "../../../../test/support/testTime";
import { getTripId } from "../timetable";
import type { FeedTripDescriptor } from "./decodeFeedMessage";
import { matchTripDescriptor } from "./matchTripDescriptor";

const network = buildTestNetwork(`
  F A 08:00 B 08:30
  F A 08:20 B 08:50
  X A 08:00 B 08:30 days=weekdays
  N A 24:30 B 24:50
  E A 00:10 B 00:30
  R A 09:00 B 09:30
  R B 09:00 A 09:30
`);
network.trips[0].id = "test:F@08:00:00";
network.trips[1].id = "test:F@08:20:00";
const dataset = compileTestNetwork(network);

function matchTrip(time: string, descriptor: FeedTripDescriptor) {
  const context = { dataset, sourceId: "test", timestampMs: parseTestTime(time) };
  const run = matchTripDescriptor(context, descriptor);
  if (typeof run === "string") return run;
  const offset = run.startOffsetSeconds ? ` ${run.startOffsetSeconds}` : "";
  return `${getTripId(dataset, run.tripIndex)} ${formatEpochDay(run.serviceDay)}${offset}`;
}

describe("matchTripDescriptor", () => {
  it.each([
    ["08:00", { tripId: "X-1", startDate: "20270114" }, "test:X-1 2027-01-14"],
    ["23:00", { tripId: "X-1" }, "test:X-1 2027-01-13"],
    ["00:40", { tripId: "N-1" }, "test:N-1 2027-01-12"],
    ["23:50", { tripId: "E-1" }, "test:E-1 2027-01-14"],
    ["08:00", { tripId: "F", startTime: "08:20:00" }, "test:F@08:20:00 2027-01-13"],
    ["08:00", { tripId: "F", startTime: "8:03:00" }, "test:F@08:00:00 2027-01-13 180"],
    ["08:00", { routeId: "X", startTime: "08:00:00" }, "test:X-1 2027-01-13"],
  ])("at %s matches %o to %s", (time, descriptor, expected) => {
    expect(matchTrip(time, descriptor)).toBe(expected);
  });

  it.each([
    [{}, "unknownTrip"],
    [{ tripId: "Z" }, "unknownTrip"],
    [{ tripId: "F", startTime: "12:00:00" }, "unknownTrip"],
    [{ tripId: "F" }, "ambiguousTrip"],
    [{ routeId: "R", startTime: "09:00:00" }, "ambiguousTrip"],
    [{ tripId: "X-1", startDate: "20270116" }, "tripNotRunning"],
    [{ tripId: "X-1", startDate: "13/01/27" }, "tripNotRunning"],
    [{ tripId: "X-1", scheduleRelationship: ADDED }, "addedTrip"],
  ])("skips %o as %s", (descriptor, expected) => {
    expect(matchTrip("08:00", descriptor)).toBe(expected);
  });
});
