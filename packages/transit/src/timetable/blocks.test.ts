import { toEpochDay } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { findContinuationTripIndex } from "./blocks";
import { findTripIndex, getTripId } from "./trips";

it.each([
  ["the next trip of the block", "out B 08:15 C 08:30 block=1", "test:out-1"],
  [
    "the trip that runs that day",
    "out B 08:12 C 08:30 block=1 days=sat\nout B 08:15 C 08:30 block=1",
    "test:out-2",
  ],
  ["no trip of another block", "out B 08:15 C 08:30 block=2", null],
  ["no trip from another stop", "out C 08:15 D 08:30 block=1", null],
  ["no trip after a long layover", "out B 08:41 C 09:00 block=1", null],
  ["no trip that turns back", "out B 08:15 A 08:30 block=1", null],
])("continues as %s", (_description, nextTrips, expectedId) => {
  const dataset = buildTestDataset(`in A 08:00 B 08:10 block=1\n${nextTrips}`);
  const tripIndex = findContinuationTripIndex(
    dataset,
    findTripIndex(dataset, "test:in-1"),
    toEpochDay("2027-01-13"),
  );
  expect(tripIndex === -1 ? null : getTripId(dataset, tripIndex)).toBe(expectedId);
});
