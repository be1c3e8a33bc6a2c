import type { DatasetMetadata } from "@thonder/transit";

import type { BuildReport, ServiceTypeAssignment } from "./BuildReport";
import { formatImportIssue, quoteValue } from "./ImportError";

const SUMMARY_EXAMPLE_COUNT = 1;

function formatCount(count: number): string {
  return count.toLocaleString("en-GB");
}

function formatSection(title: string, lines: readonly string[]): string {
  return lines.length === 0 ? "" : `\n${title}\n${lines.map((line) => `  ${line}\n`).join("")}`;
}

function listSkips({ skipGroups }: BuildReport, maxExampleCount: number): string[] {
  return [...skipGroups.values()].flatMap(({ count, examples }) => {
    const lines = examples.slice(0, maxExampleCount).map(formatImportIssue);
    return count > lines.length
      ? [...lines, `  and ${formatCount(count - lines.length)} more for this reason`]
      : lines;
  });
}

function listAgencyTypes(assignments: readonly ServiceTypeAssignment[]): string[] {
  const routeCounts = new Map<string, number>();
  for (const { sourceId, agencyId, agencyName, serviceType } of assignments) {
    const label = `${sourceId}: ${agencyName} (agency_id ${quoteValue(agencyId)}): ${serviceType}`;
    routeCounts.set(label, (routeCounts.get(label) ?? 0) + 1);
  }
  return Array.from(
    routeCounts,
    ([label, count]) => `${label}, ${formatCount(count)} ${count === 1 ? "route" : "routes"}`,
  ).sort();
}

function formatRouteType({
  sourceId,
  agencyName,
  routeId,
  routeName,
  serviceType,
  origin,
}: ServiceTypeAssignment): string {
  return `${sourceId}: ${agencyName} ${routeName} (route_id ${quoteValue(routeId)}): ${serviceType}, from ${origin}`;
}

/** Returns the counts, validity, service types by agency, warnings, and examples of each skip. */
export function formatSummary(
  report: BuildReport,
  { datasetVersion, sample, feeds }: DatasetMetadata,
  maxExampleCount = SUMMARY_EXAMPLE_COUNT,
): string {
  return [
    `Dataset ${datasetVersion}${sample ? " (sample data, not for travel)" : ""}\n`,
    formatSection(
      "Imported",
      Array.from(report.counts, ([label, count]) => `${formatCount(count).padStart(10)} ${label}`),
    ),
    formatSection(
      "Validity",
      feeds.map(
        (feed) =>
          `${feed.sourceId}: ${feed.firstDate} to ${feed.lastDate} (${feed.serviceTypes.join(", ")})`,
      ),
    ),
    formatSection("Service types by agency", listAgencyTypes(report.serviceTypeAssignments)),
    formatSection("Skipped", listSkips(report, maxExampleCount)),
    formatSection("Warnings", report.warnings),
  ].join("");
}

/** Returns the full report. It holds no time or absolute path, so two builds can be compared. */
export function formatReport(report: BuildReport, metadata: DatasetMetadata): string {
  const routeLines = report.serviceTypeAssignments.map(formatRouteType);
  return (
    formatSummary(report, metadata, Infinity) + formatSection("Service types by route", routeLines)
  );
}
