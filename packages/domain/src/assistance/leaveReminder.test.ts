import { expect, it } from "vitest";

import { buildTestJourney, getTestTimeMs } from "../../../../test/assistance/buildTestJourney";
import { planTestJourneys } from "../../../../test/datasets/planTestJourneys";
import { buildTestTicket } from "../../../../test/tickets/buildTestTicket";
import { applyRideUpdates } from "./applyRideUpdates";
import { getLeaveReminder } from "./leaveReminder";

const { dataset, itinerary, getUpdates } = buildTestJourney();
const [trainItinerary] = planTestJourneys(dataset, "D", "G", "08:00").itineraries;
const ticket = buildTestTicket({ originStationId: "test:D", destStationId: "test:G" });

it("is due 5 minutes before the timetable start, whatever the delay", () => {
  const delayed = applyRideUpdates(itinerary, getUpdates({ trip: "8A-1", delayMinutes: [3] }));
  expect(getLeaveReminder(delayed, []).remindAtMs).toBe(getTestTimeMs("07:50"));
});

it("allows time to collect a ticket for the first ride, unless it is already used", () => {
  expect(getLeaveReminder(trainItinerary, [ticket])).toMatchObject({
    remindAtMs: getTestTimeMs("08:06"),
    collectionStationName: "D",
  });
  expect(getLeaveReminder(trainItinerary, [{ ...ticket, status: "used" }])).toMatchObject({
    remindAtMs: getTestTimeMs("08:11"),
    collectionStationName: null,
  });
});

it("names the station but is no earlier when a bus precedes the train", () => {
  expect(getLeaveReminder(itinerary, [ticket])).toMatchObject({
    remindAtMs: getTestTimeMs("07:50"),
    collectionStationName: "D",
  });
});
