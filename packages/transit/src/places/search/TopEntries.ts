export interface ScoredEntry {
  entryIndex: number;
  /** Equal for the entries of one place. */
  placeKey: number;
  score: number;
}

/** Keeps the best-scoring entry of each of the best `capacity` places. */
export class TopEntries {
  /** In descending order of score. */
  readonly entries: ScoredEntry[] = [];
  /** The score that a new entry must exceed. */
  minScore = -Infinity;
  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  add(entry: ScoredEntry): void {
    const { entries } = this;
    let index = entries.findIndex(({ placeKey }) => placeKey === entry.placeKey);
    if (index === -1) index = Math.min(entries.length, this.capacity - 1);
    if (index < entries.length && entries[index].score >= entry.score) return;
    for (; index > 0 && entries[index - 1].score < entry.score; index--)
      entries[index] = entries[index - 1];
    entries[index] = entry;
    if (entries.length === this.capacity) this.minScore = entries[this.capacity - 1].score;
  }
}
