import { copyFile, mkdir, readFile, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";

import { DATASET_FILE_NAME, openDatasetFile } from "@thonder/backend/handlers";
import { build } from "esbuild";

import { PROJECT_DIRECTORY } from "../projectDirectory";
import { EXTERNAL_PACKAGES, getFunctionsBuildOptions } from "./functionsBuildOptions";

/** Lists the source files of the bundle, relative to the project root. */
export const BUNDLE_INPUTS_FILE_NAME = "inputs.json";

const PRODUCTION_ENTRY_PATH = join(PROJECT_DIRECTORY, "packages/backend/src/main.ts");

/** Writes a `package.json` that pins the external packages at the versions of the lockfile. */
export async function writeFunctionsManifest(outputDirectory: string): Promise<void> {
  const { packages } = JSON.parse(
    await readFile(join(PROJECT_DIRECTORY, "package-lock.json"), "utf8"),
  );
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, packages[`node_modules/${name}`].version]),
  );
  const manifest = {
    name: "thonder-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies,
  };
  await writeFile(join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}

/** Writes a deployable directory that depends on nothing in the checkout. */
export async function buildFunctionsBundle(
  datasetPath: string,
  outputDirectory: string,
  entryPath: string = PRODUCTION_ENTRY_PATH,
): Promise<void> {
  openDatasetFile(datasetPath).verifySections();
  await mkdir(outputDirectory, { recursive: true });
  const { metafile } = await build({
    ...getFunctionsBuildOptions(entryPath, resolve(outputDirectory)),
    absWorkingDir: PROJECT_DIRECTORY,
    metafile: true,
  });
  await writeFile(
    join(outputDirectory, BUNDLE_INPUTS_FILE_NAME),
    JSON.stringify(Object.keys(metafile.inputs)),
  );
  await copyFile(datasetPath, join(outputDirectory, DATASET_FILE_NAME));
  await writeFunctionsManifest(outputDirectory);
}
