import { Command, Option } from "commander";

import { buildFunctionsBundle } from "../deploy/buildFunctionsBundle";
import { listBundleProblems } from "../deploy/listBundleProblems";
import { listSigningKeyProblems } from "../deploy/listSigningKeyProblems";
import { runProgram } from "../runProgram";

/** The functions source in `firebase.json`. */
const BUNDLE_DIRECTORY = "build/functions";

const program = new Command("functions");

program
  .command("build")
  .description("Bundle the production functions with a dataset.")
  .requiredOption("--dataset <file>", "a dataset from data:build")
  .option("--output <directory>", "the bundle directory", BUNDLE_DIRECTORY)
  .action(async ({ dataset, output }: { dataset: string; output: string }) => {
    await buildFunctionsBundle(dataset, output);
    console.log(`Wrote ${output}`);
  });

program
  .command("check")
  .description("Refuse a bundle that must not be deployed.")
  .option("--bundle <directory>", "the bundle directory", BUNDLE_DIRECTORY)
  .addOption(
    new Option("--project <id>", "the Firebase project")
      .env("GCLOUD_PROJECT")
      .makeOptionMandatory(),
  )
  .action(async ({ bundle, project }: { bundle: string; project: string }) => {
    const problems = await listBundleProblems(bundle, Date.now());
    // The project is contacted only for a bundle that passes the local checks.
    if (problems.length === 0) problems.push(...(await listSigningKeyProblems(project)));
    if (problems.length > 0)
      throw new Error([`${bundle} must not be deployed:`, ...problems].join("\n- "));
    console.log(`${bundle} can be deployed to ${project}`);
  });

await runProgram(program);
