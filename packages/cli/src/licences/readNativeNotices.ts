import { readFileSync } from "node:fs";

import * as z from "zod";

import { formatStandardLicence } from "./formatStandardLicence";
import type { Notice } from "./Notice";

const nativeLibrariesSchema = z.array(
  z.object({
    name: z.string(),
    licence: z.string().nullable(),
    copyrightHolder: z.string(),
    url: z.httpUrl(),
  }),
);

/** Reads the list at `path` of the libraries that CocoaPods and Gradle add. */
export function readNativeNotices(path: string): Notice[] {
  const { data: libraries, error } = nativeLibrariesSchema.safeParse(
    JSON.parse(readFileSync(path, "utf8")),
  );
  if (error) throw new Error(`${path} is not valid:\n${z.prettifyError(error)}`);
  return libraries.map(({ name, licence, copyrightHolder, url }) => ({
    name,
    licence,
    url,
    text:
      licence === null
        ? `Copyright (c) ${copyrightHolder}`
        : formatStandardLicence(licence, copyrightHolder),
  }));
}
