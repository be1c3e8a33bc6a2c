import type { Readable } from "node:stream";

import { toImportError } from "../report";
import { assertCountLimit } from "../sources";

const LINE_FEED = 0x0a;

/** Refuses a table with too many lines without parsing or storing any of them. */
export async function assertLineCount(
  input: Readable,
  fileName: string,
  maxLineCount: number,
): Promise<void> {
  let lineCount = 0;
  try {
    for await (const chunk of input as AsyncIterable<Buffer>) {
      for (let index = 0; index < chunk.length; index++)
        if (chunk[index] === LINE_FEED) lineCount++;
      assertCountLimit(fileName, lineCount, maxLineCount, "rows");
    }
  } catch (error) {
    throw toImportError(error, fileName, "cannot be read");
  }
}
