import { expect, it } from "vitest";

import { buildTestTicket, TEST_NOW_MS } from "../../../../../../test/tickets/buildTestTicket";
import { getPollIntervalMs } from "./getPollIntervalMs";

it.each([
  ["pending", 0, 500],
  ["pending", 59, 2000],
  ["pending", 60, 30_000],
  ["pending", 86_399, 30_000],
  ["pending", 86_400, false],
  ["active", 0, false],
])("polls a %s ticket %d s after purchase every %s ms", (status, ageSeconds, expected) => {
  const entry = { kind: "ticket", ticket: buildTestTicket({ status }) };
  expect(getPollIntervalMs(entry, TEST_NOW_MS + ageSeconds * 1000)).toBe(expected);
});
