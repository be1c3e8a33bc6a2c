import { setTimeout as delay } from "node:timers/promises";

import { REALTIME_FEED_TYPES, type RealtimeFeedType, SECOND_MS } from "@thonder/domain";
import { Command, InvalidArgumentError, Option } from "commander";

import {
  connectClient,
  createCredentialsOption,
  type CredentialsOptions,
} from "./clientCredentials";
import type { FunctionsClient } from "./createFunctionsClient";
import { readFeedMessage } from "./readFeedMessage";

/** Firestore sustains about one write per second to a document. */
const MIN_INTERVAL_SECONDS = 1;
const MAX_INTERVAL_SECONDS = 86_400;

type Header = [name: string, value: string];

interface PublishFeedOptions extends CredentialsOptions {
  source: string;
  feed: RealtimeFeedType;
  header?: Header[];
  interval?: number;
}

function parseIntervalSeconds(text: string): number {
  const seconds = Number(text);
  if (seconds >= MIN_INTERVAL_SECONDS && seconds <= MAX_INTERVAL_SECONDS) return seconds;
  throw new InvalidArgumentError(
    `Expected ${MIN_INTERVAL_SECONDS} to ${MAX_INTERVAL_SECONDS} seconds.`,
  );
}

function appendHeader(text: string, headers: Header[] = []): Header[] {
  const match = /^([\w-]+):\s*(.*)$/.exec(text);
  if (match === null) throw new InvalidArgumentError('Expected "Name: value".');
  return [...headers, [match[1], match[2]]];
}

async function publishFeed(
  client: FunctionsClient,
  location: string,
  { source, feed, header = [] }: PublishFeedOptions,
): Promise<void> {
  const message = await readFeedMessage(location, header);
  const result = await client.call("publishRealtimeFeed", { sourceId: source, feed, message });
  console.log(JSON.stringify(result));
}

export const publishFeedCommand = new Command("publish-feed")
  .description("post a GTFS-Realtime or GBFS station_status feed, once or on an interval")
  .argument("<file-or-url>", "where to read the feed message")
  .addOption(createCredentialsOption())
  .requiredOption("--source <id>", "the source, in the sources file, that the feed describes")
  .addOption(
    new Option("--feed <type>", "the feed's type")
      .choices(REALTIME_FEED_TYPES)
      .makeOptionMandatory(),
  )
  .option("--header <header>", 'a "Name: value" header for the URL; repeatable', appendHeader)
  .option("--interval <seconds>", "repeat until interrupted", parseIntervalSeconds)
  .action(async (location: string, options: PublishFeedOptions) => {
    const client = await connectClient(options.credentials);
    if (options.interval === undefined) return publishFeed(client, location, options);
    for (;;) {
      await Promise.all([
        publishFeed(client, location, options).catch((error: Error) =>
          console.error(`error: ${error.message}`),
        ),
        delay(options.interval * SECOND_MS),
      ]);
    }
  });
