import { createServer } from "node:http";

import { execa } from "execa";
import sirv from "sirv";

import { LOOPBACK_HOST } from "../../dev/emulatorConfig";
import { resolveProjectPath } from "../../dev/launcher/resolveProjectPath";
import type { Supervisor } from "../../dev/launcher/Supervisor";
import { TEST_APP_PORT } from "./testServerAddress";

/** Exports the web app during `backendStart`, and then serves it until `supervisor` stops. */
export async function serveExportedApp(
  supervisor: Supervisor,
  backendStart: Promise<unknown>,
): Promise<void> {
  const webExport = execa("npm", ["run", "build:web"], {
    cwd: resolveProjectPath(),
    reject: false,
  });
  // A failed export is reported afterwards: emulators that are stopped as they start leave Firestore running.
  await backendStart;
  const exportResult = await webExport;
  if (exportResult instanceof Error) throw exportResult;

  // `dev` reads the directory on each request, so a new export needs no restart.
  const serveFiles = sirv(resolveProjectPath("dev/web/dist"), {
    single: true,
    dev: true,
    ignores: false,
  });
  const server = createServer(serveFiles).listen(TEST_APP_PORT, LOOPBACK_HOST);
  supervisor.onStop(() => server.close());
}
