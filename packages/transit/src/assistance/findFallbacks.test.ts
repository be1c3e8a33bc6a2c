import { formatInstant, isLastOfDay } from "@thonder/domain";
import { expect, it } from "vitest";

import { buildTestJourney, getTestTimeMs } from "../../../../test/assistance/buildTestJourney";
import { findFallbacks } from "./findFallbacks";

const { dataset, request, itinerary, buildOverlay } = buildTestJourney();

function findFallbacksAfter(clockTimes, overlay = undefined, stopId = "test:D") {
  const missedDepartures = clockTimes.map((time) => ({
    stopId,
    departAt: formatInstant(getTestTimeMs(time)),
  }));
  return [...findFallbacks(dataset, { ...request, missedDepartures }, overlay)];
}

it("finds the next way to the destination after each missed departure", () => {
  const [sameDay, nextDay] = findFallbacksAfter(["08:16", "09:11"]);
  expect(sameDay.journey).toMatchObject({
    firstRide: { mode: "rail", line: "Coast", fromName: "D", departAt: "2027-01-13T09:11:00.000Z" },
    arriveAt: "2027-01-13T09:40:00.000Z",
  });
  expect(nextDay.journey.departAt).toBe("2027-01-14T08:16:00.000Z");
  expect([sameDay, nextDay].map((fallback) => isLastOfDay(fallback, itinerary.arriveAt))).toEqual([
    false,
    true,
  ]);
});

it("answers departures from one stop, in any order, as it answers each alone", () => {
  const clockTimes = ["07:00", "07:30", "08:16", "09:11"];
  const fallbacks = findFallbacksAfter(clockTimes.toReversed());
  expect(fallbacks).toHaveLength(clockTimes.length);
  expect(fallbacks).toEqual(clockTimes.flatMap((time) => findFallbacksAfter([time])));
});

it("does not fall back on a cancelled trip", () => {
  const [fallback] = findFallbacksAfter(
    ["08:16"],
    buildOverlay({ trip: "Coast-2", cancelled: true }),
  );
  expect(fallback.journey).toBeNull();
});

it("gives no answer for an unknown stop, since null would mean the last of the day", () => {
  expect(findFallbacksAfter(["08:16"], undefined, "test:gone")).toEqual([]);
});
