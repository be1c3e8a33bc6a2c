import { errorResponseSchema, formatSchemaError } from "@thonder/domain";
import type { z } from "zod";

import { parseJson } from "@/lib/parseJson";

import { RequestError } from "./RequestError";

/** Returns the body as parsed by `schema`, or throws a `RequestError`. */
export function decodeResponse(schema: z.ZodType, status: number, bodyText: string): unknown {
  const body = parseJson(bodyText);
  if (status < 400) {
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    throw new RequestError("invalidResponse", formatSchemaError(result.error));
  }
  const { code, message = `HTTP status ${status}` } =
    errorResponseSchema.safeParse(body).data ?? {};
  if (status >= 500) throw new RequestError("server", message, { code });
  throw new RequestError(code === undefined ? "invalidResponse" : "refused", message, { code });
}
