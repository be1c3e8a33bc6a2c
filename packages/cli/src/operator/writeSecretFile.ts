import { writeFile } from "node:fs/promises";

/** Creates a file that only its owner can read. Rejects when `path` exists. */
export function writeSecretFile(path: string, content: string): Promise<void> {
  return writeFile(path, content, { flag: "wx", mode: 0o600 });
}
