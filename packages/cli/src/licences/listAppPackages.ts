import { existsSync, readFileSync, realpathSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import * as z from "zod";

/** Dependencies that put no code on a phone. `build:phone` fails if a bundle holds one. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  // Build tools and types.
  /^@babel\/(?!runtime$)|^babel-|^@types\/|^type-fest$/,
  /^@expo\/(config|config-plugins|devtools|env|fingerprint|image-utils|metro|metro-config)$/,
  /^@expo\/(local-build-cache-provider|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(commander|convert-source-map|loose-envify|pretty-format|tinyglobby|ws|xml2js|yargs)$/,
  // The browser components of expo-router.
  /^(@radix-ui\/react-tabs|vaul)$/,
  // Firebase products other than Authentication.
  /^@firebase\/(?!(app|auth|component|logger|util)$)/,
];

/** A build tool that adds its own module loader to a bundle, but none of its dependencies. */
const BUNDLER_PACKAGE_NAME = "@expo/cli";

const manifestSchema = z.object({
  name: z.string(),
  private: z.boolean().optional(),
  license: z.string().optional().catch(undefined),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional()
    .catch(undefined),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export type InstalledPackage = z.infer<typeof manifestSchema> & { directory: string };

function readPackage(directory: string): InstalledPackage {
  const manifest = JSON.parse(readFileSync(join(directory, "package.json"), "utf8"));
  return { ...manifestSchema.parse(manifest), directory };
}

/** `require.resolve` would refuse a package whose `exports` omit its manifest. */
function findPackageDirectory(name: string, dependentDirectory: string): string {
  const manifestPath = createRequire(join(dependentDirectory, "package.json"))
    .resolve.paths(`${name}/package.json`)
    ?.map((searchPath) => join(searchPath, name, "package.json"))
    .find((path) => existsSync(path));
  if (manifestPath === undefined)
    throw new Error(`${name}, a dependency of ${dependentDirectory}, is not installed`);
  return dirname(realpathSync(manifestPath));
}

function listShippedDependencyNames({ name, dependencies }: InstalledPackage): string[] {
  if (name === BUNDLER_PACKAGE_NAME) return [];
  return Object.keys(dependencies).filter(
    (dependencyName) => !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(dependencyName)),
  );
}

/** Returns the third-party packages, at any depth, that the app in `appDirectory` may ship. */
export function listAppPackages(appDirectory: string): InstalledPackage[] {
  const packages: InstalledPackage[] = [];
  const directories = new Set([appDirectory]);
  // The loop also visits the directories that it adds.
  for (const directory of directories) {
    const installedPackage = readPackage(directory);
    if (!installedPackage.private) packages.push(installedPackage);
    for (const name of listShippedDependencyNames(installedPackage))
      directories.add(findPackageDirectory(name, directory));
  }
  return packages;
}
