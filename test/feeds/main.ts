import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { program } from "commander";

import { checkFeed } from "./checkFeed";
import { checkRealtimeMessage, checkStationStatus } from "./checkLiveFeeds";

async function checkTimetable(path: string): Promise<string> {
  const { tripCount, searchCount, journeyCount } = await checkFeed(path);
  return `${tripCount} trips, ${searchCount} searches, ${journeyCount} journeys`;
}

const CHECK_BY_SUFFIX = {
  ".zip": checkTimetable,
  ".pb": checkRealtimeMessage,
  "station_status.json": checkStationStatus,
};

const [directory] = program
  .name("npm run test:feeds --")
  .description(
    "Check each GTFS zip under a directory against the reference search, and each live feed against its timetable or stations",
  )
  .argument("<directory>")
  .parse().args;

if (!existsSync(directory) || !statSync(directory).isDirectory())
  program.error(`error: "${directory}" is not a directory`);
const fileNames = readdirSync(directory, { recursive: true, encoding: "utf8" }).sort();
const checks = Object.entries(CHECK_BY_SUFFIX).flatMap(([suffix, checkFile]) =>
  fileNames
    .filter((fileName) => fileName.toLowerCase().endsWith(suffix))
    .map((fileName) => ({ fileName, checkFile })),
);
if (checks.length === 0) program.error(`error: directory "${directory}" contains no feed`);

for (const { fileName, checkFile } of checks) {
  try {
    console.log(`ok    ${fileName}: ${await checkFile(join(directory, fileName))}`);
  } catch (error) {
    console.error(`FAIL  ${fileName}:`, error);
    process.exitCode = 1;
  }
}
