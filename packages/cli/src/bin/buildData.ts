import { DEFAULT_CACHE_DIRECTORY } from "@thonder/importer";
import { Command } from "commander";

import { runDataBuild } from "../data-build/runDataBuild";
import { runProgram } from "../runProgram";

const program = new Command("npm run data:build --")
  .description("Compile the sources that a sources file lists into one dataset file.")
  .requiredOption("--sources <file>", "the sources file; see docs/data-sources.md")
  .requiredOption("--output <file>", "the dataset file; replaced only by a successful build")
  .option("--report <file>", "the full build report (default: <output>.report.txt)")
  .option("--cache-directory <directory>", "the download cache", DEFAULT_CACHE_DIRECTORY)
  .option("--offline", "use cached downloads without contacting their servers")
  .action(runDataBuild);

await runProgram(program);
