import { DAY_MS, HOUR_MS, MINUTE_MS } from "@thonder/domain";
import { describe, expect, it } from "vitest";

import { createUpdatesBackend } from "../../../../test/updates/createUpdatesBackend";
import { MAX_ATTEMPT_COUNT } from "./deliveryService";

const QUIET_HOURS = { quietStart: "22:00", quietEnd: "07:00" };

async function publishToFollower(now?: string) {
  const backend = createUpdatesBackend(now);
  await backend.updateSubscription("ann", QUIET_HOURS);
  await backend.publishDisruption();
  return backend;
}

describe("a minor alert in quiet hours", () => {
  it.each([
    ["an ordinary night", "2027-01-13T23:00:00Z", "2027-01-14T07:00:00Z"],
    ["the clocks go forward", "2027-03-27T23:00:00Z", "2027-03-28T06:00:00Z"],
    ["the clocks go back", "2027-10-30T22:00:00Z", "2027-10-31T07:00:00Z"],
  ])("goes out at 07:00 after %s", async (_description, now, expectedRelease) => {
    const backend = await publishToFollower(now);
    await backend.runTriggers();
    backend.setNow(expectedRelease);
    backend.advanceBy(-1);
    await backend.runTriggers();
    expect(backend.listSends()).toEqual([]);
    backend.advanceBy(1);
    await backend.runTriggers();
    expect(backend.listSends()).toEqual(["ann minor"]);
  });

  it.each([
    [
      "the disruption is ended",
      (backend) => backend.callEndpoint("publishDisruptions", { endIds: ["works"] }),
      [],
    ],
    [
      "it expires first",
      (backend) => backend.publishDisruption({ validTo: "2027-01-14T05:00:00Z" }),
      [],
    ],
    [
      "the line is unfollowed",
      (backend) => backend.updateSubscription("ann", { followedLines: [] }),
      [],
    ],
    [
      "push is switched off",
      (backend) => backend.updateSubscription("ann", { pushEnabled: false }),
      [],
    ],
    ["quiet hours are removed", (backend) => backend.updateSubscription("ann"), ["ann minor"]],
    [
      "it becomes severe",
      (backend) => backend.publishDisruption({ severity: "severe" }),
      ["ann severe"],
    ],
  ])("is not left for the morning when %s", async (_description, applyChange, expected) => {
    const backend = await publishToFollower("2027-01-13T23:00:00Z");
    await backend.runTriggers();
    await applyChange(backend);
    await backend.runTriggers();
    expect(backend.listSends()).toEqual(expected);
    backend.advanceBy(9 * HOUR_MS);
    await backend.runTriggers();
    expect(backend.listSends()).toEqual(expected);
  });
});

it("retries a failed send with the same alert id, without delaying other followers", async () => {
  const backend = await publishToFollower();
  await backend.updateSubscription("bob");
  backend.pushSender.send.mockRejectedValueOnce(new Error("vendor outage"));
  await backend.runTriggers();
  await backend.runTriggers();
  expect(backend.listSends()).toEqual(["ann minor", "bob minor"]);
  backend.advanceBy(MINUTE_MS);
  await backend.runTriggers();
  const { calls } = backend.pushSender.send.mock;
  expect(calls.slice(2)).toEqual([calls[0]]);
});

it("abandons an alert after the last attempt, and logs an error", async () => {
  const backend = await publishToFollower();
  backend.pushSender.send.mockRejectedValue(new Error("vendor outage"));
  for (let runIndex = 0; runIndex < MAX_ATTEMPT_COUNT + 2; runIndex++) {
    await backend.runTriggers();
    backend.advanceBy(DAY_MS);
  }
  expect(backend.listSends()).toHaveLength(MAX_ATTEMPT_COUNT);
  expect(backend.logger.error).toHaveBeenCalledOnce();
});

it("deletes a subscription whose token the vendor rejects", async () => {
  const backend = await publishToFollower();
  backend.pushSender.send.mockResolvedValue("invalidToken");
  await backend.runTriggers();
  expect(backend.subscriptions.values.size).toBe(0);
});
