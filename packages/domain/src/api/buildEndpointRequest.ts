import type { EndpointDefinition } from "./endpointDefinition";
import { type EndpointInput, type EndpointName, endpoints } from "./endpoints";

export interface HttpRequestParts {
  method: EndpointDefinition["method"];
  /** The path and query string, relative to the functions' base URL. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Encodes `input` as the HTTP request of endpoint `name`. */
export function buildEndpointRequest<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
): HttpRequestParts {
  const { method, path: pathTemplate, binaryBodyField }: EndpointDefinition = endpoints[name];
  if (method === "POST" && binaryBodyField === undefined) {
    return {
      method,
      path: pathTemplate,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(input),
    };
  }

  const fields = input as Record<string, unknown>;
  const encodeField = (field: string): string =>
    encodeURIComponent(String(fields[field]).replace(/\p{Surrogate}/gu, "\uFFFD"));
  const [functionName, ...pathFields] = pathTemplate.split("/:");
  const query = Object.keys(fields)
    .filter(
      (field) =>
        fields[field] !== undefined && field !== binaryBodyField && !pathFields.includes(field),
    )
    .map((field) => `${field}=${encodeField(field)}`)
    .join("&");
  const path = [functionName, ...pathFields.map(encodeField)].join("/") + (query && `?${query}`);
  if (binaryBodyField === undefined) return { method, path, headers: {} };
  return {
    method,
    path,
    headers: { "Content-Type": "application/octet-stream" },
    body: fields[binaryBodyField] as Uint8Array<ArrayBuffer>,
  };
}
