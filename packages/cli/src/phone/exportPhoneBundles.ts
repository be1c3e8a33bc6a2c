import { execa } from "execa";

import { APP_DIRECTORY } from "../projectDirectory";

/** Compiles the production entry point to Hermes bytecode, with source maps. Needs no native SDK. */
export async function exportPhoneBundles(outputDirectory: string): Promise<void> {
  await execa({
    cwd: APP_DIRECTORY,
    preferLocal: true,
    stdio: "inherit",
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  })`expo export --platform ios --platform android --source-maps --output-dir ${outputDirectory} ${getBytecodeFlags()}`;
}

/** The Hermes compiler is published for Linux only as an x64 binary. */
function getBytecodeFlags(): string[] {
  return process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
}
