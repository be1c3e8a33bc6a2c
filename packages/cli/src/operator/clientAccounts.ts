import { FUNCTIONS_REGION, type Role, ROLES } from "@thonder/domain";
import type { Auth } from "firebase-admin/auth";
import * as z from "zod";

import type { ClientCredentials } from "./clientCredentials";
import { fetchJson } from "./sendRequest";
import { writeSecretFile } from "./writeSecretFile";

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
  const { refreshToken } = await fetchJson(
    `${identityToolkitUrl}/v1/accounts:signInWithCustomToken?${query}`,
    signInResponseSchema,
    {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
    },
  );
  return {
    formatVersion: 1,
    uid,
    functionsUrl: functionsUrl ?? `https://${FUNCTIONS_REGION}-${project}.cloudfunctions.net`,
    tokenUrl: `${secureTokenUrl}/v1/token?${query}`,
    refreshToken,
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
    await writeSecretFile(options.output, `${JSON.stringify(credentials, null, 2)}\n`);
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
    throw new Error(`uid "${uid}" has no role, so it is not a client`);
  await auth.updateUser(uid, { disabled: true });
  await auth.revokeRefreshTokens(uid);
  await auth.setCustomUserClaims(uid, null);
}
