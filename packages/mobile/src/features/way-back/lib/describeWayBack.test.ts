import { expect, it } from "vitest";

import { describeWayBack } from "./describeWayBack";

const OUTWARD = { serviceDate: "2027-01-13", arriveAt: "2027-01-13T12:00:00Z" };

function describeResult(departAt, fields = {}, now = "2027-01-13T08:00:00Z") {
  const journey = departAt && { departAt, arriveAt: departAt, changes: 0 };
  const result = {
    journey,
    runsAllNight: false,
    walkable: false,
    modesWithoutTimetable: [],
    ...fields,
  };
  return describeWayBack(result, OUTWARD, Date.parse(now));
}

it.each([
  ["2027-01-13T17:10:00Z", undefined, "Last way back today: 17:10"],
  ["2027-01-13T22:57:00Z", undefined, "Last way back tonight: 22:57"],
  ["2027-01-14T00:30:00Z", "2027-01-14T00:05:00Z", "Last way back tonight: 00:30"],
  ["2027-01-13T22:57:00Z", "2027-01-12T08:00:00Z", "Last way back tomorrow: 22:57"],
  [
    "2027-01-14T00:30:00Z",
    "2027-01-08T08:00:00Z",
    "Last way back on Wed 13 Jan: 00:30, after midnight",
  ],
])("describes a departure at %s as seen at %s", (departAt, now, message) => {
  expect(describeResult(departAt, {}, now)).toMatchObject({ message, isWarning: false });
});

it("warns when nothing leaves after the arrival", () => {
  expect(describeResult("2027-01-13T11:59:00Z")).toMatchObject({
    message: "No way back today after you arrive",
    isWarning: true,
  });
  expect(describeResult(null)).toMatchObject({ message: "No way back today", isWarning: true });
});

it("says nothing when the way back is a walk or a timetable is missing", () => {
  expect(describeResult(null, { walkable: true })).toBeNull();
  expect(describeResult(null, { modesWithoutTimetable: ["rail"] })).toBeNull();
});
