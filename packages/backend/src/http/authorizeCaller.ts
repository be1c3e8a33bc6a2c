import { ApiError, type Role } from "@thonder/domain";

import type { Caller } from "./endpointHandler";

/** Returns the caller that `idToken` identifies, or null when the token is not valid. */
export type IdTokenVerifier = (
  idToken: string,
  options: { checkRevoked: boolean },
) => Promise<Caller | null>;

export async function authorizeCaller(
  authorizationHeader: string | undefined,
  role: Role | undefined,
  verifyIdToken: IdTokenVerifier,
): Promise<Caller> {
  const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader ?? "")?.[1];
  if (idToken === undefined)
    throw new ApiError("unauthenticated", 'Authorization header must be "Bearer <ID token>"');
  // The revocation check is a network call, so only an endpoint with a role makes it.
  const caller = await verifyIdToken(idToken, { checkRevoked: role !== undefined });
  if (caller === null)
    throw new ApiError("unauthenticated", "ID token is invalid, expired or revoked");
  if (role !== undefined && caller.claims[role] !== true)
    throw new ApiError("forbidden", `caller lacks the role "${role}"`);
  return caller;
}
