import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";

import writeFileAtomic from "write-file-atomic";

import { toImportError } from "./report";

/** Replaces the file at `path` atomically, so a failed or interrupted write leaves it as it was. */
export async function writeOutputFile(path: string, content: string | Uint8Array): Promise<void> {
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeFileAtomic(path, Buffer.from(content));
  } catch (error) {
    throw toImportError(error, path, "cannot be written");
  }
}
