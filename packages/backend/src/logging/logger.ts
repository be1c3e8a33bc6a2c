/** Structured log fields. They never hold search text, positions or tokens. */
export type LogFields = Record<string, string | number | boolean | undefined>;

export type Logger = Record<
  "info" | "warn" | "error",
  (message: string, fields: LogFields) => void
>;
