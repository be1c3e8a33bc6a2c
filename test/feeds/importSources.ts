import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildDataset, type BuildResult } from "@thonder/importer";

/** Builds a dataset from `sources`, whose paths are absolute. */
export async function importSources(sources: object[]): Promise<BuildResult> {
  const directory = await mkdtemp(join(tmpdir(), "thonder-feed-"));
  try {
    const sourcesPath = join(directory, "sources.json");
    await writeFile(sourcesPath, JSON.stringify({ sources }));
    return await buildDataset(sourcesPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
