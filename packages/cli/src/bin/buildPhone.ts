import { join } from "node:path";

import { Command } from "commander";

import { listNonProductionProblems } from "../deploy/listNonProductionProblems";
import { listMissingLicenceProblems } from "../licences/listMissingLicenceProblems";
import { writeLicenceCatalogue } from "../licences/writeLicenceCatalogue";
import { exportPhoneBundles } from "../phone/exportPhoneBundles";
import { readPhoneBundles } from "../phone/readPhoneBundles";
import { APP_DIRECTORY } from "../projectDirectory";
import { runProgram } from "../runProgram";

const OUTPUT_DIRECTORY = join(APP_DIRECTORY, "dist");

async function buildPhone(): Promise<void> {
  const licenceCatalogue = writeLicenceCatalogue(APP_DIRECTORY);
  await exportPhoneBundles(OUTPUT_DIRECTORY);
  const bundles = await readPhoneBundles(OUTPUT_DIRECTORY);
  const inputPaths = [...new Set(bundles.flatMap((bundle) => bundle.inputPaths))];
  const problems = [
    ...listNonProductionProblems(inputPaths),
    ...listMissingLicenceProblems(inputPaths, licenceCatalogue),
  ];
  if (problems.length > 0)
    throw new Error(["the app must not be released:", ...problems].join("\n- "));
  for (const { platform, sizeBytes } of bundles)
    console.log(`${platform}: ${sizeBytes} bytes, production code only`);
}

const program = new Command("npm run build:phone --")
  .description("Export and check the production iOS and Android bundles.")
  .action(buildPhone);

await runProgram(program);
