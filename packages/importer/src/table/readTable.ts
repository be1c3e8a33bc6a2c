import type { Readable } from "node:stream";

import { ImportError } from "../report";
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

/** An unquoted delimiter, such as a decimal comma, would shift every later value by one column. */
function assertCellCount({ cells, header, lineNumber }: TableRow, delimiter: string): void {
  if (cells.slice(header.names.length).every(isBlankCell)) return;
  throw new ImportError({
    fileName: header.fileName,
    lineNumber,
    value: cells.join(delimiter),
    reason: `has ${cells.length} values but the header has ${header.names.length}; quote any value that contains ${JSON.stringify(delimiter)}`,
  });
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
    if (!header) {
      header = parseHeader(cells, columns, { fileName, lineNumber });
      return;
    }
    const row = new TableRow(header, cells, lineNumber);
    if (cells.length > header.names.length) assertCellCount(row, delimiter);
    onRow(row);
  });
}
