import { createServer } from "node:http";

import sirv from "sirv";

import { LOOPBACK_HOST } from "../../dev/emulatorConfig";
import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";
import type { Supervisor } from "../../dev/launcher/Supervisor";
import { TEST_APP_PORT } from "./testServerAddress";

/** Serves the output of `npm run build:web` until `supervisor` stops. */
export function serveExportedApp(supervisor: Supervisor): void {
  // `dev` reads the directory on each request, so a new export needs no restart.
  const serveFiles = sirv(resolveProjectPath("dev/web/dist"), {
    single: true,
    dev: true,
    ignores: false,
  });
  const server = createServer(serveFiles).listen(TEST_APP_PORT, LOOPBACK_HOST);
  supervisor.onStop(() => server.close());
}
