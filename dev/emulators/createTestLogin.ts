import { randomUUID } from "node:crypto";

import type { Role } from "@thonder/domain";
import { getAuth as getAdminAuth } from "firebase-admin/auth";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInAnonymously, type User } from "firebase/auth";

import { getAuthUrl, PROJECT_ID } from "../emulatorConfig";
import { getEmulatorApp } from "./getEmulatorApp";

/** Signs a new anonymous user in to the Auth emulator, with `role` if given. */
export async function createTestLogin(role?: Role): Promise<User> {
  const auth = getAuth(initializeApp({ projectId: PROJECT_ID, apiKey: "emulator" }, randomUUID()));
  connectAuthEmulator(auth, getAuthUrl(), { disableWarnings: true });
  const { user } = await signInAnonymously(auth);
  if (role !== undefined) {
    await getAdminAuth(getEmulatorApp()).setCustomUserClaims(user.uid, { [role]: true });
    await user.getIdToken(true);
  }
  return user;
}
