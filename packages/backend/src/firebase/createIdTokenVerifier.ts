import type { Auth, FirebaseAuthError } from "firebase-admin/auth";

import type { IdTokenVerifier } from "../http/authorizeCaller";

/** Any other error is an outage, which must not be reported as the caller's fault. */
const INVALID_TOKEN_CODES = new Set([
  "auth/argument-error",
  "auth/invalid-id-token",
  "auth/id-token-expired",
  "auth/id-token-revoked",
  "auth/user-disabled",
  "auth/user-not-found",
]);

export function createIdTokenVerifier(auth: Auth): IdTokenVerifier {
  return async (idToken, { checkRevoked }) => {
    try {
      const claims = await auth.verifyIdToken(idToken, checkRevoked);
      return { uid: claims.uid, claims };
    } catch (error) {
      if (INVALID_TOKEN_CODES.has((error as FirebaseAuthError).code)) return null;
      throw error;
    }
  };
}
