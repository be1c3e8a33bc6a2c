import {
  buildEndpointRequest,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
  endpoints,
} from "@thonder/domain";

import { sendRequest } from "./sendRequest";

export interface FunctionsClient {
  /** Throws an `OperatorError` when the function refuses or cannot be reached. */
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
      const response = await sendRequest(`${functionsUrl}/${path}`, {
        ...init,
        headers: { ...headers, Authorization: `Bearer ${await getIdToken()}` },
      });
      return endpoints[name].response.parse(await response.json()) as EndpointResponse<typeof name>;
    },
  };
}
