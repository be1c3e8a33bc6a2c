/**
 * - `offline`: no connection, or sign-in failed.
 * - `timeout`: no complete response within `REQUEST_TIMEOUT_MS`.
 * - `server`: a 5xx status.
 * - `invalidResponse`: a body outside the contract, such as a Wi-Fi login page.
 * - `refused`: a 4xx status with an error code.
 */
export type RequestErrorKind = "offline" | "timeout" | "server" | "invalidResponse" | "refused";

export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly kind: RequestErrorKind;
  /** The `code` of the function's error response, if there was one. */
  readonly code: string | undefined;

  constructor(
    kind: RequestErrorKind,
    message: string,
    details: { code?: string; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.code = details.code;
  }
}

/** Returns whether the same request can succeed later: only a refusal can be final. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof RequestError) || error.kind !== "refused") return true;
  return error.code === "rate_limited" || error.code === "unauthenticated";
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof RequestError ? error.code : undefined;
}
