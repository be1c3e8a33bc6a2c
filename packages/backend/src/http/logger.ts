import { DatasetError } from "@thonder/transit";

/** Structured log fields. They never hold search text, positions or tokens. */
type LogFields = Record<string, string | number | boolean | undefined>;

export type Logger = Record<
  "info" | "warn" | "error",
  (message: string, fields: LogFields) => void
>;

/** A failure whose message holds no search text, position or token, so that it can be logged. */
export class ServerError extends Error {
  override readonly name = "ServerError";
}

/** Any other message may quote a request, as those of the runtime and of vendors' SDKs do. */
function hasLoggableMessage(error: Error): boolean {
  const isFirestoreError = "code" in error && typeof error.code === "number" && "metadata" in error;
  const isAuthError = "errorInfo" in error;
  return (
    error instanceof ServerError || error instanceof DatasetError || isFirestoreError || isAuthError
  );
}

function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error ? String(error.code) : undefined;
}

/** Returns the type, code and stack frames of `error`, and its message where that is safe to log. */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  return {
    errorName: error.name,
    errorCode: getErrorCode(error) ?? getErrorCode(error.cause),
    errorMessage: hasLoggableMessage(error) ? error.message : undefined,
    errorStack: error.stack
      ?.replace(error.message, "")
      .match(/^ +at .*$/gm)
      ?.join("\n"),
  };
}
