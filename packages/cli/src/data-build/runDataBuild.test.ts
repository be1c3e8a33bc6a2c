import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { Dataset, getTripCount } from "@thonder/transit";
import { execa } from "execa";
import { expect, it } from "vitest";

import {
  type FeedFiles,
  replaceText,
  TEST_FEED,
  zipFeed,
} from "../../../../test/datasets/testFeed";
import { createTemporaryDirectory } from "../../../../test/support/createTemporaryDirectory";

const SCRIPT_PATH = fileURLToPath(new URL("../bin/buildData.ts", import.meta.url));

async function runBuild(changes: FeedFiles) {
  const directory = createTemporaryDirectory({
    "sources.json": JSON.stringify({ sources: [{ type: "gtfs", id: "bus", path: "bus.zip" }] }),
    "bus.zip": zipFeed({ ...TEST_FEED, ...changes }),
    "network.dataset": "previous dataset",
  });
  const outputPath = join(directory, "network.dataset");
  const commandArguments = [
    SCRIPT_PATH,
    "--sources",
    join(directory, "sources.json"),
    "--output",
    outputPath,
  ];
  const { exitCode, stdout, stderr } = await execa("tsx", commandArguments, {
    preferLocal: true,
    reject: false,
  });
  return { exitCode, stdout, stderr, directory, outputPath };
}

it("writes the dataset and its report, and warns of an expired timetable", async () => {
  const { exitCode, stdout, stderr, outputPath } = await runBuild({
    ...replaceText("stop_times.txt", ",B,", ",X,"),
    ...replaceText("calendar.txt", "20270104,20270117", "20200106,20200119"),
  });
  expect(exitCode).toBe(0);
  expect(stderr).toContain("Reading bus.zip");
  expect(stderr).toContain(
    'warning: the timetable of source "bus" (cityBus) expired on 2020-01-19',
  );
  expect(stdout).toContain("2 stop times");
  expect(stdout).toContain("bus: 2020-01-06 to 2020-01-19");
  expect(stdout).toContain(
    'bus.zip/stop_times.txt line 3: stop_id "X" is not defined in stops.txt',
  );
  expect(readFileSync(`${outputPath}.report.txt`, "utf8")).toContain(
    'bus: Metro 1A (route_id "r1"): cityBus, from route_type',
  );
  expect(getTripCount(Dataset.fromBytes(readFileSync(outputPath)))).toBe(1);
});

it("exits non-zero on a broken feed, and leaves the previous dataset", async () => {
  const { exitCode, stderr, directory, outputPath } = await runBuild(
    replaceText("stop_times.txt", "08:10:00", "8h10"),
  );
  expect(exitCode).toBe(1);
  expect(stderr.split("\n").at(-1)).toBe(
    'error: bus.zip/stop_times.txt line 3: arrival_time "8h10" is not a time in the form HH:MM:SS',
  );
  expect(readFileSync(outputPath, "utf8")).toBe("previous dataset");
  expect(readdirSync(directory).sort()).toEqual(["bus.zip", "network.dataset", "sources.json"]);
});
