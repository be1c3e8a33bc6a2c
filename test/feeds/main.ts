import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { program } from "commander";

import { checkFeed } from "./checkFeed";

const [directory] = program
  .name("npm run test:feeds --")
  .description(
    "Import each GTFS zip under a directory, and check seeded searches against the reference search",
  )
  .argument("<directory>")
  .parse().args;

if (!existsSync(directory) || !statSync(directory).isDirectory())
  program.error(`error: "${directory}" is not a directory`);
const fileNames = readdirSync(directory, { recursive: true, encoding: "utf8" })
  .filter((fileName) => fileName.toLowerCase().endsWith(".zip"))
  .sort();
if (fileNames.length === 0) program.error(`error: directory "${directory}" contains no .zip file`);

for (const fileName of fileNames) {
  try {
    const { tripCount, searchCount, journeyCount } = await checkFeed(join(directory, fileName));
    console.log(
      `ok    ${fileName}: ${tripCount} trips, ${searchCount} searches, ${journeyCount} journeys`,
    );
  } catch (error) {
    console.error(`FAIL  ${fileName}:`, error);
    process.exitCode = 1;
  }
}
