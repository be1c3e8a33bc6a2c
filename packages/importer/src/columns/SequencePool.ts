/** Concatenates integer sequences, storing each distinct sequence once. */
export class SequencePool {
  readonly values: number[] = [];
  private readonly startsByHash = new Map<number, number[]>();

  /** Adds `sequence` with `base` subtracted from each value, and returns its start in `values`. */
  addSequence(sequence: Int32Array, base = 0): number {
    let hash = sequence.length;
    for (let index = 0; index < sequence.length; index++)
      hash = (Math.imul(hash, 16_777_619) + sequence[index] - base) | 0;

    const starts = this.startsByHash.get(hash) ?? [];
    const existingStart = starts.find((start) => this.hasSequenceAt(start, sequence, base));
    if (existingStart !== undefined) return existingStart;

    const start = this.values.length;
    for (let index = 0; index < sequence.length; index++) this.values.push(sequence[index] - base);
    this.startsByHash.set(hash, [...starts, start]);
    return start;
  }

  private hasSequenceAt(start: number, sequence: Int32Array, base: number): boolean {
    for (let index = 0; index < sequence.length; index++)
      if (this.values[start + index] !== sequence[index] - base) return false;
    return true;
  }
}
