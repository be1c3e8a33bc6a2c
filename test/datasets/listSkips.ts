import { type BuildReport, formatImportIssue } from "@thonder/importer";

/** Returns the message of each skipped record that `report` keeps as an example. */
export function listSkips(report: BuildReport): string[] {
  return [...report.skipGroups.values()].flatMap(({ examples }) => examples.map(formatImportIssue));
}
