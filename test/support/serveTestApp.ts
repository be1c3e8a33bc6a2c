import { createServer } from "node:http";
import { resolve } from "node:path";

import { program } from "commander";
import sirv from "sirv";

import { LOOPBACK_HOST } from "../../dev/emulatorConfig";
import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";
import { runUntilInterrupted } from "../../dev/launcher/runUntilInterrupted";
import {
  SAMPLE_SOURCES_PATH,
  startBackend,
  warmUpFunctions,
} from "../../dev/launcher/startBackend";
import { TEST_APP_PORT, TEST_APP_URL } from "./testServerAddress";

const { sources } = program
  .option("--sources <file>", "sources file of the dataset", SAMPLE_SOURCES_PATH)
  .parse()
  .opts();

await runUntilInterrupted(async (supervisor) => {
  await startBackend(supervisor, { profile: "test", sourcesPath: resolve(sources) });
  await warmUpFunctions(["network", "places", "plan"]);
  // `dev` reads the directory on each request, so a new export needs no restart.
  const serveFiles = sirv(resolveProjectPath("dev/web/dist"), {
    single: true,
    dev: true,
    ignores: false,
  });
  const server = createServer(serveFiles).listen(TEST_APP_PORT, LOOPBACK_HOST);
  supervisor.onStop(() => server.close());
  console.log(`Test server ready at ${TEST_APP_URL}`);
});
