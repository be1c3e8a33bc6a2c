import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { DATASET_FILE_NAME, openDatasetFile } from "@thonder/backend/handlers";
import { countDaysUntil } from "@thonder/domain";

import { BUNDLE_INPUTS_FILE_NAME } from "./buildFunctionsBundle";
import { listNonProductionProblems } from "./listNonProductionProblems";

/** Returns each reason not to deploy the bundle in `bundleDirectory` at `nowMs`. */
export async function listBundleProblems(
  bundleDirectory: string,
  nowMs: number,
): Promise<string[]> {
  const inputsPath = join(bundleDirectory, BUNDLE_INPUTS_FILE_NAME);
  if (!existsSync(inputsPath))
    return ['it holds no bundle; run "npm run functions:build -- --dataset FILE"'];
  const dataset = openDatasetFile(join(bundleDirectory, DATASET_FILE_NAME));
  dataset.verifySections();
  const { sample, feeds } = dataset.metadata;
  const inputPaths: string[] = JSON.parse(await readFile(inputsPath, "utf8"));
  return [
    ...(sample ? ['the dataset holds sample data: its sources file has "sample": true'] : []),
    ...feeds
      .filter(({ lastDate }) => countDaysUntil(lastDate, nowMs) < 0)
      .map(
        ({ sourceId, lastDate }) => `the timetable of source "${sourceId}" expired on ${lastDate}`,
      ),
    ...listNonProductionProblems(inputPaths),
  ];
}
