import { rm } from "node:fs/promises";
import { join } from "node:path";

import type { Role } from "@thonder/domain";
import { getAuth } from "firebase-admin/auth";

import { createClientAccount } from "../../packages/cli/src/operator/clientAccounts";
import { getAuthUrl, getFunctionsUrl, PROJECT_ID } from "../emulatorConfig";
import { getEmulatorApp } from "./getEmulatorApp";

/** Writes `<role>.json`, with which operator commands reach the emulators, and returns its path. */
export async function writeTestCredentials(outputDirectory: string, role: Role): Promise<string> {
  const output = join(outputDirectory, `${role}.json`);
  await rm(output, { force: true });
  await createClientAccount(getAuth(getEmulatorApp()), {
    project: PROJECT_ID,
    role,
    name: `Test ${role}`,
    apiKey: "emulator",
    output,
    functionsUrl: getFunctionsUrl(),
    identityToolkitUrl: `${getAuthUrl()}/identitytoolkit.googleapis.com`,
    secureTokenUrl: `${getAuthUrl()}/securetoken.googleapis.com`,
  });
  return output;
}
