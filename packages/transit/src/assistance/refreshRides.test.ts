import { isTransitLeg, toRideReference, toRideUpdate } from "@thonder/domain";
import { expect, it } from "vitest";

import {
  buildJourneyDataset,
  buildTestJourney,
  JOURNEY_STOPS,
  JOURNEY_TIMETABLE,
} from "../../../../test/assistance/buildTestJourney";
import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { buildTestOverlay } from "../../../../test/datasets/buildTestOverlay";
import { planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { TEST_DATE } from "../../../../test/support/testTime";
import { refreshRides } from "./refreshRides";

const { itinerary, rides, getUpdates } = buildTestJourney();

it("returns unchanged rides as the plan described them", () => {
  expect(getUpdates()).toEqual(
    itinerary.legs.filter(isTransitLeg).map((leg) => toRideUpdate(leg, "running")),
  );
});

it.each([
  [
    { delayMinutes: [7] },
    { status: "running", leg: { expectedArrive: "2027-01-13T08:17:00.000Z" } },
  ],
  [{ cancelled: true }, { status: "cancelled" }],
  [{ skippedIndexes: [0] }, { status: "boardingSkipped" }],
  [{ skippedIndexes: [1] }, { status: "running", leg: { intermediateStops: [] } }],
  [{ skippedIndexes: [2] }, { status: "alightingSkipped" }],
])("applies the live update %j", (tripUpdate, expected) => {
  expect(getUpdates({ trip: "8A-1", ...tripUpdate })[0]).toMatchObject(expected);
});

it("follows a ride whose trip id a new timetable gives to another trip", () => {
  const dataset = buildJourneyDataset(`8A A 07:55 B 08:00 C 08:05\n${JOURNEY_TIMETABLE}`);
  expect(refreshRides(dataset, rides)[0].leg).toMatchObject({
    tripId: "test:8A-2",
    depart: rides[0].depart,
  });
});

it("follows a stop to its new id by name, and not onto the opposite direction", () => {
  const { A: position, ...stops } = JOURNEY_STOPS;
  const dataset = buildJourneyDataset("8A C 07:50 Z 08:00 B 08:05\n8A Z 08:02 C 08:12", {
    ...stops,
    Z: { ...position, name: "A" },
  });
  expect(refreshRides(dataset, rides)[0].leg).toMatchObject({
    fromStopId: "test:Z",
    depart: "2027-01-13T08:02:00.000Z",
  });
});

it.each([
  ["moved by 16 minutes", "8A A 08:16 C 08:26"],
  ["not running that day", "8A A 08:00 C 08:10 days=sat"],
  ["cut short", "8A A 08:00 B 08:05"],
  ["no longer setting down", "8A A 08:00 C 08:10(board) E 08:20"],
  ["on a removed line", "9B A 08:00 C 08:10"],
])("reports a trip that is %s as withdrawn", (_description, text) => {
  expect(refreshRides(buildJourneyDataset(text), rides)[0]).toEqual({
    status: "withdrawn",
    leg: null,
  });
});

it("follows a night trip that a new timetable assigns to the next service date", () => {
  const [{ legs }] = planTestJourneys(
    buildTestDataset("N A 24:30 B 24:50"),
    "A",
    "B",
    "23:00",
  ).itineraries;
  const [update] = refreshRides(buildTestDataset("N A 00:30 B 00:50"), legs.map(toRideReference));
  expect(update.leg).toMatchObject({ serviceDate: "2027-01-14", depart: legs[0].depart });
});

it("matches the call that is served when a trip skips another at the same station and time", () => {
  const dataset = buildTestDataset("X A 08:00 P1 08:10 P2 08:10", {
    stops: { P1: { station: "S", at: [3000, 0] }, P2: { station: "S", at: [3050, 0] } },
  });
  const overlay = buildTestOverlay(dataset, [
    { trip: "X-1", date: TEST_DATE, skippedIndexes: [1] },
  ]);
  const [{ legs }] = planTestJourneys(dataset, "A", "S", "08:00", { overlay }).itineraries;
  expect(refreshRides(dataset, legs.map(toRideReference), overlay)).toMatchObject([
    { status: "running", leg: { toStopId: "test:P2" } },
  ]);
});

it("ignores a skipped stop where the traveller stays on board", () => {
  const dataset = buildTestDataset("X A 08:00 B 08:10 block=1\nY B 08:10 C 08:20 block=1");
  const overlay = buildTestOverlay(dataset, [
    { trip: "X-1", date: TEST_DATE, skippedIndexes: [1] },
    { trip: "Y-1", date: TEST_DATE, skippedIndexes: [0] },
  ]);
  const [{ legs }] = planTestJourneys(dataset, "A", "C", "08:00").itineraries;
  const updates = refreshRides(dataset, legs.map(toRideReference), overlay);
  expect(updates.map(({ status }) => status)).toEqual(["running", "running"]);
});
