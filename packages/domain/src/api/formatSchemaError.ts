import type * as z from "zod";

const MAX_ISSUE_COUNT = 5;

/** Returns one line that names the path and cause of the first issues in `error`. */
export function formatSchemaError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ");
}
