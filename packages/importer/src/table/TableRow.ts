import { ImportError, type ImportIssue } from "../report";

/** The result of a cell parser for text that it refuses. `reason` follows the quoted value. */
export class InvalidCell {
  readonly reason: string;

  constructor(reason: string) {
    this.reason = reason;
  }
}

/** Converts trimmed, non-empty cell text. */
export type CellParser<Value> = (text: string) => Value | InvalidCell;

export interface TableHeader<Column extends string> {
  fileName: string;
  /** The header cells as the file spells them. */
  names: readonly string[];
  /** -1 for an optional column that the file lacks. */
  columnIndexes: Readonly<Record<Column, number>>;
}

/** One data row. Its methods throw an `ImportError` that names the file, line, column and value. */
export class TableRow<Column extends string = string> {
  readonly header: TableHeader<Column>;
  readonly cells: readonly string[];
  readonly lineNumber: number;

  constructor(header: TableHeader<Column>, cells: readonly string[], lineNumber: number) {
    this.header = header;
    this.cells = cells;
    this.lineNumber = lineNumber;
  }

  /** Returns the trimmed text of a cell; empty when the cell or its column is absent. */
  getText(column: Column): string {
    const index = this.header.columnIndexes[column];
    return index >= 0 && index < this.cells.length ? this.cells[index].trim() : "";
  }

  requireText(column: Column): string {
    const text = this.getText(column);
    if (text === "") throw this.createError(column, "is empty");
    return text;
  }

  parse<Value>(column: Column, parseCell: CellParser<Value>): Value {
    const value = this.parseOptional(column, parseCell);
    if (value === undefined) throw this.createError(column, "is empty");
    return value;
  }

  /** Returns undefined for an empty cell. */
  parseOptional<Value>(column: Column, parseCell: CellParser<Value>): Value | undefined {
    const text = this.getText(column);
    if (text === "") return undefined;
    const value = parseCell(text);
    if (value instanceof InvalidCell) throw this.createError(column, value.reason);
    return value;
  }

  createIssue(column: Column, reason: string): ImportIssue {
    const { fileName, names, columnIndexes } = this.header;
    return {
      fileName,
      lineNumber: this.lineNumber,
      column: names[columnIndexes[column]] ?? column,
      value: this.getText(column) || undefined,
      reason,
    };
  }

  createError(column: Column, reason: string): ImportError {
    return new ImportError(this.createIssue(column, reason));
  }
}
