import { formatRegionalTime } from "@thonder/domain";
import { refreshRides } from "@thonder/transit";
import { expect, it } from "vitest";

import {
  buildJourneyDataset,
  buildTestJourney,
  getTestTimeMs,
  JOURNEY_STOPS,
  JOURNEY_TIMETABLE,
} from "../../../../../../test/assistance/buildTestJourney";
import { buildReminderNotification } from "./buildReminderNotification";
import { describeProblem, listTimetableChanges } from "./describeProblem";
import { describeProgress } from "./describeProgress";
import { getJourneyState, isJourneyExpired } from "./journeyState";
import { listReplanSearches } from "./listReplanSearches";

const { request, itinerary, rides, getUpdates } = buildTestJourney();

function buildSavedJourney(updates, clockTime) {
  return { request, itinerary, updates, updatedAtMs: getTestTimeMs(clockTime), remindAtMs: null };
}

function describeRecovery(updates, clockTime) {
  const journey = buildSavedJourney(updates, clockTime);
  const { problem } = getJourneyState(journey, journey.updatedAtMs);
  const searches = listReplanSearches(journey, problem, journey.updatedAtMs);
  return [
    describeProblem(problem),
    ...searches.map(
      ({ from, time }) => `${from.name} ${time === null ? "now" : formatRegionalTime(time)}`,
    ),
  ];
}

it.each([
  ["07:43", "Leave in 12 min", "08:00 8A bus from A"],
  ["07:56", "Walk to A", "Then the 08:00 8A bus"],
  ["08:06", "1 stop left", "Get off at C, 08:10"],
  ["08:13", "Board in 3 min", "08:16 train from D"],
  ["08:20", "3 stops left", "Get off at G, 08:40\nNext stop E"],
  ["08:42", "Walk to Museum", "About 3 min to go"],
  ["08:45", "Due to have arrived", ""],
])("describes the progress at %s", (clockTime, headline, detail) => {
  const nowMs = getTestTimeMs(clockTime);
  const state = getJourneyState(buildSavedJourney([], "07:30"), nowMs);
  expect(describeProgress(state.itinerary, state.progress, nowMs)).toEqual({ headline, detail });
});

it.each([
  [
    { trip: "8A-1", delayMinutes: [9] },
    "08:12",
    "You're likely to miss the 08:16 train at D",
    "C 08:21",
  ],
  [{ trip: "Coast-1", cancelled: true }, "08:02", "The 08:16 train from D is cancelled", "C 08:12"],
  [{ trip: "Coast-1", cancelled: true }, "08:14", "The 08:16 train from D is cancelled", "C now"],
  [
    { trip: "8A-1", cancelled: true },
    "07:00",
    "The 08:00 8A bus from A is cancelled",
    "1 Elm Street 07:30",
  ],
  [
    { trip: "8A-1", cancelled: true },
    "07:40",
    "The 08:00 8A bus from A is cancelled",
    "1 Elm Street now",
  ],
  [{ trip: "8A-1", skippedIndexes: [0] }, "07:57", "The 08:00 8A bus won't stop at A", "A 08:00"],
  [{ trip: "Coast-1", skippedIndexes: [3] }, "08:20", "The 08:16 train won't stop at G", "F 08:34"],
  [
    { trip: "Coast-1", cancelled: true },
    "07:40",
    "The 08:16 train from D is cancelled",
    "C 08:12",
    "1 Elm Street now",
  ],
])("explains %j at %s and plans from the change point", (tripUpdate, clockTime, ...expected) => {
  expect(describeRecovery(getUpdates(tripUpdate), clockTime)).toEqual(expected);
});

it("follows the ride before a problem, and never a ride that cannot be taken", () => {
  const updates = getUpdates({ trip: "Coast-1", cancelled: true });
  const getProgressAt = (clockTime) =>
    getJourneyState(buildSavedJourney(updates, clockTime), getTestTimeMs(clockTime)).progress;
  expect(getProgressAt("08:02")).toMatchObject({ phase: "riding", remainingStopCount: 2 });
  expect(getProgressAt("08:20")).toBeNull();
});

it("drops a prediction after 300 s, but keeps the problem that it revealed", () => {
  const journey = buildSavedJourney(getUpdates({ trip: "8A-1", delayMinutes: [9] }), "07:40");
  expect(getJourneyState(journey, getTestTimeMs("07:44")).itinerary.legs[1].expectedDepart).toBe(
    "2027-01-13T08:09:00.000Z",
  );
  expect(getJourneyState(journey, getTestTimeMs("07:45"))).toMatchObject({
    itinerary,
    problem: { cause: "missedChange" },
  });
});

it("says what a new timetable changed, and moves the reminder with it", () => {
  const text = JOURNEY_TIMETABLE.replace("A 08:00", "A 07:57").replace("G 08:40", "G 08:44");
  const dataset = buildJourneyDataset(text, {
    ...JOURNEY_STOPS,
    D: { ...JOURNEY_STOPS.D, platform: "2" },
  });
  const journey = buildSavedJourney(refreshRides(dataset, rides), "07:00");
  expect(listTimetableChanges(journey)).toEqual([
    "The 08:00 8A bus from A now leaves at 07:57.",
    "The 08:16 train now reaches G at 08:44.",
    "The 08:16 train now leaves from Platform 2.",
  ]);
  expect(buildReminderNotification(journey, [])).toEqual({
    title: "Time to leave for Museum",
    body: "Timetabled: 07:57 8A bus from A. Open for live times.",
    dueAtMs: getTestTimeMs("07:47"),
  });
});

it("reports a ride that a new timetable withdrew, in the reminder too", () => {
  const updates = refreshRides(buildJourneyDataset("8A A 08:00 B 08:05 C 08:10"), rides);
  expect(buildReminderNotification(buildSavedJourney(updates, "07:00"), [])).toMatchObject({
    title: "Check your journey to Museum",
    body: "The 08:16 train from D is no longer in the timetable.",
  });
});

it("expires 30 minutes after a confirmed arrival, and otherwise after 2 hours", () => {
  const listExpiry = (journey, ...clockTimes) =>
    clockTimes.map((time) => isJourneyExpired(journey, getTestTimeMs(time)));
  const lateUpdates = getUpdates({ trip: "Coast-1", delayMinutes: [20] });
  expect(listExpiry(buildSavedJourney(lateUpdates, "09:10"), "09:34", "09:35")).toEqual([
    false,
    true,
  ]);
  expect(listExpiry(buildSavedJourney([], "07:30"), "10:44", "10:45")).toEqual([false, true]);
});
