import { FUNCTIONS_REGION } from "@thonder/domain";

/** The `demo-` prefix keeps the Firebase SDKs and CLI from reaching any hosted project. */
export const PROJECT_ID = "demo-thonder";
export const LOOPBACK_HOST = "127.0.0.1";
export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
} as const;
export const APP_PORT = 8081;

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getAuthUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.auth}`;
}

/** Environment variables that point the Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: "none",
};
