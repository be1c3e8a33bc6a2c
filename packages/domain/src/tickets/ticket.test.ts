import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildTestTicket } from "../../../../test/tickets/buildTestTicket";
import { addCalendarDays, formatRegionalTime, getRegionalDate } from "../time";
import { getTicketState, getTicketValidity, isIssueOverdue, isRemovableState } from "./ticket";

describe("getTicketValidity", () => {
  it.each([
    ["single", "2027-01-13", "2027-01-13T00:00:00.000Z", "2027-01-13T23:59:59.999Z"],
    ["dayReturn", "2027-07-01", "2027-06-30T23:00:00.000Z", "2027-07-01T22:59:59.999Z"],
    ["threeDaySelect", "2027-03-27", "2027-03-27T00:00:00.000Z", "2027-03-29T22:59:59.999Z"],
    ["threeDaySelect", "2027-10-30", "2027-10-29T23:00:00.000Z", "2027-11-01T23:59:59.999Z"],
  ])("gives a %s on %s whole regional days", (type, travelDate, validFrom, validTo) => {
    expect(getTicketValidity(type, travelDate)).toEqual({ validFrom, validTo });
  });

  it("ends a three-day select at 23:59 on its third calendar day", () => {
    fc.assert(
      fc.property(fc.nat(3650), (dayCount) => {
        const travelDate = addCalendarDays("2027-01-01", dayCount);
        const { validTo } = getTicketValidity("threeDaySelect", travelDate);
        expect([getRegionalDate(validTo), formatRegionalTime(validTo)]).toEqual([
          addCalendarDays(travelDate, 2),
          "23:59",
        ]);
      }),
    );
  });
});

it.each([
  ["active", "2027-01-12T23:59:59.999Z", "upcoming", false],
  ["active", "2027-01-13T00:00:00.000Z", "active", false],
  ["active", "2027-01-13T23:59:59.999Z", "active", false],
  ["active", "2027-01-14T00:00:00.000Z", "expired", true],
  ["pending", "2027-01-14T00:00:00.000Z", "pending", false],
  ["used", "2027-01-13T12:00:00.000Z", "used", true],
  ["refunded", "2027-01-12T12:00:00.000Z", "refunded", true],
])("a stored %s ticket at %s is %s, removable: %s", (status, now, expectedState, isRemovable) => {
  const state = getTicketState(buildTestTicket({ status }), Date.parse(now));
  expect([state, isRemovableState(state)]).toEqual([expectedState, isRemovable]);
});

it.each([
  ["2027-01-13", "2027-01-13T23:59:59Z", false],
  ["2027-01-13", "2027-01-14T00:00:00Z", true],
  ["2027-01-20", "2027-01-14T08:00:00Z", false],
  ["2027-01-20", "2027-01-14T08:00:01Z", true],
])("the issue of a ticket for %s is overdue at %s: %s", (travelDate, now, expected) => {
  expect(isIssueOverdue(buildTestTicket({ travelDate }), Date.parse(now))).toBe(expected);
});
