import { expect, it, vi } from "vitest";

import { checkTimetableExpiry } from "./checkTimetableExpiry";

it("logs an error from 14 days before a feed's last date", () => {
  const logger = { error: vi.fn() };
  const feeds = ["2027-01-28", "2027-01-27", "2027-01-12"].map((lastDate) => ({
    sourceId: "rail",
    lastDate,
  }));
  checkTimetableExpiry(feeds, Date.parse("2027-01-13T06:00:00Z"), logger);
  expect(logger.error.mock.calls.map(([, fields]) => fields.remainingDayCount)).toEqual([14, -1]);
});
