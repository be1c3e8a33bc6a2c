import { StopTimeFlag } from "@thonder/transit";

import type { NetworkTrip } from "../network/network";
import type { ImportIssue } from "../report";
import { LIMITS } from "../sources";
import {
  createEnumParser,
  formatGtfsTime,
  parseGtfsInteger,
  parseGtfsText,
  parseGtfsTime,
} from "./gtfsCells";
import type { GtfsFeed, RowOf } from "./GtfsFeed";
import { interpolateBlankTimes } from "./interpolateBlankTimes";
import type { StopTable } from "./readStops";
import type { TripTable } from "./readTrips";
import {
  BLANK_TIME,
  createStopTimeColumns,
  doubleCapacity,
  sortStopTimes,
  type StopTimeColumns,
} from "./stopTimeColumns";

const COLUMNS = {
  required: ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"],
  optional: ["pickup_type", "drop_off_type", "shape_dist_traveled", "stop_headsign"],
} as const;
type StopTimeRow = RowOf<typeof COLUMNS>;

/** Sizes the columns so that they rarely grow. Capacity that is never written takes no memory. */
const SHORT_ROW_BYTES = 32;

/** Codes 2 and 3 are stops made on request, which a traveller can use. */
const parseAvailability = createEnumParser([true, false, true, true]);

function storeRow(columns: StopTimeColumns, index: number, row: StopTimeRow): void {
  const arrivalSeconds = row.parseOptional("arrival_time", parseGtfsTime);
  const departureSeconds = row.parseOptional("departure_time", parseGtfsTime);
  const canBoard = row.parseOptional("pickup_type", parseAvailability) ?? true;
  const canAlight = row.parseOptional("drop_off_type", parseAvailability) ?? true;
  const shapeDistance = row.getText("shape_dist_traveled");
  columns.stopSequences[index] = row.parse("stop_sequence", parseGtfsInteger);
  columns.arrivalSeconds[index] = arrivalSeconds ?? departureSeconds ?? BLANK_TIME;
  columns.departureSeconds[index] = departureSeconds ?? arrivalSeconds ?? BLANK_TIME;
  columns.stopTimeFlags[index] =
    (canBoard ? StopTimeFlag.canBoard : 0) | (canAlight ? StopTimeFlag.canAlight : 0);
  columns.shapeDistances[index] = shapeDistance === "" ? NaN : Number(shapeDistance);
  columns.lineNumbers[index] = row.lineNumber;
}

/**
 * Returns a function that gives a row's stop index, or reports the row and gives -1. Trips repeat
 * stop sequences, so it first tries the stop that last followed the previous row's stop.
 */
function createStopLookup(
  feed: GtfsFeed,
  { indexesById }: StopTable,
): (row: StopTimeRow) => number {
  const stopIds = [...indexesById.keys()];
  const successorIndexes = new Int32Array(stopIds.length);
  let previousIndex = 0;
  return (row) => {
    let stopIndex = successorIndexes[previousIndex];
    if (stopIds[stopIndex] !== row.getText("stop_id")) {
      stopIndex = feed.resolveReference(row, "stop_id", indexesById, "stops.txt") ?? -1;
      if (stopIndex < 0) return stopIndex;
      successorIndexes[previousIndex] = stopIndex;
    }
    previousIndex = stopIndex;
    return stopIndex;
  };
}

async function readColumns(
  feed: GtfsFeed,
  trips: TripTable,
  stops: StopTable,
): Promise<{ columns: StopTimeColumns; rowCount: number }> {
  const estimatedRowCount = Math.ceil(feed.getByteCount("stop_times.txt") / SHORT_ROW_BYTES);
  const findStopIndex = createStopLookup(feed, stops);
  let columns = createStopTimeColumns(Math.min(estimatedRowCount, LIMITS.largeTableRowCount));
  let rowCount = 0;
  let tripId: string | undefined;
  let tripIndex = -1;
  await feed.readRows("stop_times.txt", COLUMNS, (row) => {
    // The rows of a trip are nearly always adjacent, so its id is looked up once.
    if (row.getText("trip_id") !== tripId) {
      tripId = row.getText("trip_id");
      tripIndex = feed.resolveReference(row, "trip_id", trips.indexesById, "trips.txt") ?? -1;
      if (tripIndex >= 0)
        trips.trips[tripIndex].headsign ||= row.parseOptional("stop_headsign", parseGtfsText) ?? "";
    }
    if (tripIndex < 0) return;
    if (rowCount === columns.tripIndexes.length) columns = doubleCapacity(columns);
    columns.tripIndexes[rowCount] = tripIndex;
    columns.stopIndexes[rowCount] = findStopIndex(row);
    storeRow(columns, rowCount++, row);
  });
  return { columns, rowCount };
}

/** Returns the first fault in the sorted rows of one trip. */
function findFault(
  columns: StopTimeColumns,
  startRow: number,
  endRow: number,
): Omit<ImportIssue, "fileName"> | undefined {
  const { stopSequences, arrivalSeconds, departureSeconds, lineNumbers } = columns;
  let previousSeconds = 0;
  for (let row = startRow; row < endRow; row++) {
    const lineNumber = lineNumbers[row];
    if (row > startRow && stopSequences[row] === stopSequences[row - 1]) {
      const value = String(stopSequences[row]);
      return { lineNumber, column: "stop_sequence", value, reason: "is repeated in its trip" };
    }
    if (arrivalSeconds[row] === BLANK_TIME) {
      if (row > startRow && row < endRow - 1) continue;
      return { lineNumber, column: "arrival_time", reason: "is empty at a first or last stop" };
    }
    if (arrivalSeconds[row] < previousSeconds) {
      const value = formatGtfsTime(arrivalSeconds[row]);
      return { lineNumber, column: "arrival_time", value, reason: "is before the previous stop" };
    }
    if (departureSeconds[row] < arrivalSeconds[row]) {
      const value = formatGtfsTime(departureSeconds[row]);
      return { lineNumber, column: "departure_time", value, reason: "is before arrival_time" };
    }
    previousSeconds = departureSeconds[row];
  }
  return undefined;
}

function attachStopTimes(
  trip: NetworkTrip,
  columns: StopTimeColumns,
  startRow: number,
  endRow: number,
): void {
  trip.stopIndexes = columns.stopIndexes.subarray(startRow, endRow);
  trip.arrivalSeconds = columns.arrivalSeconds.subarray(startRow, endRow);
  trip.departureSeconds = columns.departureSeconds.subarray(startRow, endRow);
  trip.stopTimeFlags = columns.stopTimeFlags.subarray(startRow, endRow);
  const { stopSequences } = columns;
  if (stopSequences[startRow] !== 1 || stopSequences[endRow - 1] !== endRow - startRow)
    trip.stopSequences = stopSequences.subarray(startRow, endRow);
}

/** Fills in the stop times of `trips`. Returns the usable trips, and reports the others. */
export async function readStopTimes(
  feed: GtfsFeed,
  trips: TripTable,
  stops: StopTable,
): Promise<NetworkTrip[]> {
  const { columns, rowCount } = await readColumns(feed, trips, stops);
  const offsets = sortStopTimes(columns, rowCount, trips.trips.length);
  const usableTrips: NetworkTrip[] = [];
  for (const [tripId, tripIndex] of trips.indexesById) {
    if (tripIndex < 0) continue;
    const trip = trips.trips[tripIndex];
    const startRow = offsets[tripIndex];
    const endRow = offsets[tripIndex + 1];
    attachStopTimes(trip, columns, startRow, endRow);
    if (trip.stopIndexes.includes(-1)) continue;

    const fault = findFault(columns, startRow, endRow);
    if (fault) {
      feed.report.addSkip({ fileName: feed.getFileName("stop_times.txt"), ...fault });
    } else if (endRow - startRow < 2 || endRow - startRow > LIMITS.stopTimesPerTrip) {
      feed.report.addSkip({
        fileName: feed.getFileName("trips.txt"),
        lineNumber: trips.lineNumbers[tripIndex],
        column: "trip_id",
        value: tripId,
        reason: `does not have 2 to ${LIMITS.stopTimesPerTrip} rows in stop_times.txt`,
      });
    } else {
      interpolateBlankTimes(columns, startRow, endRow, stops.stops);
      usableTrips.push(trip);
    }
  }
  return usableTrips;
}
