const MAX_PRINTED_VALUE_LENGTH = 80;

/** A fault in an input file. It prints as `<fileName> line <n>: <column> "<value>" <reason>`. */
export interface ImportIssue {
  fileName: string;
  lineNumber?: number;
  /** The 1-based number of a GeoJSON feature, which has no line of its own. */
  featureNumber?: number;
  column?: string;
  value?: string;
  /** Does not repeat `value`, so that the report can group issues by reason. */
  reason: string;
}

/** Returns `value` shortened and quoted, with control characters escaped. */
export function quoteValue(value: string): string {
  return JSON.stringify(
    value.length > MAX_PRINTED_VALUE_LENGTH
      ? `${value.slice(0, MAX_PRINTED_VALUE_LENGTH)}…`
      : value,
  );
}

export function formatImportIssue({
  fileName,
  lineNumber,
  featureNumber,
  column,
  value,
  reason,
}: ImportIssue): string {
  let location = fileName;
  if (lineNumber !== undefined) location += ` line ${lineNumber}`;
  if (featureNumber !== undefined) location += ` feature ${featureNumber}`;
  const parts = [column, value === undefined ? undefined : quoteValue(value), reason];
  return `${location}: ${parts.filter((part) => part !== undefined).join(" ")}`;
}

/** An input fault that the operator can fix. Any other error from the importer is a defect. */
export class ImportError extends Error {
  override readonly name = "ImportError";
  readonly issue: ImportIssue;

  constructor(issue: ImportIssue, options?: ErrorOptions) {
    super(formatImportIssue(issue), options);
    this.issue = issue;
  }
}

/** Converts a file system, network or library error. An `ImportError` is returned unchanged. */
export function toImportError(error: unknown, fileName: string, reason: string): ImportError {
  if (error instanceof ImportError) return error;
  const detail = error instanceof Error ? error.message : String(error);
  return new ImportError({ fileName, reason: `${reason}: ${detail}` }, { cause: error });
}
