import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { HOUR_MS } from "@thonder/domain";
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from "vitest";

import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { writeTestCredentials } from "../../dev/emulators/writeTestCredentials";
import { encodeFeedMessage } from "../../dev/simulator/encodeFeedMessage";
import {
  ALERT_PAGE_SIZE,
  createAlertRepository,
} from "../../packages/backend/src/alerts/alertRepository";
import * as commands from "../../packages/cli/src/operator/disruptionCommands";
import {
  searchLinesCommand,
  searchStopsCommand,
} from "../../packages/cli/src/operator/searchCommands";
import { callFunction } from "../support/callFunction";
import { createTemporaryDirectory } from "../support/createTemporaryDirectory";
import { advanceToNextTestDay, firestore, serverClock } from "../support/serverClock";
import {
  deleteTravelUpdates,
  listOutboxStatuses,
  publishDisruptions,
  pushSender,
  sendDueAlerts,
} from "../support/travelUpdates";
import { buildFeedAlert } from "../updates/buildFeedAlert";

const PREFERENCE = {
  followedLines: ["NIR:Bangor"],
  pushEnabled: true,
  quietStart: "22:00",
  quietEnd: "09:00",
  pushToken: "token",
};
const { subscriptions } = createAlertRepository(firestore);
const traveller = await createTestLogin();

const listTitles = (items) => items.map(({ title }) => title).sort();

beforeEach(async () => void (await advanceToNextTestDay()));
afterEach(deleteTravelUpdates);

it("checks the token and role before the body", async () => {
  const statuses = [];
  for (const user of [null, traveller, await createTestLogin("operator")])
    statuses.push((await callFunction(user, "publishDisruptions", { disruptions: 1 })).status);
  expect(statuses).toEqual([401, 403, 400]);
});

it("sends a severe alert in quiet hours, and a minor one after them", async () => {
  await callFunction(traveller, "updateSubscription", PREFERENCE);
  await publishDisruptions(
    { id: "minor", title: "Minor" },
    { id: "severe", title: "Severe", severity: "severe" },
    { id: "unfollowed", title: "Unfollowed", severity: "severe", lines: ["NIR:Larne"] },
  );
  await expect
    .poll(() => listOutboxStatuses(traveller.uid), { timeout: 50_000 })
    .toEqual(["held", "sent"]);
  expect(listTitles(await pushSender.listSentAlerts(traveller.uid))).toEqual(["Severe"]);

  await callFunction(traveller, "updateSubscription", { ...PREFERENCE, quietEnd: "08:30" });
  await serverClock.advanceBy(HOUR_MS / 2);
  await sendDueAlerts();
  expect(listTitles(await pushSender.listSentAlerts(traveller.uid))).toEqual(["Minor", "Severe"]);

  await callFunction(traveller, "updateSubscription", { ...PREFERENCE, pushEnabled: false });
  expect(await subscriptions.get(traveller.uid)).toBeNull();
});

it("lists and ends the alerts of a GTFS-Realtime feed", async () => {
  const operator = await createTestLogin("operator");
  const alert = buildFeedAlert("Diversion", {
    informedEntity: [{ routeId: "g1" }, { agencyId: "ENT" }],
  });
  for (const [entities, expected] of [
    [[alert], ["Diversion"]],
    [[], []],
  ]) {
    const message = encodeFeedMessage(await serverClock.getNowMs(), entities);
    await callFunction(operator, "publishRealtimeFeed", {
      sourceId: "sample",
      feed: "alerts",
      message,
    });
    const { body } = await callFunction(traveller, "disruptions");
    expect(listTitles(body.disruptions)).toEqual(expected);
    expect(body.reportedServiceTypes).toHaveLength(6);
  }
});

it("pages through followers, skipping an invalid subscription", async () => {
  const followerCount = 2 * ALERT_PAGE_SIZE + 1;
  const batch = firestore.batch();
  const addSubscription = (uid, fields) =>
    batch.set(firestore.doc(`alertSubscriptions/${uid}`), {
      formatVersion: 1,
      ...PREFERENCE,
      ...fields,
    });
  for (let index = 0; index < followerCount; index++) addSubscription(`follower${index}`);
  addSubscription("invalid", { followedLines: ["NIR:Bangor", 7] });
  addSubscription("other", { followedLines: ["NIR:Larne"] });
  await batch.commit();

  async function countSubscriptions(lineIds) {
    let count = 0;
    for await (const page of subscriptions.listPages(lineIds)) count += page.length;
    return count;
  }
  expect(await countSubscriptions(["NIR:Bangor"])).toBe(followerCount);
  expect(await countSubscriptions(Array.from({ length: 31 }, (_, index) => `ULB:${index}`))).toBe(
    followerCount + 1,
  );

  await subscriptions.deleteIfTokenMatches("follower0", "token");
  await subscriptions.deleteIfTokenMatches("follower1", "replaced-token");
  expect(await countSubscriptions(["NIR:Bangor"])).toBe(followerCount - 1);
});

it("publishes, lists and ends disruptions with the operator commands", async () => {
  const directory = createTemporaryDirectory();
  const credentialsPath = await writeTestCredentials(directory, "operator");
  const logSpy = vi.spyOn(console, "log").mockReturnValue();
  onTestFinished(() => logSpy.mockRestore());
  async function runCommand(command, ...parameters) {
    logSpy.mockClear();
    await command.parseAsync([...parameters, "--credentials", credentialsPath], { from: "user" });
    return logSpy.mock.calls.join("\n");
  }
  const requestPath = join(directory, "request.json");
  const lift = { id: "lift", title: "Lift", severity: "info", stops: ["sample:cultra"] };
  await writeFile(requestPath, JSON.stringify({ disruptions: [lift] }));

  expect(await runCommand(searchLinesCommand, "261")).toMatch(
    /^GLE:261\t.*\nGLE:261a\t.*\nGLE:X261\t/,
  );
  expect(await runCommand(searchStopsCommand, "cultra")).toMatch(/^sample:cultra\tCultra\t/);
  await expect(runCommand(searchStopsCommand, "zzzz")).rejects.toThrow('nothing matches "zzzz"');
  expect(await runCommand(commands.publishDisruptionsCommand, requestPath)).toBe("Changed: lift");
  await runCommand(
    commands.publishDisruptionCommand,
    ..."snow --title Snow --severity severe --lines 261 X261".split(" "),
  );
  await runCommand(commands.endDisruptionCommand, "lift");
  expect(await runCommand(commands.listDisruptionsCommand)).toMatch(
    /^snow\tsevere\t.*\topen\tGLE:261,GLE:X261\tSnow$/,
  );
});
