import { errorResponseSchema, formatSchemaError, truncateText } from "@thonder/domain";
import * as z from "zod";

/** Allows for a function's cold start on top of its own timeout. */
const TIMEOUT_MS = 30_000;
const MAX_QUOTED_BODY_LENGTH = 600;

/** Reads the cause from the error body of a function or of a Google API. */
const errorCauseSchema = z.union([
  errorResponseSchema.transform(({ code, message }) => `${message} (${code})`),
  z.object({ error: z.object({ message: z.string() }) }).transform(({ error }) => error.message),
]);

/** Omits the credentials and the query string, which may hold a key. */
function describeUrl(url: string): string {
  return url.split("?")[0].replace(/\/\/[^/]*@/, "//");
}

async function readErrorCause(response: Response): Promise<string> {
  const body = await response
    .clone()
    .json()
    .catch(() => null);
  const cause = errorCauseSchema.safeParse(body).data ?? (await response.text());
  return truncateText(cause.replace(/[\s\p{Cc}]+/gu, " "), MAX_QUOTED_BODY_LENGTH);
}

/** Returns a 2xx response, and rejects with the cause of any other. */
export async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  const address = describeUrl(url);
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (error: Error) => {
      const cause = String(error.cause ?? error).replaceAll(/https?:\/\/\S+/g, describeUrl);
      throw new Error(`${address} could not be reached: ${cause}`);
    },
  );
  if (response.ok) return response;
  throw new Error(`${address} answered ${response.status}: ${await readErrorCause(response)}`);
}

export async function fetchJson<Body>(
  url: string,
  schema: z.ZodType<Body>,
  init: RequestInit,
): Promise<Body> {
  const response = await sendRequest(url, init);
  const body = await response.json().catch(() => {
    throw new Error(`${describeUrl(url)} did not answer with JSON`);
  });
  const { data, error } = schema.safeParse(body);
  if (error)
    throw new Error(
      `${describeUrl(url)} answered with unexpected JSON: ${formatSchemaError(error)}`,
    );
  return data;
}
