import type { NetworkTrip, TransferRule, TripScope } from "../network/network";
import { applyInSeatTransfers, type InSeatTransfer } from "./applyInSeatTransfers";
import { createEnumParser, parseGtfsInteger } from "./gtfsCells";
import type { GtfsFeed, RowOf } from "./GtfsFeed";
import type { StopTable } from "./readStops";
import type { TripTable } from "./readTrips";

const SCOPE_COLUMNS = ["from_trip_id", "to_trip_id", "from_route_id", "to_route_id"] as const;
const COLUMNS = {
  required: ["transfer_type"],
  optional: ["from_stop_id", "to_stop_id", "min_transfer_time", ...SCOPE_COLUMNS],
} as const;
type TransferRow = RowOf<typeof COLUMNS>;

const parseTransferType = createEnumParser([
  "recommended",
  "timed",
  "minimumTime",
  "forbidden",
  "inSeat",
  "notInSeat",
]);

/** Returns undefined when the rule holds for every trip at that end. */
function parseScope(feed: GtfsFeed, row: TransferRow, end: "from" | "to"): TripScope | undefined {
  const tripId = row.getText(`${end}_trip_id`);
  if (tripId !== "") return { tripId: feed.qualifyId(tripId) };
  const routeId = row.getText(`${end}_route_id`);
  return routeId === "" ? undefined : { routeId: feed.qualifyId(routeId) };
}

function parseRule(
  feed: GtfsFeed,
  row: TransferRow,
  type: TransferRule["type"],
  { indexesById }: StopTable,
): TransferRule | undefined {
  const minTransferSeconds = row.parseOptional("min_transfer_time", parseGtfsInteger) ?? 0;
  const fromStopIndex = feed.resolveReference(row, "from_stop_id", indexesById, "stops.txt");
  if (fromStopIndex === undefined) return undefined;
  const toStopIndex = feed.resolveReference(row, "to_stop_id", indexesById, "stops.txt");
  if (toStopIndex === undefined) return undefined;
  return {
    fromStopIndex,
    toStopIndex,
    type,
    minTransferSeconds,
    fromScope: parseScope(feed, row, "from"),
    toScope: parseScope(feed, row, "to"),
  };
}

/** Returns the rules of types 0 to 3, and applies in-seat transfers to the blocks of `usableTrips`. */
export async function readTransfers(
  feed: GtfsFeed,
  stops: StopTable,
  trips: TripTable,
  usableTrips: NetworkTrip[],
): Promise<TransferRule[]> {
  const rules: TransferRule[] = [];
  const inSeatTransfers: InSeatTransfer[] = [];
  const usableTripSet = new Set(usableTrips);

  function findTrip(
    row: TransferRow,
    column: "from_trip_id" | "to_trip_id",
  ): NetworkTrip | undefined {
    const trip =
      trips.trips[feed.resolveReference(row, column, trips.indexesById, "trips.txt") ?? -1];
    return usableTripSet.has(trip) ? trip : undefined;
  }

  await feed.readRows("transfers.txt", COLUMNS, (row) => {
    const type = row.parseOptional("transfer_type", parseTransferType) ?? "recommended";
    if (type === "inSeat" || type === "notInSeat") {
      const fromTrip = findTrip(row, "from_trip_id");
      const toTrip = findTrip(row, "to_trip_id");
      if (fromTrip && toTrip)
        inSeatTransfers.push({ fromTrip, toTrip, isAllowed: type === "inSeat", row });
    } else {
      const rule = parseRule(feed, row, type, stops);
      if (rule) rules.push(rule);
    }
  });
  applyInSeatTransfers(inSeatTransfers, usableTrips, feed.report);
  return rules;
}
