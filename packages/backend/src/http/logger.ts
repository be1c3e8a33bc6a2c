/** Structured log fields. They never hold search text, positions or tokens. */
type LogFields = Record<string, string | number | boolean | undefined>;

export type Logger = Record<
  "info" | "warn" | "error",
  (message: string, fields: LogFields) => void
>;

/** Returns the type, code and stack frames of `error`. Its message may quote input, so is omitted. */
export function describeError(error: unknown): LogFields {
  if (!(error instanceof Error)) return { errorName: typeof error };
  return {
    errorName: error.name,
    errorCode: "code" in error ? String(error.code) : undefined,
    errorStack: error.stack?.replace(error.message, ""),
  };
}
