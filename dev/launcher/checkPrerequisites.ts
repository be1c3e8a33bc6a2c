import { once } from "node:events";
import { createServer } from "node:net";

import { execa } from "execa";
import which from "which";

import { LauncherError } from "./LauncherError";

export async function checkPrograms(): Promise<void> {
  // macOS has a `java` shim on PATH even without a runtime, so the program must be run.
  if ((await execa("java", ["-version"], { reject: false })).failed) {
    throw new LauncherError(
      "Java was not found on PATH. Install Java 21, which the Firestore emulator needs.",
    );
  }
  if ((await which("firebase", { nothrow: true })) === null) {
    throw new LauncherError(
      'The Firebase CLI was not found on PATH. Install it with "npm install --global firebase-tools".',
    );
  }
}

export async function checkPortsAreFree(
  host: string,
  portsByService: Record<string, number>,
): Promise<void> {
  for (const [service, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, "listening");
    } catch {
      throw new LauncherError(
        `Port ${port} (${service}) is in use. Stop the program that listens on it, then try again.`,
      );
    }
    await once(server.close(), "close");
  }
}
