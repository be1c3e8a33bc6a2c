import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { formatStandardLicence } from "./formatStandardLicence";
import type { InstalledPackage } from "./listAppPackages";
import type { Notice } from "./Notice";

const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

function getCopyrightHolder({ name, author }: InstalledPackage): string {
  // These packages name their holder only in each source file.
  if (name.startsWith("@react-native/")) return "Meta Platforms, Inc. and affiliates.";
  if (name === "firebase" || name.startsWith("@firebase/")) return "Google LLC";
  // npm's form is "Name <email> (url)".
  return author?.replace(/\s*[<(].*/, "") || `the authors of ${name}`;
}

/** Returns the package's own licence files or, if it has none, the standard text of its licence. */
export function readPackageNotice(installedPackage: InstalledPackage): Notice {
  const { name, license: licence, directory } = installedPackage;
  if (licence === undefined) throw new Error(`${directory}/package.json lacks a "license" string`);
  const text = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(join(directory, entry.name), "utf8"))
    .join("\n\n");
  return {
    name,
    licence,
    url: `https://www.npmjs.com/package/${name}`,
    text: text || formatStandardLicence(licence, getCopyrightHolder(installedPackage)),
  };
}
