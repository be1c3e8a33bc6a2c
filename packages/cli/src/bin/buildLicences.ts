import { Command } from "commander";

import { writeLicenceCatalogue } from "../licences/writeLicenceCatalogue";
import { APP_DIRECTORY } from "../projectDirectory";
import { runProgram } from "../runProgram";

const program = new Command("npm run build:licences --")
  .description("Collect the licences that the app shows from the installed packages.")
  .action(() => {
    const { libraries } = writeLicenceCatalogue(APP_DIRECTORY);
    console.log(`Collected the licences of ${libraries.length} libraries.`);
  });

await runProgram(program);
