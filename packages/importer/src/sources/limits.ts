import { ImportError } from "../report";

const MEBIBYTE = 2 ** 20;

/** Input limits; docs/data-sources.md lists them. */
export const LIMITS = {
  sourcesFileBytes: MEBIBYTE,
  /** Any source file or download. */
  fileBytes: 2048 * MEBIBYTE,
  /** A text file that is read whole: a spreadsheet or GeoJSON. */
  textFileBytes: 256 * MEBIBYTE,
  /** All tables of one GTFS feed. */
  unpackedBytes: 16_384 * MEBIBYTE,
  zipEntryCount: 1000,
  rowLength: MEBIBYTE,
  rowCount: 5_000_000,
  /** `stop_times.txt`, `shapes.txt` and `calendar_dates.txt`. */
  largeTableRowCount: 100_000_000,
  /** Leaves room for the source id and a start time within the 256 characters of an API id. */
  idLength: 200,
  stopTimesPerTrip: 2000,
  /** The sum over a feed's services of the days from first to last date. */
  serviceDayCount: 500_000_000,
} as const;

export function formatByteCount(byteCount: number): string {
  return byteCount < MEBIBYTE
    ? `${Math.ceil(byteCount / 1024)} KiB`
    : `${Number((byteCount / MEBIBYTE).toFixed(1))} MiB`;
}

export function assertByteLimit(
  fileName: string,
  byteCount: number,
  maxByteCount: number,
  label = "size",
): void {
  if (byteCount <= maxByteCount) return;
  throw new ImportError({
    fileName,
    reason: `${label} of ${formatByteCount(byteCount)} exceeds the limit of ${formatByteCount(maxByteCount)}`,
  });
}

export function assertCountLimit(
  fileName: string,
  count: number,
  maxCount: number,
  label: string,
): void {
  if (count > maxCount)
    throw new ImportError({ fileName, reason: `exceeds the limit of ${maxCount} ${label}` });
}
