import type { FirebaseOptions } from "firebase/app";
import { type Auth, connectAuthEmulator } from "firebase/auth";

import { createFirebaseConnection } from "@/adapters/createFirebaseConnection";
import type { BackendConnection } from "@/services/BackendConnection";

import { getAuthUrl, getFunctionsUrl, PROJECT_ID } from "../emulatorConfig";

export function connectToEmulators(
  createAuth: (options: FirebaseOptions) => Auth,
): BackendConnection {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  const auth = createAuth({ projectId: PROJECT_ID, apiKey: "emulator" });
  connectAuthEmulator(auth, getAuthUrl(host), { disableWarnings: true });
  return createFirebaseConnection(auth, getFunctionsUrl(host));
}
