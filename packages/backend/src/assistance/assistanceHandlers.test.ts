import { EMPTY_OVERLAY } from "@thonder/transit";
import { expect, it } from "vitest";

import { buildTestJourney, getTestTimeMs } from "../../../../test/assistance/buildTestJourney";
import { createAssistanceHandlers } from "./assistanceHandlers";

const { dataset, request, itinerary, rides } = buildTestJourney();
const handlers = createAssistanceHandlers({ dataset, getOverlay: async () => EMPTY_OVERLAY });
const buildContext = (clockTime) => ({ nowMs: getTestTimeMs(clockTime) });

it("resolves a shared journey while it is under way, and not once it has ended", async () => {
  const resolveAt = async (clockTime) =>
    (await handlers.resolveItinerary({ ...request, rides }, buildContext(clockTime))).itinerary;
  expect(await resolveAt("08:30")).toEqual(itinerary);
  expect(await resolveAt("08:46")).toBeNull();
});

it("refuses a service date that no plan can reach", async () => {
  await expect(
    handlers.findLastJourney({ ...request, serviceDate: "2027-06-01" }, buildContext("08:00")),
  ).rejects.toMatchObject({ code: "date_too_far" });
});

it("refuses missed departures that span more days than one plan", async () => {
  const missedDepartures = ["2027-01-13T08:16:00Z", "2027-02-13T08:16:00Z"].map((departAt) => ({
    stopId: "test:D",
    departAt,
  }));
  await expect(
    handlers.findFallbacks({ ...request, missedDepartures }, buildContext("08:00")),
  ).rejects.toThrow("missedDepartures must span at most 8 days");
});
