import type { Auth, FirebaseAuthError } from "firebase-admin/auth";

import type { IdTokenVerifier } from "../http/authorizeCaller";
import { ServerError } from "../logging/ServerError";

/** Any other error is an outage, which must not be reported as the caller's fault. */
const INVALID_TOKEN_CODES = new Set([
  "auth/argument-error",
  "auth/invalid-id-token",
  "auth/id-token-expired",
  "auth/id-token-revoked",
  "auth/user-disabled",
  "auth/user-not-found",
]);

/** The Admin SDK gives a failed download of Google's public keys the code of a malformed token. */
const KEY_DOWNLOAD_ERROR_PATTERN = /^Error (fetching public keys|while making request)/;

export function createIdTokenVerifier(auth: Auth): IdTokenVerifier {
  return async (idToken, { checkRevoked }) => {
    try {
      const claims = await auth.verifyIdToken(idToken, checkRevoked);
      return { uid: claims.uid, claims };
    } catch (error) {
      const { code, message } = error as FirebaseAuthError;
      if (KEY_DOWNLOAD_ERROR_PATTERN.test(message))
        throw new ServerError(`ID tokens cannot be verified: ${message}`);
      if (INVALID_TOKEN_CODES.has(code)) return null;
      throw error;
    }
  };
}
