import type { IncomingMessage, ServerResponse } from "node:http";
import { gzipSync } from "node:zlib";

import Negotiator from "negotiator";

import type { EndpointResult } from "./invokeHandler";

const MIN_COMPRESSED_BYTES = 1024;
/** Within 10% of the default level's size on plan responses, in under half the time. */
const GZIP_LEVEL = 4;

export function sendJson(
  request: IncomingMessage,
  response: ServerResponse,
  { status, body }: EndpointResult,
): void {
  let payload = Buffer.from(JSON.stringify(body));
  if (payload.length >= MIN_COMPRESSED_BYTES && new Negotiator(request).encoding(["gzip"])) {
    payload = gzipSync(payload, { level: GZIP_LEVEL });
    response.setHeader("Content-Encoding", "gzip");
  }
  response.writeHead(status, {
    "Content-Type": "application/json; charset=utf-8",
    "Content-Length": payload.length,
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
  });
  response.end(payload);
}
