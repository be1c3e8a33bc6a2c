import { FUNCTIONS_REGION } from "@thonder/domain";

/** The `demo-` prefix keeps the Firebase SDKs and CLI from reaching any hosted project. */
export const PROJECT_ID = "demo-thonder";
export const LOOPBACK_HOST = "127.0.0.1";
/** Lets the integration tests run their own emulators beside those of the browser tests. */
const PORT_OFFSET = Number(process.env.EMULATOR_PORT_OFFSET ?? 0);
export const EMULATOR_PORTS = {
  auth: 9099 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  hub: 4400 + PORT_OFFSET,
  logging: 4500 + PORT_OFFSET,
  eventarc: 9299 + PORT_OFFSET,
  tasks: 9499 + PORT_OFFSET,
} as const;
export const FIRESTORE_WEBSOCKET_PORT = 9150 + PORT_OFFSET;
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
