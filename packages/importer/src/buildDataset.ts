import { dirname } from "node:path";

import { Dataset, type DatasetMetadata } from "@thonder/transit";

import { compileDataset } from "./compileDataset";
import type { Network } from "./network/network";
import { readSources } from "./readSources";
import { BuildReport } from "./report";
import type { ProgressListener } from "./sources";
import { readSourcesFile } from "./sourcesFile";

export const DEFAULT_CACHE_DIRECTORY = ".cache/downloads";

interface BuildOptions {
  cacheDirectory?: string;
  /** Uses cached downloads without contacting their servers. */
  offline?: boolean;
  onProgress?: ProgressListener;
}

export interface BuildResult {
  bytes: Uint8Array;
  metadata: DatasetMetadata;
  /** The timetable as it was compiled. */
  network: Network;
  report: BuildReport;
}

/** Builds the dataset that a sources file describes. Faulty input throws an `ImportError`. */
export async function buildDataset(
  sourcesPath: string,
  { cacheDirectory = DEFAULT_CACHE_DIRECTORY, offline, onProgress }: BuildOptions = {},
): Promise<BuildResult> {
  const report = new BuildReport();
  const accessOptions = {
    baseDirectory: dirname(sourcesPath),
    cacheDirectory,
    offline,
    onProgress,
  };
  const { network, inputs } = await readSources(
    await readSourcesFile(sourcesPath),
    accessOptions,
    report,
  );
  const bytes = compileDataset(network, inputs, report, onProgress);
  return { bytes, metadata: Dataset.fromBytes(bytes).metadata, network, report };
}
