import { ImportError, quoteValue } from "../report";
import type { TableHeader } from "./TableRow";

export interface TableColumns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
  /** The header names that a column may have, best first. The default is the column's own name. */
  headerNames?: Partial<Record<NoInfer<Column>, readonly string[]>>;
}

/** Returns a key that ignores letter case, spacing and punctuation: "Day return" is "dayreturn". */
export function normalizeLabel(label: string): string {
  return label
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

function getHeaderNames<Column extends string>(
  columns: TableColumns<Column>,
  column: Column,
): readonly string[] {
  return columns.headerNames?.[column] ?? [column];
}

function findColumnIndex(labels: readonly string[], headerNames: readonly string[]): number {
  return (
    headerNames.map((name) => labels.indexOf(normalizeLabel(name))).find((index) => index >= 0) ??
    -1
  );
}

export function findMissingColumns<Column extends string>(
  cells: readonly string[],
  columns: TableColumns<Column>,
): Column[] {
  const labels = cells.map(normalizeLabel);
  return columns.required.filter(
    (column) => findColumnIndex(labels, getHeaderNames(columns, column)) < 0,
  );
}

/** Returns why a header was not split into its columns, if that is what happened. */
function findFormatFault(names: readonly string[]): string | undefined {
  if (names.some((name) => name.includes("\r")))
    return "has CR line endings; save the file with LF or CRLF";
  const delimiter = names.length === 1 ? /[;\t|]/.exec(names[0])?.[0] : undefined;
  return delimiter && `is separated by ${quoteValue(delimiter)}; expected commas`;
}

/** Locates `columns` in a header row. Throws if one is missing or appears twice. */
export function parseHeader<Column extends string>(
  cells: readonly string[],
  columns: TableColumns<Column>,
  location: { fileName: string; lineNumber: number },
): TableHeader<Column> {
  const names = cells.map((cell) => cell.trim());
  const missingNames = findMissingColumns(cells, columns).map((column) =>
    getHeaderNames(columns, column).map(quoteValue).join(" or "),
  );
  if (missingNames.length > 0) {
    const reason = findFormatFault(names) ?? `has no column ${missingNames.join(", ")}`;
    throw new ImportError({ ...location, column: "header", value: names.join(","), reason });
  }

  const labels = cells.map(normalizeLabel);
  const entries = [...columns.required, ...(columns.optional ?? [])].map((column) => {
    const index = findColumnIndex(labels, getHeaderNames(columns, column));
    if (index >= 0 && labels.lastIndexOf(labels[index]) !== index)
      throw new ImportError({
        ...location,
        column: "column",
        value: names[index],
        reason: "appears twice",
      });
    return [column, index];
  });
  return { fileName: location.fileName, names, columnIndexes: Object.fromEntries(entries) };
}
