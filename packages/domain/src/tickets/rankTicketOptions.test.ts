import { expect, it } from "vitest";

import { rankTicketOptions } from "./rankTicketOptions";

const prices = { single: 750, dayReturn: 1200, threeDaySelect: 3000 };

it.each([
  [[1], { type: "single", ticketCount: 1, totalMinor: 750 }],
  [[2], { type: "dayReturn", ticketCount: 1, totalMinor: 1200 }],
  [[1, 1], { type: "single", ticketCount: 2, totalMinor: 1500 }],
  [[2, 2], { type: "dayReturn", ticketCount: 2, totalMinor: 2400 }],
  [[2, 2, 2], { type: "threeDaySelect", ticketCount: 1, totalMinor: 3000 }],
])("finds the cheapest option for daily trips %j", (dailyTripCounts, expected) => {
  expect(rankTicketOptions(prices, dailyTripCounts)[0]).toEqual(expected);
});

it("omits a type that is not sold, and prefers fewer tickets at an equal price", () => {
  const options = rankTicketOptions({ single: 600, dayReturn: 1200, threeDaySelect: null }, [2]);
  expect(options.map(({ type }) => type)).toEqual(["dayReturn", "single"]);
});
