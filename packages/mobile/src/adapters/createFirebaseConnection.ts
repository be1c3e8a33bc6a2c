import { FirebaseError } from "firebase/app";
import { type Auth, signInAnonymously, signOut, type User } from "firebase/auth";

import type { BackendConnection } from "@/services/BackendConnection";

/** The errors after which the stored user can never obtain a token again. */
const INVALID_USER_CODES = new Set([
  "auth/invalid-refresh-token",
  "auth/invalid-user-token",
  "auth/user-not-found",
  "auth/user-token-expired",
]);

export function createFirebaseConnection(auth: Auth, functionsUrl: string): BackendConnection {
  /** Shared by concurrent requests, which would otherwise each create a user. */
  let pendingSignIn: Promise<User> | null = null;

  async function getUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser) return auth.currentUser;
    pendingSignIn ??= signInAnonymously(auth)
      .then(({ user }) => user)
      .finally(() => {
        pendingSignIn = null;
      });
    return pendingSignIn;
  }

  async function getIdToken(forceRefresh: boolean): Promise<string> {
    const user = await getUser();
    try {
      return await user.getIdToken(forceRefresh);
    } catch (error) {
      if (!(error instanceof FirebaseError && INVALID_USER_CODES.has(error.code))) throw error;
      if (auth.currentUser === user) await signOut(auth);
      return (await getUser()).getIdToken();
    }
  }

  return { functionsUrl, getIdToken };
}
