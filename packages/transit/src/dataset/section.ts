import type { StringColumn } from "./StringColumn";

interface ColumnByType {
  uint8: Uint8Array;
  uint16: Uint16Array;
  int32: Int32Array;
  float32: Float32Array;
  float64: Float64Array;
  string: StringColumn;
}

export type ColumnType = keyof ColumnByType;

/** A named group of columns that is read as one unit. Columns may differ in length. */
export interface SectionDefinition {
  name: string;
  columns: Record<string, ColumnType>;
}

/** The columns of a section as the engine reads them. */
export type Section<Definition extends SectionDefinition> = {
  readonly [Name in keyof Definition["columns"]]: ColumnByType[Definition["columns"][Name]];
};

/** The columns of a section as the importer supplies them. */
export type SectionInput<Definition extends SectionDefinition> = {
  [Name in keyof Definition["columns"]]: Definition["columns"][Name] extends "string"
    ? readonly string[]
    : ArrayLike<number>;
};
