const decoder = new TextDecoder("utf-8", { ignoreBOM: true });

/** A list of strings stored as UTF-8 bytes and decoded one at a time. */
export class StringColumn {
  readonly length: number;
  /** String `index` occupies `bytes[offsets[index]]` up to `bytes[offsets[index + 1]]`. */
  readonly offsets: Uint32Array;
  readonly bytes: Uint8Array;

  constructor(offsets: Uint32Array, bytes: Uint8Array) {
    this.length = offsets.length - 1;
    this.offsets = offsets;
    this.bytes = bytes;
  }

  get(index: number): string {
    return decoder.decode(this.bytes.subarray(this.offsets[index], this.offsets[index + 1]));
  }

  /** Returns the index of `value`, or -1. `sortOrder` is the result of `buildSortOrder`. */
  findIndex(value: string, sortOrder: Int32Array): number {
    let low = 0;
    let high = sortOrder.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const candidate = this.get(sortOrder[middle]);
      if (candidate === value) return sortOrder[middle];
      if (candidate < value) low = middle + 1;
      else high = middle;
    }
    return -1;
  }
}

/** Returns the indexes of `values` in ascending UTF-16 code unit order. */
export function buildSortOrder(values: readonly string[]): Int32Array {
  // An array's sort, unlike a typed array's, is linear on the sorted runs that ids come in.
  const indexes = values.map((_value, index) => index);
  return new Int32Array(
    indexes.sort((a, b) => (values[a] < values[b] ? -1 : Number(values[a] !== values[b]))),
  );
}
