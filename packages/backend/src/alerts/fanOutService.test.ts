import { HOUR_MS, MINUTE_MS } from "@thonder/domain";
import { expect, it, vi } from "vitest";

import { buildTestDataset } from "../../../../test/datasets/buildTestDataset";
import { buildFeedAlert } from "../../../../test/updates/buildFeedAlert";
import { createUpdatesBackend } from "../../../../test/updates/createUpdatesBackend";
import { ALERT_PAGE_SIZE } from "./alertRepository";

it("alerts only the followers of an affected line or operator", async () => {
  const backend = createUpdatesBackend();
  await backend.updateSubscription("ann", { followedLines: ["MET:1A"] });
  await backend.updateSubscription("bob", { followedLines: ["FY:1A"] });
  await backend.publishDisruption({ lines: ["MET:1A"] });
  await backend.publishDisruption({
    id: "strike",
    severity: "severe",
    lines: [],
    operators: ["FY"],
  });
  await backend.runTriggers();
  expect(backend.listSends()).toEqual(["bob severe", "ann minor"]);
});

it("alerts a follower after a new timetable renumbers the route", async () => {
  const lines = { 7731: { operatorCode: "MET", shortName: "8A" } };
  const backend = createUpdatesBackend(
    undefined,
    buildTestDataset("7731 A 08:00 B 08:10", { lines }),
  );
  await backend.updateSubscription("ann", { followedLines: ["MET:8A", "MET:withdrawn"] });
  await backend.publishFeed([buildFeedAlert("a", { informedEntity: [{ routeId: "7731" }] })]);
  await backend.runTriggers();
  expect(backend.listSends()).toEqual(["ann minor"]);
});

it.each([
  [MINUTE_MS, ["ann minor", "ann severe"]],
  [HOUR_MS, ["ann minor", "ann severe", "ann severe"]],
])("alerts on escalations but not on edits, %i ms apart", async (intervalMs, expected) => {
  const backend = createUpdatesBackend();
  await backend.updateSubscription("ann");
  for (const [index, severity] of ["minor", "minor", "severe", "minor", "severe"].entries()) {
    await backend.publishDisruption({ severity, body: `Edit ${index}` });
    await backend.runTriggers();
    backend.advanceBy(intervalMs);
  }
  expect(backend.listSends()).toEqual(expected);
});

it("alerts again when an id is reused for a later disruption", async () => {
  const backend = createUpdatesBackend();
  await backend.updateSubscription("ann");
  for (const validTo of ["2027-01-13T09:00:00Z", null]) {
    await backend.publishDisruption({ validTo });
    await backend.runTriggers();
    backend.advanceBy(2 * HOUR_MS);
  }
  expect(backend.listSends()).toHaveLength(2);
});

it("sends each follower one alert after a failed run and overlapping retries", async () => {
  const backend = createUpdatesBackend();
  const uids = Array.from({ length: 2.5 * ALERT_PAGE_SIZE }, (_, index) => `user${index}`);
  await Promise.all(uids.map((uid) => backend.updateSubscription(uid)));
  await backend.publishDisruption();
  vi.spyOn(backend.outbox, "create").mockRejectedValueOnce(new Error("write failed"));
  await expect(backend.runTriggers()).rejects.toThrow("write failed");
  await Promise.all([backend.runTriggers(), backend.runTriggers()]);
  expect(backend.listSends().sort()).toEqual(uids.map((uid) => `${uid} minor`).sort());
});
