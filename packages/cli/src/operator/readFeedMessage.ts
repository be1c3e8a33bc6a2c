import { createReadStream } from "node:fs";

import { MAX_FEED_MESSAGE_BYTES } from "@thonder/domain";
import { getStreamAsBuffer, MaxBufferError } from "get-stream";

import { sendRequest } from "./sendRequest";

/** Reads a file or an HTTP(S) URL, stopping at the size that `publishRealtimeFeed` accepts. */
export async function readFeedMessage(
  location: string,
  headers: [name: string, value: string][],
): Promise<Uint8Array> {
  const stream = /^https?:\/\//i.test(location)
    ? (await sendRequest(location, { headers })).body
    : createReadStream(location);
  if (stream === null) throw new Error("feed response has no body");
  try {
    // Copied, since `fetch` refuses a body that is backed by a resizable buffer.
    return new Uint8Array(await getStreamAsBuffer(stream, { maxBuffer: MAX_FEED_MESSAGE_BYTES }));
  } catch (error) {
    if (!(error instanceof MaxBufferError)) throw error;
    throw new Error(`feed message exceeds the limit of ${MAX_FEED_MESSAGE_BYTES} bytes`);
  }
}
