import type * as z from "zod";

/** Custom claims that only the Admin SDK sets: a token carries `{ [role]: true }`. */
export const ROLES = ["operator", "ticketMachine"] as const;
export type Role = (typeof ROLES)[number];

export interface EndpointDefinition {
  summary: string;
  method: "GET" | "POST";
  /** The function name, then one `/:field` segment for each request field carried in the path. */
  path: string;
  /** Parses the query string of a GET or the JSON body of a POST, merged with the path fields. */
  request: z.ZodType;
  response: z.ZodType;
  /** The role that the caller needs in addition to a valid ID token. */
  role?: Role;
  /** The request field that receives the raw body bytes; other fields then come from the query. */
  binaryBodyField?: string;
  /** Overrides `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Overrides `DEFAULT_REQUESTS_PER_MINUTE`. */
  requestsPerMinute?: number;
}

export type EndpointTable = Record<string, EndpointDefinition>;

export const FUNCTIONS_REGION = "europe-west2";
export const REQUEST_TIMEOUT_MS = 10_000;
export const DEFAULT_MAX_BODY_BYTES = 32 * 1024;
/** Per uid, function and instance. */
export const DEFAULT_REQUESTS_PER_MINUTE = 300;
/** Response header that carries the server's clock as an ISO 8601 instant. */
export const SERVER_TIME_HEADER = "X-Server-Time";
