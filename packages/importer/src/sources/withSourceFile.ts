import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join, posix, resolve } from "node:path";

import { toImportError } from "../report";
import type { BaseSource } from "./baseSourceSchema";
import { downloadFile, type DownloadOptions, redactUrl } from "./downloadFile";
import type { SourceFile } from "./sourceFile";

export interface SourceAccessOptions extends DownloadOptions {
  /** The directory of the sources file. */
  baseDirectory: string;
}

async function createDownloadDirectory(cacheDirectory: string): Promise<string> {
  try {
    await mkdir(cacheDirectory, { recursive: true });
    return await mkdtemp(join(cacheDirectory, "download-"));
  } catch (error) {
    throw toImportError(error, cacheDirectory, "cannot be written");
  }
}

/** Calls `readFile` with the local file of `source`, downloading it first if it has a `url`. */
export async function withSourceFile(
  { path = "", url }: BaseSource,
  options: SourceAccessOptions,
  readFile: (file: SourceFile) => Promise<void>,
): Promise<void> {
  if (url === undefined)
    return readFile({ path: resolve(options.baseDirectory, path), name: path });

  const directory = await createDownloadDirectory(options.cacheDirectory);
  try {
    const name = posix.basename(redactUrl(url));
    const file = { path: join(directory, encodeURIComponent(name)), name };
    await downloadFile(url, file.path, options);
    await readFile(file);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
