import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { buildFeedOverlay } from "../../../../test/realtime/buildFeedOverlay";
import { parseTestTime, TEST_DATE } from "../../../../test/support/testTime";
import { getDepartureBoard } from "../departures/getDepartureBoard";
import { getTrip } from "../departures/getTrip";
import { findVehicles } from "../vehicles/findVehicles";

const dataset = buildTestDataset("X A 08:00 B 08:10 C 08:20 B 08:30 A 08:40");
const nowMs = parseTestTime("07:50");
const overlay = buildFeedOverlay(dataset, [], nowMs);

it("a board shows the far end on the way out, and the terminus on the way back", () => {
  const { departures } = getDepartureBoard(dataset, { stopId: "test:B" }, overlay, nowMs);
  expect(departures.slice(0, 2)).toMatchObject([{ destination: "C" }, { destination: "A" }]);
});

it.each([
  ["A", "C"],
  ["C", "A"],
])("a leg from %s has the headsign %s", (fromKey, headsign) => {
  const [{ legs }] = planTestJourneys(dataset, fromKey, "B", "07:50").itineraries;
  expect(legs).toMatchObject([{ headsign }]);
});

it.each([
  ["08:15", "C"],
  ["08:25", "A"],
])("at %s the vehicle has the headsign %s", (time, headsign) => {
  const request = { bbox: [-7, 54, -5, 55] };
  expect(findVehicles(dataset, request, overlay, parseTestTime(time))).toMatchObject([
    { headsign },
  ]);
});

it("the whole trip names both ends", () => {
  const request = { tripId: "test:X-1", serviceDate: TEST_DATE };
  expect(getTrip(dataset, request, overlay, nowMs).headsign).toBe("A via C");
});
