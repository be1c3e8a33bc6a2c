import type { ServerResponse } from "node:http";

import {
  ApiError,
  DEFAULT_REQUESTS_PER_MINUTE,
  type EndpointDefinition,
  type EndpointName,
  endpoints,
  type ErrorResponse,
  formatInstant,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from "@thonder/domain";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

import type { Clock } from "../clock/clock";
import { describeError } from "../logging/describeError";
import type { Logger } from "../logging/logger";
import { authorizeCaller, type IdTokenVerifier } from "./authorizeCaller";
import type { EndpointHandler } from "./endpointHandler";
import { createErrorResult, type EndpointResult, invokeHandler } from "./invokeHandler";
import { type BufferedRequest, readRequestInput } from "./readRequestInput";
import { sendJson } from "./sendJson";

export interface RequestListenerDependencies {
  clock: Clock;
  logger: Logger;
  verifyIdToken: IdTokenVerifier;
}

export type RequestListener = (request: BufferedRequest, response: ServerResponse) => Promise<void>;

/** Wraps `handler` in the checks that every endpoint shares: token, role, rate, size and schema. */
export function createRequestListener<Name extends EndpointName>(
  name: Name,
  handler: EndpointHandler<Name>,
  { clock, logger, verifyIdToken }: RequestListenerDependencies,
): RequestListener {
  const endpoint: EndpointDefinition = endpoints[name];
  const { requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE } = endpoint;
  const rateLimiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  async function processRequest(
    request: BufferedRequest,
    response: ServerResponse,
  ): Promise<EndpointResult> {
    const [caller, nowMs] = await Promise.all([
      authorizeCaller(request.headers.authorization, endpoint.role, verifyIdToken),
      clock.getNowMs(),
    ]);
    response.setHeader(SERVER_TIME_HEADER, formatInstant(nowMs));
    await rateLimiter.consume(caller.uid).catch(({ msBeforeNext }: RateLimiterRes) => {
      response.setHeader("Retry-After", Math.ceil(msBeforeNext / SECOND_MS));
      throw new ApiError(
        "rate_limited",
        `caller exceeded ${requestsPerMinute} requests per minute`,
      );
    });
    return invokeHandler(name, handler, readRequestInput(request, endpoint), { caller, nowMs });
  }

  function convertError(error: unknown): EndpointResult {
    if (error instanceof ApiError) return createErrorResult(error);
    logger.error("request failed", { endpoint: name, ...describeError(error) });
    return createErrorResult(new ApiError("internal", "internal server error"));
  }

  return async (request, response) => {
    const startMs = performance.now();
    response.setHeader("Access-Control-Expose-Headers", `${SERVER_TIME_HEADER}, Retry-After`);
    const result = await processRequest(request, response).catch(convertError);
    logger.info("request completed", {
      endpoint: name,
      status: result.status,
      code: (result.body as Partial<ErrorResponse>).code,
      elapsedMs: Math.round(performance.now() - startMs),
    });
    if (result.status === 401) response.setHeader("WWW-Authenticate", "Bearer");
    if (result.status === 405) response.setHeader("Allow", endpoint.method);
    sendJson(request, response, result);
  };
}
