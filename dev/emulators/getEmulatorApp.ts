import { type App, getApps, initializeApp } from "firebase-admin/app";

import { EMULATOR_ENVIRONMENT, PROJECT_ID } from "../emulatorConfig";

/** Returns an Admin SDK app that is connected to the emulators. */
export function getEmulatorApp(): App {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}
