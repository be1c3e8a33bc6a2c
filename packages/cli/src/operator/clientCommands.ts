import { ROLES } from "@thonder/domain";
import { Command, InvalidArgumentError, Option } from "commander";
import { initializeApp } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import * as z from "zod";

import {
  createClientAccount,
  type CreateClientOptions,
  revokeClientAccount,
} from "./clientAccounts";

/** A path is appended to a base URL, so it has no query or fragment. */
const baseUrlSchema = z.url({ protocol: /^https?$/ }).regex(/^[^?#]*$/);

/** Uses Application Default Credentials. */
function connectAdminAuth(projectId: string): Auth {
  return getAuth(initializeApp({ projectId }));
}

function parseBaseUrl(text: string): string {
  const { data: url } = baseUrlSchema.safeParse(text);
  if (url === undefined)
    throw new InvalidArgumentError("Expected an HTTP or HTTPS URL with no query or fragment.");
  return url.replace(/\/+$/, "");
}

export const createClientCommand = new Command("create-client")
  .description("create a client with a role, and write its refresh token to a file")
  .requiredOption("--project <id>", "the Firebase project")
  .addOption(new Option("--role <role>", "the client's role").choices(ROLES).makeOptionMandatory())
  .requiredOption("--name <name>", "a label for the client, stored as its display name")
  .requiredOption("--api-key <key>", "the project's web API key")
  .requiredOption("--output <file>", "the credentials file to create")
  .option("--functions-url <url>", "the functions' base URL (default: the project's)", parseBaseUrl)
  .option(
    "--identity-toolkit-url <url>",
    "the sign-in API",
    parseBaseUrl,
    "https://identitytoolkit.googleapis.com",
  )
  .option(
    "--secure-token-url <url>",
    "the token API",
    parseBaseUrl,
    "https://securetoken.googleapis.com",
  )
  .action(async (options: CreateClientOptions) => {
    const uid = await createClientAccount(connectAdminAuth(options.project), options);
    console.log(`Created ${options.role} client ${uid}. Keep ${options.output} secret.`);
  });

export const revokeClientCommand = new Command("revoke-client")
  .description("revoke a client's role and tokens at once")
  .requiredOption("--project <id>", "the Firebase project")
  .requiredOption("--uid <uid>", "the uid that create-client printed")
  .action(async ({ project, uid }: { project: string; uid: string }) => {
    await revokeClientAccount(connectAdminAuth(project), uid);
    console.log(`Revoked client ${uid}.`);
  });
