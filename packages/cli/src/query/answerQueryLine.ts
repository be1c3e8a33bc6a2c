import {
  createErrorResult,
  type DatasetHandlers,
  type EndpointResult,
  invokeHandler,
} from "@thonder/backend/handlers";
import { ApiError, type EndpointName, formatSchemaError, instantSchema } from "@thonder/domain";
import * as z from "zod";

const querySchema = z.object({
  function: z.string(),
  now: instantSchema.optional(),
  request: z.unknown().default({}),
});
type Query = z.infer<typeof querySchema>;

const CALLER = { uid: "query", claims: {} };

function parseQuery(line: string): Query {
  try {
    return querySchema.parse(JSON.parse(line));
  } catch (error) {
    throw new ApiError(
      "invalid_request",
      error instanceof z.ZodError ? formatSchemaError(error) : "line is not valid JSON",
    );
  }
}

function runQuery<Name extends EndpointName>(
  handlers: DatasetHandlers,
  name: Name,
  { now, request }: Query,
): Promise<EndpointResult> {
  const handler = Object.hasOwn(handlers, name) ? handlers[name] : undefined;
  if (handler === undefined)
    throw new ApiError(
      "invalid_request",
      `function must be one of ${Object.keys(handlers).join(", ")}`,
    );
  return invokeHandler(name, handler, request, {
    caller: CALLER,
    nowMs: now === undefined ? Date.now() : Date.parse(now),
  });
}

/** Answers one JSON Lines query with one line of JSON. A bad line gets a 4xx answer. */
export async function answerQueryLine(handlers: DatasetHandlers, line: string): Promise<string> {
  const startMs = performance.now();
  let result: EndpointResult;
  try {
    const query = parseQuery(line);
    result = await runQuery(handlers, query.function as EndpointName, query);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    result = createErrorResult(error);
  }
  return JSON.stringify({ ...result, elapsedMs: Number((performance.now() - startMs).toFixed(3)) });
}
