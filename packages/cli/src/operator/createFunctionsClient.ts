import {
  buildEndpointRequest,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  endpoints,
} from "@thonder/domain";

import { fetchJson } from "./sendRequest";

export interface FunctionsClient {
  /** Rejects when the function refuses or cannot be reached. */
  call<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
  ): Promise<EndpointResponse<Name>>;
}

export function createFunctionsClient(
  functionsUrl: string,
  getIdToken: () => Promise<string>,
): FunctionsClient {
  return {
    async call(name, input) {
      const { path, headers, ...init } = buildEndpointRequest(name, input);
      const body = await fetchJson<unknown>(`${functionsUrl}/${path}`, endpoints[name].response, {
        ...init,
        headers: { ...headers, Authorization: `Bearer ${await getIdToken()}` },
      });
      return body as EndpointResponse<typeof name>;
    },
  };
}
