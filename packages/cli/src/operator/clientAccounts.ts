import { writeFile } from "node:fs/promises";

import { FUNCTIONS_REGION, type Role, ROLES } from "@thonder/domain";
import type { Auth } from "firebase-admin/auth";
import * as z from "zod";

import type { ClientCredentials } from "./clientCredentials";
import { OperatorError } from "./OperatorError";
import { sendRequest } from "./sendRequest";

export interface CreateClientOptions {
  project: string;
  role: Role;
  name: string;
  apiKey: string;
  output: string;
  functionsUrl?: string;
  identityToolkitUrl: string;
  secureTokenUrl: string;
}

const signInResponseSchema = z.object({ refreshToken: z.string() });

async function issueCredentials(
  auth: Auth,
  uid: string,
  { project, apiKey, functionsUrl, identityToolkitUrl, secureTokenUrl }: CreateClientOptions,
): Promise<ClientCredentials> {
  const query = new URLSearchParams({ key: apiKey });
  const response = await sendRequest(
    `${identityToolkitUrl}/v1/accounts:signInWithCustomToken?${query}`,
    {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
    },
  );
  return {
    uid,
    functionsUrl: functionsUrl ?? `https://${FUNCTIONS_REGION}-${project}.cloudfunctions.net`,
    tokenUrl: `${secureTokenUrl}/v1/token?${query}`,
    refreshToken: signInResponseSchema.parse(await response.json()).refreshToken,
  };
}

/** Creates a user with a role, writes its credentials to a new file, and returns its uid. */
export async function createClientAccount(
  auth: Auth,
  options: CreateClientOptions,
): Promise<string> {
  const { uid } = await auth.createUser({ displayName: options.name });
  try {
    await auth.setCustomUserClaims(uid, { [options.role]: true });
    const credentials = await issueCredentials(auth, uid, options);
    await writeFile(options.output, `${JSON.stringify(credentials, null, 2)}\n`, {
      flag: "wx",
      mode: 0o600,
    });
    return uid;
  } catch (error) {
    await auth.deleteUser(uid);
    throw error;
  }
}

/** Removes the client's role and invalidates its refresh token and ID tokens. */
export async function revokeClientAccount(auth: Auth, uid: string): Promise<void> {
  const { customClaims = {}, disabled } = await auth.getUser(uid);
  if (!disabled && !ROLES.some((role) => customClaims[role] === true))
    throw new OperatorError(`uid "${uid}" has no role, so it is not a client`);
  await auth.updateUser(uid, { disabled: true });
  await auth.revokeRefreshTokens(uid);
  await auth.setCustomUserClaims(uid, null);
}
