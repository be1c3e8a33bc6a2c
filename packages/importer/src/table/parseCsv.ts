import type { Readable } from "node:stream";

import Papa from "papaparse";

import { ImportError, toImportError } from "../report";
import { assertCountLimit, LIMITS } from "../sources";

interface CsvOptions {
  fileName: string;
  delimiter: string;
  maxRowCount: number;
}

function countLineBreaks(cells: readonly string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes("\n")) count += cell.split("\n").length - 1;
  return count;
}

/** Streams the records of UTF-8 `input` to `onRecord` in bounded memory, then closes `input`. */
export async function parseCsv(
  input: Readable,
  { fileName, delimiter, maxRowCount }: CsvOptions,
  onRecord: (cells: string[], lineNumber: number) => void,
): Promise<void> {
  let lineNumber = 1;
  let receivedLength = 0;
  // Only a quoted cell can span lines, so input without quotes is not scanned for line breaks.
  let hasQuotes = false;

  function readChunk({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    // An error past the last record belongs to an incomplete one, which is parsed again.
    const malformedIndex = errors[0]?.row ?? -1;
    for (let index = 0; index < data.length; index++) {
      if (index === malformedIndex) {
        const reason = 'has an unbalanced quotation mark; inside a quoted value, write it as ""';
        throw new ImportError({ fileName, lineNumber, value: data[index].join(delimiter), reason });
      }
      onRecord(data[index], lineNumber);
      lineNumber += hasQuotes ? 1 + countLineBreaks(data[index]) : 1;
    }
    assertCountLimit(fileName, lineNumber - 1, maxRowCount, "rows");
    if (receivedLength - meta.cursor > LIMITS.rowLength) {
      const reason = `row exceeds the limit of ${LIMITS.rowLength} characters; check for an unbalanced quotation mark`;
      throw new ImportError({ fileName, lineNumber, reason });
    }
  }

  try {
    await new Promise<void>((resolve, reject) => {
      input.setEncoding("utf8");
      input.on("data", (text: string) => {
        receivedLength += text.length;
        hasQuotes ||= text.includes('"');
      });
      input.on("error", (error) => reject(toImportError(error, fileName, "cannot be read")));
      Papa.parse<string[]>(input, {
        delimiter,
        // Reads LF, CRLF and a mixture of both: the CR is trimmed with the last cell.
        newline: "\n",
        // Fast mode calls String.split per row, which measures slower than the full parser.
        fastMode: false,
        beforeFirstChunk: (text) => text.replace(/^\uFEFF/, ""),
        chunk: readChunk,
        complete: () => resolve(),
        error: reject,
      });
    });
  } finally {
    input.destroy();
  }
}
