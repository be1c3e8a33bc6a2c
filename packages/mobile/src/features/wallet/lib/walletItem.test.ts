import { expect, it } from "vitest";

import { buildTicketEntry } from "../../../../../../test/app/buildTicketEntry";
import {
  buildTestQuote,
  buildTestTicket,
  TEST_NOW_MS,
} from "../../../../../../test/tickets/buildTestTicket";
import { listWalletRows } from "./walletItem";

const buildEntry = (id, fields) => buildTicketEntry(buildTestTicket(fields), { id });

it("groups tickets, with the soonest upcoming and the latest finished first", () => {
  const entries = [
    buildEntry("expired", { travelDate: "2027-01-10" }),
    buildEntry("nextWeek", { travelDate: "2027-01-20" }),
    buildEntry("used", { status: "used", usedAt: "2027-01-13T07:00:00Z" }),
    buildEntry("pendingTomorrow", { status: "pending", travelDate: "2027-01-14" }),
    buildEntry("thirdDay", { type: "threeDaySelect", travelDate: "2027-01-11" }),
    buildEntry("today", {}),
    { kind: "purchase", id: "checking", status: "checking", quote: buildTestQuote() },
    { kind: "purchase", id: "unpaid", status: "unpaid", quote: buildTestQuote() },
  ];
  const rowIds = listWalletRows(entries, TEST_NOW_MS).map((row) => row.id ?? `[${row}]`);
  expect(rowIds.join(" ")).toBe(
    "[active] thirdDay today checking [upcoming] pendingTomorrow nextWeek [finished] used expired",
  );
});
