import type { Readable } from "node:stream";

import { LIMITS } from "../sources";
import { parseCsv } from "./parseCsv";
import { parseHeader, type TableColumns } from "./tableColumns";
import { type TableHeader, TableRow } from "./TableRow";

export interface TableOptions<Column extends string> {
  fileName: string;
  columns: TableColumns<Column>;
  delimiter?: string;
  /** The number of records above the header to ignore. */
  titleRowCount?: number;
  maxRowCount?: number;
}

function isBlankCell(cell: string): boolean {
  return cell.trim() === "";
}

/** Streams the non-empty data rows of a CSV table to `onRow`. */
export async function readTable<Column extends string>(
  input: Readable,
  options: TableOptions<Column>,
  onRow: (row: TableRow<Column>) => void,
): Promise<void> {
  const {
    fileName,
    columns,
    delimiter = ",",
    titleRowCount = 0,
    maxRowCount = LIMITS.rowCount,
  } = options;
  let header: TableHeader<Column> | undefined;
  let recordCount = 0;
  await parseCsv(input, { fileName, delimiter, maxRowCount }, (cells, lineNumber) => {
    if (recordCount++ < titleRowCount || cells.every(isBlankCell)) return;
    if (header) onRow(new TableRow(header, cells, lineNumber));
    else header = parseHeader(cells, columns, { fileName, lineNumber });
  });
}
