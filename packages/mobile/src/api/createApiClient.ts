import {
  buildEndpointRequest,
  type EndpointDefinition,
  type HttpRequestParts,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  endpoints,
  HTTP_STATUS_BY_ERROR_CODE,
  REQUEST_TIMEOUT_MS,
  SERVER_TIME_HEADER,
} from "@thonder/domain";
import pTimeout from "p-timeout";

import type { BackendConnection } from "@/services/BackendConnection";

import { decodeResponse } from "./decodeResponse";
import { RequestError } from "./RequestError";
import { roundUrlCoordinates } from "./roundUrlCoordinates";

/** Both methods reject only with a `RequestError`. */
export interface ApiClient {
  call: <Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
  ) => Promise<EndpointResponse<Name>>;
  /** Replaces the ID token, so that later calls carry new custom claims. */
  refreshToken: () => Promise<void>;
}

export interface ServerTimeSample {
  serverTimeMs: number;
  roundTripMs: number;
}

/** Runs `operation` under the request timeout, and reports a sign-in or network failure as `offline`. */
function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const result = operation(controller.signal).catch((cause: unknown) => {
    throw new RequestError("offline", "Sign-in or the network request failed", { cause });
  });
  return pTimeout(result, {
    milliseconds: REQUEST_TIMEOUT_MS,
    fallback: () => {
      controller.abort();
      throw new RequestError("timeout", `No response within ${REQUEST_TIMEOUT_MS} ms`);
    },
  });
}

export function createApiClient(
  { functionsUrl, getIdToken }: BackendConnection,
  onServerTime: (sample: ServerTimeSample) => void,
): ApiClient {
  async function sendRequest(
    { path, headers, ...request }: HttpRequestParts,
    idToken: string,
    signal: AbortSignal,
  ): Promise<Response> {
    const sentAtMs = Date.now();
    const response = await fetch(`${functionsUrl}/${path}`, {
      ...request,
      headers: { ...headers, Authorization: `Bearer ${idToken}` },
      signal,
    });
    const serverTimeMs = Date.parse(response.headers.get(SERVER_TIME_HEADER) ?? "");
    if (!Number.isNaN(serverTimeMs))
      onServerTime({ serverTimeMs, roundTripMs: Date.now() - sentAtMs });
    return response;
  }

  return {
    async call(name, input) {
      const endpoint: EndpointDefinition = endpoints[name];
      const request = buildEndpointRequest(
        name,
        endpoint.method === "GET" ? roundUrlCoordinates(input) : input,
      );
      const { status, bodyText } = await runWithTimeout(async (signal) => {
        let response = await sendRequest(request, await getIdToken(false), signal);
        if (response.status === HTTP_STATUS_BY_ERROR_CODE.unauthenticated) {
          response = await sendRequest(request, await getIdToken(true), signal);
        }
        return { status: response.status, bodyText: await response.text() };
      });
      return decodeResponse(endpoint.response, status, bodyText) as EndpointResponse<typeof name>;
    },
    async refreshToken() {
      await runWithTimeout(() => getIdToken(true));
    },
  };
}
