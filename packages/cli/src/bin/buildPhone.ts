import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";

import { Command } from "commander";

import { listNonProductionProblems } from "../deploy/listNonProductionProblems";
import { exportPhoneBundles } from "../phone/exportPhoneBundles";
import { listPackageNotices } from "../phone/listPackageNotices";
import { readPhoneBundles } from "../phone/readPhoneBundles";
import { PROJECT_DIRECTORY } from "../projectDirectory";
import { runProgram } from "../runProgram";

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, "packages/mobile/dist");
const NOTICES_PATH = join(
  PROJECT_DIRECTORY,
  "packages/mobile/src/features/about/packageNotices.json",
);

async function buildPhone({ updateNotices }: { updateNotices?: boolean }): Promise<void> {
  await exportPhoneBundles(OUTPUT_DIRECTORY);
  const bundles = await readPhoneBundles(OUTPUT_DIRECTORY);
  const inputPaths = [...new Set(bundles.flatMap((bundle) => bundle.inputPaths))];
  const problems = listNonProductionProblems(inputPaths);

  const notices = await listPackageNotices(PROJECT_DIRECTORY, inputPaths);
  if (updateNotices) await writeFile(NOTICES_PATH, `${JSON.stringify(notices, null, 2)}\n`);
  else if (!isDeepStrictEqual(notices, JSON.parse(await readFile(NOTICES_PATH, "utf8"))))
    problems.push('the licence list is out of date; run "npm run build:phone -- --update-notices"');

  if (problems.length > 0)
    throw new Error(["the app must not be released:", ...problems].join("\n- "));
  for (const { platform, sizeBytes } of bundles)
    console.log(`${platform}: ${sizeBytes} bytes, production code only`);
}

const program = new Command("npm run build:phone --")
  .description("Export and check the production iOS and Android bundles.")
  .option("--update-notices", "rewrite the app's list of open-source licences")
  .action(buildPhone);

await runProgram(program);
