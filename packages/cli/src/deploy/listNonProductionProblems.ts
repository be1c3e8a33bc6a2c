const NON_PRODUCTION_PATH = /^(dev|test|bench)\/|^packages\/.*\.test\.tsx?$/;

/** Returns one problem for each of `inputPaths` (relative to the project root) that must not ship. */
export function listNonProductionProblems(inputPaths: string[]): string[] {
  return inputPaths
    .filter((path) => NON_PRODUCTION_PATH.test(path))
    .map((path) => `the bundle contains ${path}, which is not production code`);
}
