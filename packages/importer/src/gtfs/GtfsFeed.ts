import { posix } from "node:path";

import { type BuildReport, ImportError } from "../report";
import { assertByteLimit, LIMITS } from "../sources";
import {
  assertLineCount,
  type CellParser,
  readTable,
  type TableColumns,
  type TableRow,
} from "../table";
import type { FeedEntries } from "./listFeedEntries";

const REQUIRED_TABLES = [
  ["stop_times.txt"],
  ["agency.txt"],
  ["stops.txt"],
  ["routes.txt"],
  ["trips.txt"],
  ["calendar.txt", "calendar_dates.txt"],
];
const LARGE_TABLES = ["stop_times.txt", "shapes.txt", "calendar_dates.txt"];

/** A row with the columns that `Columns` lists. */
export type RowOf<Columns extends { required: readonly string[]; optional: readonly string[] }> =
  TableRow<Columns["required"][number] | Columns["optional"][number]>;

/** The tables of one open feed, and the rules that all of its table readers share. */
export class GtfsFeed {
  readonly sourceId: string;
  readonly name: string;
  readonly report: BuildReport;
  private readonly entries: FeedEntries;

  constructor(sourceId: string, name: string, entries: FeedEntries, report: BuildReport) {
    this.sourceId = sourceId;
    this.name = name;
    this.report = report;
    this.entries = entries;
    for (const alternatives of REQUIRED_TABLES) {
      if (!alternatives.some((tableName) => entries.has(tableName)))
        throw new ImportError({ fileName: name, reason: `has no ${alternatives.join(" or ")}` });
    }
    const unpackedBytes = [...entries.values()].reduce(
      (total, { byteCount }) => total + byteCount,
      0,
    );
    assertByteLimit(name, unpackedBytes, LIMITS.unpackedBytes, "unpacked size");
  }

  /** Returns the dataset-wide form of an id in this feed. */
  qualifyId(id: string): string {
    return `${this.sourceId}:${id}`;
  }

  getFileName(tableName: string): string {
    return posix.join(this.name, tableName);
  }

  getByteCount(tableName: string): number {
    return this.entries.get(tableName)?.byteCount ?? 0;
  }

  /** Streams the rows of a table. An absent table has no rows. */
  async readRows<Column extends string>(
    tableName: string,
    columns: TableColumns<Column>,
    onRow: (row: TableRow<Column>) => void,
  ): Promise<void> {
    const entry = this.entries.get(tableName);
    if (!entry) return;
    const fileName = this.getFileName(tableName);
    const maxRowCount = LARGE_TABLES.includes(tableName)
      ? LIMITS.largeTableRowCount
      : LIMITS.rowCount;
    if (entry.byteCount > 2 * maxRowCount)
      await assertLineCount(entry.openStream(), fileName, maxRowCount);
    await readTable(entry.openStream(), { fileName, columns, maxRowCount }, onRow);
  }

  /** Parses a value that the timetable works without: an invalid one is reported and left out. */
  parseOrIgnore<Column extends string, Value>(
    row: TableRow<Column>,
    column: NoInfer<Column>,
    parseCell: CellParser<Value | null>,
  ): Value | null {
    return this.report.readOrSkip(() => row.parseOptional(column, parseCell)) ?? null;
  }

  /** Returns true, and reports the row, if `definitions` already has its id. */
  skipDuplicate<Column extends string>(
    row: TableRow<Column>,
    column: NoInfer<Column>,
    definitions: ReadonlyMap<string, unknown>,
  ): boolean {
    const isDuplicate = definitions.has(row.getText(column));
    if (isDuplicate)
      this.report.addSkip(row.createIssue(column, "is already defined on an earlier line"));
    return isDuplicate;
  }

  /** Returns what a foreign key refers to. If `tableName` lacks it, reports the row. */
  resolveReference<Column extends string, Value>(
    row: TableRow<Column>,
    column: NoInfer<Column>,
    definitions: ReadonlyMap<string, Value>,
    tableName: string,
  ): Value | undefined {
    const value = definitions.get(row.getText(column));
    if (value === undefined) {
      const reason = row.getText(column) === "" ? "is empty" : `is not defined in ${tableName}`;
      this.report.addSkip(row.createIssue(column, reason));
    }
    return value;
  }
}
