import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import { DATASET_FILE_NAME } from "@thonder/backend/handlers";
import { context as createBuildContext } from "esbuild";
import { execaNode } from "execa";

import { writeFunctionsManifest } from "../../packages/cli/src/deploy/buildFunctionsBundle";
import { getFunctionsBuildOptions } from "../../packages/cli/src/deploy/functionsBuildOptions";
import { LauncherError } from "./LauncherError";
import { resolveProjectPath } from "./resolveProjectPath";
import type { Supervisor } from "./Supervisor";

/** Compiles `sourcesPath` into `functionsDirectory` and returns the dataset's path. */
export async function buildDevDataset(
  sourcesPath: string,
  functionsDirectory: string,
): Promise<string> {
  await mkdir(functionsDirectory, { recursive: true });
  const datasetPath = join(functionsDirectory, DATASET_FILE_NAME);
  const { failed } = await execaNode(
    resolveProjectPath("packages/cli/src/bin/buildData.ts"),
    ["--sources", sourcesPath, "--output", datasetPath],
    {
      nodeOptions: ["--import", "tsx"],
      stdout: "ignore",
      stderr: "inherit",
      reject: false,
    },
  );
  if (failed) throw new LauncherError(`The dataset could not be built from ${sourcesPath}.`);
  return datasetPath;
}

/** Bundles the dev entry point. With `watch`, the emulator reloads it after each source change. */
export async function buildDevFunctions(
  supervisor: Supervisor,
  functionsDirectory: string,
  { watch }: { watch: boolean },
): Promise<void> {
  await writeFunctionsManifest(functionsDirectory);
  const buildContext = await createBuildContext(
    getFunctionsBuildOptions(resolveProjectPath("dev/functions/main.ts"), functionsDirectory),
  );
  supervisor.onStop(() => buildContext.dispose());
  await buildContext.rebuild();
  if (watch) await buildContext.watch();
}
