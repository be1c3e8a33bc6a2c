import { Readable } from "node:stream";

import Papa from "papaparse";

import { ImportError } from "../report";
import { readTable } from "./readTable";
import { findMissingColumns, type TableColumns } from "./tableColumns";
import { TableRow } from "./TableRow";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROW_COUNT = 50;
const CHUNK_LENGTH = 65_536;

interface Layout {
  delimiter: string;
  titleRowCount: number;
}

/** The header is the first row with the most required columns, and then with the most cells. */
function findLayout<Column extends string>(text: string, columns: TableColumns<Column>): Layout {
  let layout = { delimiter: ",", titleRowCount: 0 };
  let minMissingCount = columns.required.length;
  let maxCellCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      preview: MAX_TITLE_ROW_COUNT + 1,
    });
    for (const [titleRowCount, cells] of data.entries()) {
      const missingCount = findMissingColumns(cells, columns).length;
      if ((missingCount - minMissingCount || maxCellCount - cells.length) >= 0) continue;
      layout = { delimiter, titleRowCount };
      minMissingCount = missingCount;
      maxCellCount = cells.length;
    }
  }
  return layout;
}

function* splitIntoChunks(text: string): Generator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH)
    yield bytes.subarray(offset, offset + CHUNK_LENGTH);
}

function isRepeatedHeader({ cells, header }: TableRow): boolean {
  return header.names.every((name, index) => name === cells[index]?.trim());
}

/**
 * Reads a table as a spreadsheet saves it: with any common delimiter, title rows above the header,
 * empty rows, and any letter case or spacing in the header. Whitespace in a cell is collapsed.
 */
export async function parseSpreadsheet<Column extends string>(
  content: string,
  fileName: string,
  columns: TableColumns<Column>,
): Promise<TableRow<Column>[]> {
  const text = content.normalize("NFC").replace(/\r\n?/g, "\n");
  if (!/[^\s,;|"]/.test(text)) throw new ImportError({ fileName, reason: "is empty" });
  const layout = findLayout(text, columns);
  const rows: TableRow<Column>[] = [];
  const input = Readable.from(splitIntoChunks(text), { objectMode: false });
  await readTable(input, { fileName, columns, ...layout }, (row) => {
    if (isRepeatedHeader(row)) return;
    rows.push(
      new TableRow(
        row.header,
        row.cells.map((cell) => cell.replace(/\s+/g, " ")),
        row.lineNumber,
      ),
    );
  });
  return rows;
}
