import assert from "node:assert/strict";

import { decodeFeedMessage, readAlertFeed } from "@thonder/transit";

import { buildTestDataset } from "../datasets/buildTestDataset";

/** Checks each agency-wide alert against a one-line timetable of its agency, and returns their count. */
export function checkAgencyAlerts(bytes: Uint8Array): number {
  let alertCount = 0;
  for (const { id, alert } of decodeFeedMessage(bytes).entities) {
    const { agencyId: operatorCode, ...otherFields } = alert?.informedEntity?.[0] ?? {};
    if (!operatorCode || Object.keys(otherFields).length > 0) continue;
    const dataset = buildTestDataset("1 A 08:00 B 08:10", { lines: { 1: { operatorCode } } });
    const draft = readAlertFeed(dataset, "test", bytes).items.find((item) => item.id === id);
    assert.deepEqual(draft?.scope.selectors[0], { operatorCode }, `scope of alert ${id}`);
    assert.ok(
      alert.headerText.translation.some(({ text }) => text.trim() === draft.title),
      `title of alert ${id}`,
    );
    alertCount++;
  }
  return alertCount;
}
