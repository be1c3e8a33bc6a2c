import type { IncomingMessage } from "node:http";
import { parse as parseQueryString, unescape as decodeSegment } from "node:querystring";
import { toUSVString } from "node:util";

import { ApiError, DEFAULT_MAX_BODY_BYTES, type EndpointDefinition } from "@thonder/domain";

/** A request whose body the platform has already read. `url` is relative to the function. */
export type BufferedRequest = IncomingMessage & { rawBody?: Buffer };

/** A JSON escape can encode a lone surrogate, which UTF-8, and so Firestore, cannot hold. */
function parseJsonBody(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString(), (_key, value) =>
      typeof value === "string" ? toUSVString(value) : value,
    );
  } catch {
    throw new ApiError("invalid_request", "request body is not valid JSON");
  }
}

function readUrlFields(url: string, pathTemplate: string): Record<string, unknown> {
  const [path, ...queryParts] = url.split("?");
  const segments = path.split("/").filter(Boolean).map(decodeSegment);
  const pathFields = pathTemplate
    .split("/:")
    .slice(1)
    .map((field, index) => [field, segments[index]]);
  return { ...parseQueryString(queryParts.join("?")), ...Object.fromEntries(pathFields) };
}

/** Returns the unvalidated input of `request`, after checking its method and size. */
export function readRequestInput(request: BufferedRequest, endpoint: EndpointDefinition): unknown {
  const { method, path, binaryBodyField, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = endpoint;
  const { url = "", rawBody = Buffer.alloc(0) } = request;
  if (request.method !== method)
    throw new ApiError("method_not_allowed", `method must be ${method}`);
  if (rawBody.length > maxBodyBytes) {
    throw new ApiError(
      "payload_too_large",
      `request body has ${rawBody.length} bytes, the limit is ${maxBodyBytes}`,
    );
  }
  if (binaryBodyField !== undefined)
    return { ...readUrlFields(url, path), [binaryBodyField]: rawBody };
  return method === "GET" ? readUrlFields(url, path) : parseJsonBody(rawBody);
}
