import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import * as z from "zod";

const PLATFORMS = ["ios", "android"] as const;
const ENTRY_PATH = "packages/mobile/index.ts";

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface PhoneBundle {
  platform: (typeof PLATFORMS)[number];
  sizeBytes: number;
  /** The source files, relative to the project root. */
  inputPaths: string[];
}

async function readInputPaths(sourceMapPath: string): Promise<string[]> {
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(sourceMapPath, "utf8")));
  // Metro writes each path from the workspace root, with a leading slash.
  const inputPaths = sources.map((source) => source.replace(/^\//, ""));
  // Paths in another form would match no check, and so pass every one.
  if (!inputPaths.includes(ENTRY_PATH))
    throw new Error(`${sourceMapPath} does not list the entry point ${ENTRY_PATH}`);
  return inputPaths;
}

/** Reads the output of `expo export --source-maps`. */
export async function readPhoneBundles(exportDirectory: string): Promise<PhoneBundle[]> {
  const { fileMetadata } = metadataSchema.parse(
    JSON.parse(await readFile(join(exportDirectory, "metadata.json"), "utf8")),
  );
  return Promise.all(
    PLATFORMS.map(async (platform) => {
      const bundlePath = join(exportDirectory, fileMetadata[platform].bundle);
      return {
        platform,
        sizeBytes: (await stat(bundlePath)).size,
        inputPaths: await readInputPaths(`${bundlePath}.map`),
      };
    }),
  );
}
