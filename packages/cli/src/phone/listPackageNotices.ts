import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";

import * as z from "zod";

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;
/** Requires a symbol or a year, which excludes prose and the Apache licence's template line. */
const COPYRIGHT_LINE_PATTERN = /^\s*Copyright (\(c\)|©|\d{4}).*$/gim;

const manifestSchema = z.object({ name: z.string(), license: z.string() });

export interface PackageNotice {
  name: string;
  /** An SPDX expression. */
  licence: string;
  copyrights: string[];
}

async function readPackageNotice(packageDirectory: string): Promise<PackageNotice> {
  const manifestPath = join(packageDirectory, "package.json");
  const { data: manifest } = manifestSchema.safeParse(
    JSON.parse(await readFile(manifestPath, "utf8")),
  );
  if (!manifest) throw new Error(`${manifestPath} lacks a "name" or "license" string`);
  const fileName = (await readdir(packageDirectory)).find((name) =>
    LICENCE_FILE_PATTERN.test(name),
  );
  const licenceText = fileName ? await readFile(join(packageDirectory, fileName), "utf8") : "";
  const copyrights = (licenceText.match(COPYRIGHT_LINE_PATTERN) ?? []).map((line) => line.trim());
  return { name: manifest.name, licence: manifest.license, copyrights: [...new Set(copyrights)] };
}

/** Returns one notice, in name order, for each npm package that has a file in `inputPaths`. */
export async function listPackageNotices(
  projectDirectory: string,
  inputPaths: string[],
): Promise<PackageNotice[]> {
  const packageDirectories = new Set(
    inputPaths.flatMap((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0] ?? []),
  );
  const notices = await Promise.all(
    [...packageDirectories].map((directory) =>
      readPackageNotice(join(projectDirectory, directory)),
    ),
  );
  return [...new Map(notices.map((notice) => [notice.name, notice])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, "en"),
  );
}
