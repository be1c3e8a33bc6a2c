import {
  ApiError,
  type EndpointName,
  type EndpointRequest,
  endpoints,
  formatSchemaError,
  HTTP_STATUS_BY_ERROR_CODE,
} from "@thonder/domain";

import type { EndpointHandler, RequestContext } from "./endpointHandler";

export interface EndpointResult {
  status: number;
  body: unknown;
}

export function createErrorResult({ code, message }: ApiError): EndpointResult {
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], body: { code, message } };
}

/** Validates `input` against the schema of endpoint `name`, then calls `handler`. */
export async function invokeHandler<Name extends EndpointName>(
  name: Name,
  handler: EndpointHandler<Name>,
  input: unknown,
  context: RequestContext,
): Promise<EndpointResult> {
  const parsed = endpoints[name].request.safeParse(input);
  if (!parsed.success) throw new ApiError("invalid_request", formatSchemaError(parsed.error));
  return { status: 200, body: await handler(parsed.data as EndpointRequest<Name>, context) };
}
