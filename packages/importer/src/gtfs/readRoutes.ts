import type { NetworkRoute } from "../network/network";
import { assignServiceTypes, type RouteIdentity } from "./assignServiceTypes";
import {
  parseGtfsColour,
  parseGtfsId,
  parseGtfsInteger,
  parseGtfsLongName,
  parseGtfsText,
} from "./gtfsCells";
import type { GtfsFeed, RowOf } from "./GtfsFeed";
import type { GtfsSource } from "./gtfsSourceSchema";
import type { Agency } from "./readAgencies";

const COLUMNS = {
  required: ["route_id", "route_type"],
  optional: ["agency_id", "route_short_name", "route_long_name", "route_color"],
} as const;
type RouteRow = RowOf<typeof COLUMNS>;

export interface RouteTable {
  routes: NetworkRoute[];
  /** -1 for a route that was skipped, whose trips need no report of their own. */
  indexesById: Map<string, number>;
}

function findAgency(
  feed: GtfsFeed,
  row: RouteRow,
  agencies: Map<string, Agency>,
): Agency | undefined {
  const [firstAgency] = agencies.values();
  if (agencies.size === 1 && (firstAgency.id === "" || row.getText("agency_id") === ""))
    return firstAgency;
  return feed.resolveReference(row, "agency_id", agencies, "agency.txt");
}

export async function readRoutes(
  feed: GtfsFeed,
  agencies: Map<string, Agency>,
  serviceTypes: GtfsSource["serviceTypes"],
): Promise<RouteTable> {
  const indexesById = new Map<string, number>();
  const candidates: (RouteIdentity & { row: RouteRow })[] = [];
  await feed.readRows("routes.txt", COLUMNS, (row) => {
    if (feed.skipDuplicate(row, "route_id", indexesById)) return;
    const id = row.parse("route_id", parseGtfsId);
    const routeType = row.parse("route_type", parseGtfsInteger);
    const shortName = row.parseOptional("route_short_name", parseGtfsText) ?? "";
    const longName =
      row.parseOptional("route_long_name", parseGtfsLongName) ?? (shortName ? "" : id);
    const agency = findAgency(feed, row, agencies);
    indexesById.set(id, -1);
    if (agency) candidates.push({ id, shortName, longName, routeType, agency, row });
  });

  const routes: NetworkRoute[] = [];
  for (const [index, { setting, origin }] of assignServiceTypes(
    feed,
    candidates,
    serviceTypes,
  ).entries()) {
    const { id, shortName, longName, agency, row } = candidates[index];
    if (setting === undefined) {
      feed.report.addSkip(row.createIssue("route_type", "is not a bus, coach or rail mode"));
    } else if (setting === "skip") {
      feed.report.addSkip(row.createIssue("route_id", `is set to "skip" by ${origin}`));
    } else {
      indexesById.set(id, routes.length);
      routes.push({
        id: feed.qualifyId(id),
        operatorCode: agency.id || feed.sourceId,
        operatorName: agency.name,
        shortName,
        longName,
        serviceType: setting,
        colour: feed.parseOrIgnore(row, "route_color", parseGtfsColour),
      });
      feed.report.serviceTypeAssignments.push({
        sourceId: feed.sourceId,
        agencyId: agency.id,
        agencyName: agency.name,
        routeId: id,
        routeName: shortName || longName,
        serviceType: setting,
        origin,
      });
    }
  }
  return { routes, indexesById };
}
