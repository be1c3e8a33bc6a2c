import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";

import { createDatasetHandlers, openDatasetFile } from "@thonder/backend/handlers";
import { Command } from "commander";

import { answerQueryLine } from "../query/answerQueryLine";
import { readRealtimeFiles } from "../query/readRealtimeFiles";
import { runProgram } from "../runProgram";

async function* answerQueries(options: {
  dataset: string;
  realtime?: string[];
}): AsyncGenerator<string> {
  const dataset = openDatasetFile(options.dataset);
  const realtimeState = readRealtimeFiles(dataset, options.realtime ?? []);
  const handlers = createDatasetHandlers({
    dataset,
    getOverlay: async (nowMs) => realtimeState.getOverlay(nowMs),
  });
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== "") yield `${await answerQueryLine(handlers, line.trim())}\n`;
  }
}

const program = new Command("npm run query --")
  .description("Answer JSON Lines queries from standard input with the functions' own handlers.")
  .requiredOption("--dataset <file>", "a dataset from data:build")
  .option("--realtime <file...>", "a GTFS-Realtime message, or a GBFS station_status.json")
  .action((options) => pipeline(answerQueries(options), process.stdout));

// query.sh runs this file as a CommonJS bundle, which has no top-level await.
void runProgram(program);
