import { DatasetError } from "@thonder/transit";

import type { LogFields } from "./logger";
import { ServerError } from "./ServerError";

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
