import { Command } from "commander";

import {
  connectClient,
  createCredentialsOption,
  type CredentialsOptions,
} from "./clientCredentials";

function printMatches(text: string, rows: unknown[][]): void {
  if (rows.length === 0) throw new Error(`nothing matches "${text}"`);
  for (const row of rows) console.log(row.join("\t"));
}

export const searchLinesCommand = new Command("search-lines")
  .description("print the ids of the lines that match a number, route or operator")
  .argument("<text>")
  .addOption(createCredentialsOption())
  .action(async (text: string, { credentials }: CredentialsOptions) => {
    const client = await connectClient(credentials);
    const { lineGroups } = await client.call("lines", { q: text });
    const rows = lineGroups.flat().map((line) => [line.lineId, line.operator, line.description]);
    printMatches(text, rows);
  });

export const searchStopsCommand = new Command("search-stops")
  .description("print the ids of the stops and stations that match a name")
  .argument("<text>")
  .addOption(createCredentialsOption())
  .action(async (text: string, { credentials }: CredentialsOptions) => {
    const client = await connectClient(credentials);
    const { places } = await client.call("places", { q: text, scope: "stops" });
    const rows = places.map(({ id, name, locality, towards }) => [id, name, locality, towards]);
    printMatches(text, rows);
  });
