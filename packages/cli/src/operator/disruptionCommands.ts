import { readFile } from "node:fs/promises";

import { type Disruption, type EndpointInput, SEVERITIES } from "@thonder/domain";
import { Command, Option } from "commander";

import {
  connectClient,
  createCredentialsOption,
  type CredentialsOptions,
} from "./clientCredentials";

type PublishRequest = EndpointInput<"publishDisruptions">;
type DisruptionOptions = Omit<NonNullable<PublishRequest["disruptions"]>[number], "id">;

async function sendPublication(credentialsPath: string, request: PublishRequest): Promise<void> {
  const client = await connectClient(credentialsPath);
  const { changedIds } = await client.call("publishDisruptions", request);
  console.log(
    changedIds.length > 0 ? `Changed: ${changedIds.join(", ")}` : "No disruption changed.",
  );
}

/** The function validates the content, and names the field at fault. */
async function readRequestFile(path: string): Promise<PublishRequest> {
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not valid JSON (${String(error)})`);
  }
}

function formatDisruption(disruption: Disruption): string {
  const { id, severity, validFrom, validTo, lines, operators, title } = disruption;
  const scope = (lines.length > 0 ? lines : operators).join(",");
  return [id, severity, validFrom, validTo ?? "open", scope, title].join("\t");
}

export const publishDisruptionCommand = new Command("publish-disruption")
  .description("publish one disruption, or replace the one that has this id")
  .argument("<id>", "letters, digits, - and _")
  .addOption(createCredentialsOption())
  .requiredOption("--title <text>", "the headline, which is also the alert's")
  .addOption(
    new Option("--severity <level>", "a severe alert ignores quiet hours")
      .choices(SEVERITIES)
      .makeOptionMandatory(),
  )
  .option("--body <text>", "the details, as plain text or HTML")
  .option("--url <url>", "a page with more information")
  .option("--lines <lines...>", "line ids, or names that are unambiguous")
  .option("--stops <ids...>", "limits the disruption to these stops or stations")
  .option("--operators <operators...>", "codes or names; alone, all of their services")
  .option("--valid-from <instant>", "ISO 8601 with an offset (default: when first published)")
  .option("--valid-to <instant>", "ISO 8601 with an offset (default: until further notice)")
  .action((id: string, { credentials, ...fields }: CredentialsOptions & DisruptionOptions) =>
    sendPublication(credentials, { disruptions: [{ id, ...fields }] }),
  );

export const publishDisruptionsCommand = new Command("publish-disruptions")
  .description("post a publishDisruptions request from a JSON file, all or nothing")
  .argument("<file>")
  .addOption(createCredentialsOption())
  .action(async (path: string, { credentials }: CredentialsOptions) =>
    sendPublication(credentials, await readRequestFile(path)),
  );

export const endDisruptionCommand = new Command("end-disruption")
  .description("end disruptions now")
  .argument("<ids...>")
  .addOption(createCredentialsOption())
  .action((endIds: string[], { credentials }: CredentialsOptions) =>
    sendPublication(credentials, { endIds }),
  );

export const listDisruptionsCommand = new Command("list-disruptions")
  .description("print the current and upcoming disruptions as tab-separated rows")
  .addOption(createCredentialsOption())
  .action(async ({ credentials }: CredentialsOptions) => {
    const client = await connectClient(credentials);
    const { disruptions } = await client.call("disruptions", {});
    for (const disruption of disruptions) console.log(formatDisruption(disruption));
  });
