import type { Stats } from "node:fs";
import { readFile, stat } from "node:fs/promises";

import { ImportError, toImportError } from "../report";
import { assertByteLimit, LIMITS } from "./limits";

/** A source on the local disk, after any download. */
export interface SourceFile {
  path: string;
  /** The name that messages use. */
  name: string;
}

export async function statSourceFile(
  { path, name }: SourceFile,
  maxByteCount: number,
): Promise<Stats> {
  const stats = await stat(path).catch((error: unknown) => {
    throw toImportError(error, name, "cannot be read");
  });
  if (!stats.isFile() && !stats.isDirectory())
    throw new ImportError({ fileName: name, reason: "is not a regular file" });
  assertByteLimit(name, stats.size, maxByteCount);
  return stats;
}

/** Returns the content of a UTF-8 file, without a byte order mark. */
export async function readTextFile(
  file: SourceFile,
  maxByteCount: number = LIMITS.textFileBytes,
): Promise<string> {
  await statSourceFile(file, maxByteCount);
  const bytes = await readFile(file.path).catch((error: unknown) => {
    throw toImportError(error, file.name, "cannot be read");
  });
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({
      fileName: file.name,
      reason: 'is not UTF-8 text; save it as UTF-8 (in a spreadsheet, as "CSV UTF-8")',
    });
  }
}

export function parseJson(text: string, fileName: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw toImportError(error, fileName, "is not valid JSON");
  }
}
