import { readFile } from "node:fs/promises";

import { MINUTE_MS, SECOND_MS } from "@thonder/domain";
import { Option } from "commander";
import * as z from "zod";

import { createFunctionsClient, type FunctionsClient } from "./createFunctionsClient";
import { fetchJson } from "./sendRequest";

const TOKEN_RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

const clientCredentialsSchema = z.object({
  formatVersion: z.literal(1),
  uid: z.string(),
  functionsUrl: z.url(),
  /** The Secure Token API endpoint, with the project's API key. */
  tokenUrl: z.url(),
  refreshToken: z.string(),
});
export type ClientCredentials = z.infer<typeof clientCredentialsSchema>;

const tokenResponseSchema = z.object({ id_token: z.string(), expires_in: z.coerce.number() });

export interface CredentialsOptions {
  credentials: string;
}

/** Returns the `--credentials` option of a command that calls a function. */
export function createCredentialsOption(): Option {
  return new Option("--credentials <file>", "the file that create-client wrote")
    .env("THONDER_CREDENTIALS")
    .makeOptionMandatory();
}

async function readCredentials(path: string): Promise<ClientCredentials> {
  const text = await readFile(path, "utf8");
  try {
    return clientCredentialsSchema.parse(JSON.parse(text));
  } catch {
    // A parser's message may quote the refresh token.
    throw new Error(`${path} is not a credentials file written by create-client`);
  }
}

/** Returns a client that is signed in with the credentials file at `path`. */
export async function connectClient(path: string): Promise<FunctionsClient> {
  const { functionsUrl, tokenUrl, refreshToken } = await readCredentials(path);
  let idToken = "";
  let renewAtMs = 0;
  return createFunctionsClient(functionsUrl, async () => {
    if (Date.now() < renewAtMs) return idToken;
    const token = await fetchJson(tokenUrl, tokenResponseSchema, {
      method: "POST",
      body: new URLSearchParams({ grant_type: "refresh_token", refresh_token: refreshToken }),
    });
    idToken = token.id_token;
    renewAtMs = Date.now() + token.expires_in * SECOND_MS - TOKEN_RENEWAL_MARGIN_MS;
    return idToken;
  });
}
