import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { generateSigningKeyPair } from "@thonder/backend/handlers";

import { SIGNING_KEY_FILE_NAME } from "../ticketConfig";

/** Keeps an existing key, so that the barcodes of earlier runs still verify. */
export async function ensureSigningKey(functionsDirectory: string): Promise<void> {
  const keyPath = join(functionsDirectory, SIGNING_KEY_FILE_NAME);
  if (!existsSync(keyPath))
    await writeFile(keyPath, generateSigningKeyPair().privateKey, { mode: 0o600 });
}
