import { OperatorError } from "./OperatorError";

/** Allows for a function's cold start on top of its own timeout. */
const TIMEOUT_MS = 30_000;
const MAX_QUOTED_BODY_LENGTH = 400;

/** Returns a 2xx response. An error omits the query string, which may hold a key. */
export async function sendRequest(url: string, init: RequestInit = {}): Promise<Response> {
  const [address] = url.split("?");
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (error: Error) => {
      throw new OperatorError(`${address} could not be reached: ${String(error.cause ?? error)}`);
    },
  );
  if (response.ok) return response;
  const body = (await response.text()).replace(/[\s\p{Cc}]+/gu, " ");
  throw new OperatorError(
    `${address} answered ${response.status}: ${body.slice(0, MAX_QUOTED_BODY_LENGTH)}`,
  );
}
