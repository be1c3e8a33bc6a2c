interface FlatRows {
  /** Row `i` occupies `values[offsets[i]]` up to `values[offsets[i + 1]]`. */
  offsets: Int32Array;
  values: Int32Array;
}

export function buildRowOffsets(rows: readonly { length: number }[]): Int32Array {
  const offsets = new Int32Array(rows.length + 1);
  rows.forEach((row, index) => (offsets[index + 1] = offsets[index] + row.length));
  return offsets;
}

/** Concatenates rows of integers into the offset and value columns of a section. */
export function flattenRows(rows: readonly ArrayLike<number>[]): FlatRows {
  const offsets = buildRowOffsets(rows);
  const values = new Int32Array(offsets[rows.length]);
  rows.forEach((row, index) => values.set(row, offsets[index]));
  return { offsets, values };
}

/** Turns `offsets`, which holds the length of row `i` at index `i + 1`, into row offsets in place. */
export function accumulateRowLengths(offsets: Int32Array): void {
  for (let index = 1; index < offsets.length; index++) offsets[index] += offsets[index - 1];
}
