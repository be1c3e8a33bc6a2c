import { expect, it } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { createTicketBackend } from "../../../../test/tickets/createTicketBackend";

it("takes the price from the fare table, never from the request, and holds it for 10 minutes", async () => {
  expect(
    await createTicketBackend().getQuote({ amountMinor: 1, originStationId: "test:A1" }),
  ).toMatchObject({
    originStationId: "test:A",
    origin: "Belfast Botanic",
    destination: "Bangor",
    amountMinor: 1200,
    currency: "GBP",
    expiresAt: "2027-01-13T08:10:00.000Z",
  });
});

it.each([
  [{ destStationId: "test:A" }, "same_station"],
  [{ travelDate: "2027-01-12" }, "date_in_past"],
  [{ travelDate: "2027-03-15" }, "date_too_far"],
  [{ travelDate: "2027-02-30" }, "invalid_request"],
  [{ destStationId: "test:B" }, "fare_not_found"],
  [{ originStationId: "unknown" }, "fare_not_found"],
  [{ passenger: "child", type: "threeDaySelect" }, "fare_not_found"],
])("refuses %o with %s", async (fields, code) => {
  await expect(createTicketBackend().getQuote(fields)).rejects.toMatchObject({ code });
});

it("judges the travel date in regional time", async () => {
  const { clock, getQuote } = createTicketBackend();
  clock.nowMs = Date.parse("2027-06-30T23:30:00Z");
  await expect(getQuote({ travelDate: "2027-06-30" })).rejects.toMatchObject({
    code: "date_in_past",
  });
});

it("refuses when the dataset has no fare table", async () => {
  const { getQuote } = createTicketBackend({ dataset: buildTestDataset("train A 08:00 C 08:30") });
  await expect(getQuote()).rejects.toMatchObject({ code: "fares_unavailable" });
});
