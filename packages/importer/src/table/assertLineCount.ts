import type { Readable } from "node:stream";

import { toImportError } from "../report";
import { assertCountLimit } from "../sources";

const LINE_FEED = 0x0a;

function countLineFeeds(bytes: Uint8Array): number {
  let count = 0;
  for (let index = 0; index < bytes.length; index++) if (bytes[index] === LINE_FEED) count++;
  return count;
}

/** Refuses a table with too many lines without parsing or storing any of them. */
export async function assertLineCount(
  input: Readable,
  fileName: string,
  maxLineCount: number,
): Promise<void> {
  let lineCount = 0;
  try {
    for await (const chunk of input as AsyncIterable<Buffer>) {
      lineCount += countLineFeeds(chunk);
      assertCountLimit(fileName, lineCount, maxLineCount, "rows");
    }
  } catch (error) {
    throw toImportError(error, fileName, "cannot be read");
  }
}
