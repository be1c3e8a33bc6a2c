import { existsSync } from "node:fs";
import { copyFile, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  EMULATOR_PORTS,
  FIRESTORE_WEBSOCKET_PORT,
  LOOPBACK_HOST,
  PROJECT_ID,
} from "../emulatorConfig";
import { resolveProjectPath } from "./resolveProjectPath";
import { signalProcessGroup, type Supervisor } from "./Supervisor";

export interface EmulatorOptions {
  /** Holds the bundle in `functions/`, and receives the configuration and logs. */
  runDirectory: string;
  host: string;
  /** Where Auth and Firestore data persist between runs; without it they start empty. */
  dataDirectory?: string;
}

async function writeFirebaseConfig({ runDirectory, host }: EmulatorOptions): Promise<void> {
  const emulators = Object.fromEntries(
    Object.entries(EMULATOR_PORTS).map(([name, port]) => [name, { host, port }]),
  );
  const config = {
    functions: { source: "functions" },
    firestore: { rules: "firestore.rules" },
    emulators: {
      ...emulators,
      firestore: { ...emulators.firestore, websocketPort: FIRESTORE_WEBSOCKET_PORT },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await copyFile(resolveProjectPath("firestore.rules"), join(runDirectory, "firestore.rules"));
  await writeFile(join(runDirectory, "firebase.json"), JSON.stringify(config));
}

export async function startEmulators(
  supervisor: Supervisor,
  options: EmulatorOptions,
): Promise<void> {
  const { runDirectory, dataDirectory } = options;
  await writeFirebaseConfig(options);
  const commandArguments = [
    "emulators:start",
    "--only",
    "auth,firestore,functions",
    "--project",
    PROJECT_ID,
  ];
  if (dataDirectory !== undefined) {
    commandArguments.push("--export-on-exit", dataDirectory);
    if (existsSync(dataDirectory)) commandArguments.push("--import", dataDirectory);
  }
  const logPath = join(runDirectory, "emulators.log");
  await writeFile(logPath, "");
  const logFile = { file: logPath, append: true };
  // The CLI detaches the Firestore emulator, which would outlive a crash of the CLI.
  let firestoreProcess: { pid?: number } = {};
  supervisor.onStop(() => signalProcessGroup(firestoreProcess, "SIGKILL"));
  const exitSignal = supervisor.startProcess(
    "firebase",
    commandArguments,
    {
      cwd: runDirectory,
      stdout: logFile,
      stderr: logFile,
      env: {
        METADATA_SERVER_DETECTION: "none",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        NO_UPDATE_NOTIFIER: "1",
      },
    },
    `The Firebase emulators stopped. See ${logPath}.`,
  );
  // A stop request waits for the start: interrupted earlier, the CLI leaves Firestore running.
  await supervisor.waitUntil(
    async () => (await readFile(logPath, "utf8")).includes("All emulators ready"),
    "The Firebase emulators",
    exitSignal,
  );
  const hubResponse = await fetch(`http://${LOOPBACK_HOST}:${EMULATOR_PORTS.hub}/emulators`);
  firestoreProcess = ((await hubResponse.json()) as { firestore: { pid: number } }).firestore;
  supervisor.signal.throwIfAborted();
}
