import { dirname, join } from "node:path";

import type { BuildOptions } from "esbuild";

/** The Firebase CLI and runtime load these packages themselves, so a bundle must share them. */
export const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions"];

/** Returns the esbuild options that turn the default export of `entryPath` into a functions module. */
export function getFunctionsBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    stdin: {
      contents: `module.exports = require(${JSON.stringify(entryPath)}).default;`,
      resolveDir: dirname(entryPath),
    },
    outfile: join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    external: EXTERNAL_PACKAGES,
    define: { "import.meta.dirname": "__dirname" },
  };
}
