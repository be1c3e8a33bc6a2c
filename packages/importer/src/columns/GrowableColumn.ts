const INITIAL_CAPACITY = 1024;
const GROWTH_FACTOR = 1.5;

/** An append-only typed array, for columns that are too long to hold as JavaScript numbers. */
export class GrowableColumn<Values extends Uint8Array | Int32Array | Float32Array | Float64Array> {
  length = 0;
  /** Valid up to `length`, and replaced when the column grows. */
  values: Values;
  private readonly ArrayType: new (length: number) => Values;

  constructor(ArrayType: new (length: number) => Values) {
    this.ArrayType = ArrayType;
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new this.ArrayType(Math.ceil(this.length * GROWTH_FACTOR));
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }

  /** Returns the index of `value` in a column that is in ascending order, or -1. */
  findSortedIndex(value: number): number {
    let low = 0;
    let high = this.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.values[middle] < value) low = middle + 1;
      else high = middle;
    }
    return low < this.length && this.values[low] === value ? low : -1;
  }
}
