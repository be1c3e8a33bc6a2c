import { resolve } from "node:path";

import { endpoints } from "@thonder/domain";
import { program } from "commander";

import { runUntilInterrupted } from "../../dev/launcher/runUntilInterrupted";
import {
  SAMPLE_SOURCES_PATH,
  startBackend,
  warmUpFunctions,
} from "../../dev/launcher/startBackend";
import type { Supervisor } from "../../dev/launcher/Supervisor";
import { serveExportedApp } from "./serveExportedApp";
import { TEST_APP_URL } from "./testServerAddress";

const { sources } = program
  .option("--sources <file>", "sources file of the dataset", SAMPLE_SOURCES_PATH)
  .parse()
  .opts();

async function startWarmBackend(supervisor: Supervisor) {
  await startBackend(supervisor, { profile: "test", sourcesPath: resolve(sources) });
  // On a busy machine a cold start can exceed the app's request timeout.
  await warmUpFunctions(Object.keys(endpoints));
}

await runUntilInterrupted(async (supervisor) => {
  await serveExportedApp(supervisor, startWarmBackend(supervisor));
  console.log(`Test server ready at ${TEST_APP_URL}`);
});
