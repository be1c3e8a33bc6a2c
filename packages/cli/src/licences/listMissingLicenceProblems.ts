import type { LicenceCatalogue } from "./buildLicenceCatalogue";

const PACKAGE_NAME_PATTERN = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns a problem for each npm package that has a file in `inputPaths` but no licence entry. */
export function listMissingLicenceProblems(
  inputPaths: string[],
  { libraries }: LicenceCatalogue,
): string[] {
  const names = new Set(inputPaths.flatMap((path) => PACKAGE_NAME_PATTERN.exec(path)?.[1] ?? []));
  for (const { name } of libraries) names.delete(name);
  return [...names].map(
    (name) => `${name} is bundled, but About lacks its licence; see docs/phone-builds.md`,
  );
}
