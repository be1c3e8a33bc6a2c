import { LOOPBACK_HOST } from "../../dev/emulatorConfig";

export const TEST_APP_PORT = 8090;
export const TEST_APP_URL = `http://${LOOPBACK_HOST}:${TEST_APP_PORT}`;
