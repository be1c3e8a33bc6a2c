import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { onTestFinished } from "vitest";

/** Creates a directory that holds `files` and is removed when the current test ends. */
export function createTemporaryDirectory(
  files: Record<string, string | Uint8Array | undefined> = {},
): string {
  const directory = mkdtempSync(join(tmpdir(), "thonder-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(files)) {
    if (content === undefined) continue;
    mkdirSync(dirname(join(directory, name)), { recursive: true });
    writeFileSync(join(directory, name), content);
  }
  return directory;
}
