import { accumulateRowLengths } from "../columns/flattenRows";

/** Marks a blank `arrival_time` or `departure_time`. */
export const BLANK_TIME = -1;

/** The rows of `stop_times.txt`, one typed array per field. */
export interface StopTimeColumns {
  tripIndexes: Int32Array;
  stopSequences: Int32Array;
  stopIndexes: Int32Array;
  arrivalSeconds: Int32Array;
  departureSeconds: Int32Array;
  stopTimeFlags: Uint8Array;
  /** `shape_dist_traveled`, or NaN. */
  shapeDistances: Float32Array;
  lineNumbers: Int32Array;
}

export function createStopTimeColumns(capacity: number): StopTimeColumns {
  return {
    tripIndexes: new Int32Array(capacity),
    stopSequences: new Int32Array(capacity),
    stopIndexes: new Int32Array(capacity),
    arrivalSeconds: new Int32Array(capacity),
    departureSeconds: new Int32Array(capacity),
    stopTimeFlags: new Uint8Array(capacity),
    shapeDistances: new Float32Array(capacity),
    lineNumbers: new Int32Array(capacity),
  };
}

const COLUMN_NAMES = Object.keys(createStopTimeColumns(0)) as (keyof StopTimeColumns)[];

export function doubleCapacity(columns: StopTimeColumns): StopTimeColumns {
  const grownColumns = createStopTimeColumns(columns.tripIndexes.length * 2);
  for (const name of COLUMN_NAMES) grownColumns[name].set(columns[name]);
  return grownColumns;
}

/**
 * Sorts the first `rowCount` rows in place by trip, then by `stop_sequence`. Returns the offsets:
 * the rows of trip `i` lie from `offsets[i]` up to `offsets[i + 1]`.
 */
export function sortStopTimes(
  columns: StopTimeColumns,
  rowCount: number,
  tripCount: number,
): Int32Array {
  const { tripIndexes, stopSequences } = columns;
  const offsets = new Int32Array(tripCount + 1);
  let isSorted = true;
  for (let row = 0; row < rowCount; row++) {
    offsets[tripIndexes[row] + 1]++;
    if (
      row > 0 &&
      (tripIndexes[row] - tripIndexes[row - 1] || stopSequences[row] - stopSequences[row - 1]) < 0
    )
      isSorted = false;
  }
  accumulateRowLengths(offsets);
  if (isSorted) return offsets;

  const sortOrder = new Int32Array(rowCount);
  const nextOffsets = offsets.slice();
  for (let row = 0; row < rowCount; row++) sortOrder[nextOffsets[tripIndexes[row]]++] = row;
  const compareSequences = (a: number, b: number): number => stopSequences[a] - stopSequences[b];
  for (let tripIndex = 0; tripIndex < tripCount; tripIndex++) {
    const rows = sortOrder.subarray(offsets[tripIndex], offsets[tripIndex + 1]);
    if (rows.some((row, index) => index > 0 && compareSequences(rows[index - 1], row) > 0))
      rows.sort(compareSequences);
  }
  for (const name of COLUMN_NAMES) {
    const column = columns[name];
    const unsortedColumn = column.slice(0, rowCount);
    for (let row = 0; row < rowCount; row++) column[row] = unsortedColumn[sortOrder[row]];
  }
  return offsets;
}
