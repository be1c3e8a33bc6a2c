import { resolve } from "node:path";

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, "../../..");
export const APP_DIRECTORY = resolve(PROJECT_DIRECTORY, "packages/mobile");
