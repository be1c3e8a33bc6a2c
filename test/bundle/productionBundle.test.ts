import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { formatInstant, getRegionalDate } from "@thonder/domain";
import { execa } from "execa";
import { afterAll, beforeAll, expect, it } from "vitest";

import { LOOPBACK_HOST } from "../../dev/emulatorConfig";
import { createTestLogin } from "../../dev/emulators/createTestLogin";
import { buildDevDataset } from "../../dev/launcher/buildDevFunctions";
import { ensureSigningKey } from "../../dev/launcher/ensureSigningKey";
import { SAMPLE_SOURCES_PATH } from "../../dev/launcher/startBackend";
import { startEmulators } from "../../dev/launcher/startEmulators";
import { Supervisor } from "../../dev/launcher/Supervisor";
import { buildFunctionsBundle } from "../../packages/cli/src/deploy/buildFunctionsBundle";
import { callFunction } from "../support/callFunction";
import { firestore } from "../support/serverClock";

const supervisor = new Supervisor();
const runDirectory = await mkdtemp(join(tmpdir(), "thonder-production-"));
let user;

// The bundle runs outside the checkout on its own dependencies, as it does when deployed.
beforeAll(async () => {
  const bundleDirectory = join(runDirectory, "functions");
  await buildFunctionsBundle(
    await buildDevDataset(SAMPLE_SOURCES_PATH, runDirectory),
    bundleDirectory,
  );
  await execa("npm", ["install", "--no-audit", "--no-fund", "--prefer-offline"], {
    cwd: bundleDirectory,
  });
  await ensureSigningKey(bundleDirectory);
  await startEmulators(supervisor, { runDirectory, host: LOOPBACK_HOST });
  user = await createTestLogin();
}, 600_000);

afterAll(async () => {
  await supervisor.stopAll();
  await rm(runDirectory, { recursive: true });
});

it("plans a journey", async () => {
  const [from, to] = (await callFunction(user, "network")).body.mainStations;
  const { body } = await callFunction(user, "plan", { from, to, time: formatInstant(Date.now()) });
  expect(body.itineraries).not.toHaveLength(0);
});

it("refuses the test payment token and issues no ticket", async () => {
  const installId = randomUUID();
  await callFunction(user, "registerInstall", { installId, installSecret: randomUUID() });
  await user.getIdToken(true);
  const [origin, destination] = (await callFunction(user, "fareStations")).body.stations;
  const quote = await callFunction(user, "quote", {
    installId,
    originStationId: origin.id,
    destStationId: destination.id,
    type: "single",
    passenger: "adult",
    travelDate: getRegionalDate(Date.now()),
  });
  const payment = await callFunction(user, "pay", {
    installId,
    quoteId: quote.body.quoteId,
    paymentToken: "test-approved",
  });
  expect(payment.body.code).toBe("payment_unavailable");
  expect((await firestore.collection("tickets").get()).size).toBe(0);
});
