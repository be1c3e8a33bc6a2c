import type { NetworkTrip } from "../network/network";
import { parseGtfsId, parseGtfsText, parseTristate } from "./gtfsCells";
import type { GtfsFeed } from "./GtfsFeed";
import type { RouteTable } from "./readRoutes";
import type { ServiceTable } from "./readServices";
import type { ShapeTable } from "./readShapes";

const COLUMNS = {
  required: ["route_id", "service_id", "trip_id"],
  optional: ["trip_headsign", "block_id", "shape_id", "wheelchair_accessible", "bikes_allowed"],
} as const;

const NO_VALUES = new Int32Array();
const NO_FLAGS = new Uint8Array();

export interface TripTable {
  /** Their stop times are empty until `readStopTimes` fills them. */
  trips: NetworkTrip[];
  lineNumbers: number[];
  /** -1 for a trip that was skipped, whose stop times need no report of their own. */
  indexesById: Map<string, number>;
}

export async function readTrips(
  feed: GtfsFeed,
  routes: RouteTable,
  services: ServiceTable,
  shapes: ShapeTable,
): Promise<TripTable> {
  const table: TripTable = { trips: [], lineNumbers: [], indexesById: new Map() };
  const hasActiveDays = services.services.map(({ activeDays }) => activeDays.includes(1));
  await feed.readRows("trips.txt", COLUMNS, (row) => {
    if (feed.skipDuplicate(row, "trip_id", table.indexesById)) return;
    const tripId = row.parse("trip_id", parseGtfsId);
    table.indexesById.set(tripId, -1);
    const routeIndex =
      feed.resolveReference(row, "route_id", routes.indexesById, "routes.txt") ?? -1;
    if (routeIndex < 0) return;
    const serviceIndex = feed.resolveReference(
      row,
      "service_id",
      services.indexesById,
      "calendar.txt or calendar_dates.txt",
    );
    if (serviceIndex === undefined) return;
    if (!hasActiveDays[serviceIndex]) {
      feed.report.addSkip(row.createIssue("service_id", "runs on no date"));
      return;
    }

    const shapeIndex =
      row.getText("shape_id") === ""
        ? -1
        : feed.resolveReference(row, "shape_id", shapes.indexesById, "shapes.txt");
    const blockId = row.getText("block_id");
    table.indexesById.set(tripId, table.trips.length);
    table.lineNumbers.push(row.lineNumber);
    table.trips.push({
      id: feed.qualifyId(tripId),
      routeIndex,
      serviceIndex,
      shapeIndex: shapeIndex ?? -1,
      headsign: row.parseOptional("trip_headsign", parseGtfsText) ?? "",
      blockId: blockId === "" ? null : feed.qualifyId(blockId),
      wheelchairAccessible: feed.parseOrIgnore(row, "wheelchair_accessible", parseTristate),
      bikesAllowed: feed.parseOrIgnore(row, "bikes_allowed", parseTristate),
      stopIndexes: NO_VALUES,
      stopSequences: undefined,
      arrivalSeconds: NO_VALUES,
      departureSeconds: NO_VALUES,
      stopTimeFlags: NO_FLAGS,
    });
  });
  return table;
}
