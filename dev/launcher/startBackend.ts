import { availableParallelism } from "node:os";
import { join } from "node:path";

import { EMULATOR_PORTS, getFunctionsUrl, LOOPBACK_HOST } from "../emulatorConfig";
import { buildDevDataset, buildDevFunctions } from "./buildDevFunctions";
import { checkPortsAreFree, checkPrograms } from "./checkPrerequisites";
import { ensureSigningKey } from "./ensureSigningKey";
import { resolveProjectPath } from "./resolveProjectPath";
import { startEmulators } from "./startEmulators";
import type { Supervisor } from "./Supervisor";

export const SAMPLE_SOURCES_PATH = resolveProjectPath("data/sample/sources.json");
const RUN_DIRECTORIES = {
  dev: resolveProjectPath("build/dev"),
  // Named by port, because two test backends can run at once.
  test: resolveProjectPath(`build/test-${EMULATOR_PORTS.functions}`),
};

export interface BackendOptions {
  /** `dev` keeps emulator data between runs and reloads changed code; `test` does neither. */
  profile: "dev" | "test";
  sourcesPath?: string;
  host?: string;
}

export function getTestBundlePath(fileName: string): string {
  return join(RUN_DIRECTORIES.test, "functions", fileName);
}

/** The emulator starts a function's worker on its first request, which takes about a second. */
export async function warmUpFunctions(names: readonly string[]): Promise<void> {
  const batchSize = availableParallelism();
  for (let offset = 0; offset < names.length; offset += batchSize) {
    const batch = names.slice(offset, offset + batchSize);
    await Promise.all(
      batch.map(async (name) => (await fetch(`${getFunctionsUrl()}/${name}`)).text()),
    );
  }
}

/** Builds the dataset and the dev functions, and starts the emulators on them. */
export async function startBackend(
  supervisor: Supervisor,
  { profile, sourcesPath = SAMPLE_SOURCES_PATH, host = LOOPBACK_HOST }: BackendOptions,
): Promise<{ datasetPath: string }> {
  await checkPrograms();
  await checkPortsAreFree(host, EMULATOR_PORTS);
  const runDirectory = RUN_DIRECTORIES[profile];
  const functionsDirectory = join(runDirectory, "functions");
  const datasetPath = await buildDevDataset(sourcesPath, functionsDirectory);
  await ensureSigningKey(functionsDirectory);
  await buildDevFunctions(supervisor, functionsDirectory, { watch: profile === "dev" });
  console.error("Starting the Firebase emulators");
  await startEmulators(supervisor, {
    runDirectory,
    host,
    dataDirectory: profile === "dev" ? join(runDirectory, "data") : undefined,
  });
  return { datasetPath };
}
