/** Later than any time of a schedule, and small enough that the sum of two fits 32 bits. */
export const UNREACHED = 2 ** 29;

export const MAX_RIDE_COUNT = 6;

/**
 * The earliest time per stop, with a log that has one entry per stop and round that improved it.
 * The log lists the stops of each round, and restores the times of earlier rounds.
 */
export class StopLabels {
  readonly seconds: Int32Array;
  readonly entryStopIndexes: Int32Array;
  /** The entries of the current round lie from `roundStart` up to `entryCount`. */
  roundStart = 0;
  entryCount = 0;
  private readonly lastEntryIndexes: Int32Array;
  private readonly replacedSeconds: Int32Array;
  private readonly replacedEntryIndexes: Int32Array;
  private readonly roundEnds = new Int32Array(MAX_RIDE_COUNT + 1);
  private round = 0;

  constructor(stopCount: number) {
    const maxEntryCount = stopCount * MAX_RIDE_COUNT;
    this.seconds = new Int32Array(stopCount).fill(UNREACHED);
    this.lastEntryIndexes = new Int32Array(stopCount).fill(-1);
    this.entryStopIndexes = new Int32Array(maxEntryCount);
    this.replacedSeconds = new Int32Array(maxEntryCount);
    this.replacedEntryIndexes = new Int32Array(maxEntryCount);
  }

  get roundEntryCount(): number {
    return this.entryCount - this.roundStart;
  }

  /** Removes every label and starts round 0. */
  reset(): void {
    this.seconds.fill(UNREACHED);
    this.lastEntryIndexes.fill(-1);
    this.round = this.roundStart = this.entryCount = 0;
  }

  startRound(): void {
    this.roundEnds[this.round++] = this.roundStart = this.entryCount;
  }

  /** `seconds` must be less than the stop's current time. */
  improveLabel(stopIndex: number, seconds: number): void {
    const lastEntryIndex = this.lastEntryIndexes[stopIndex];
    if (lastEntryIndex < this.roundStart) {
      const entryIndex = this.entryCount++;
      this.entryStopIndexes[entryIndex] = stopIndex;
      this.replacedSeconds[entryIndex] = this.seconds[stopIndex];
      this.replacedEntryIndexes[entryIndex] = lastEntryIndex;
      this.lastEntryIndexes[stopIndex] = entryIndex;
    }
    this.seconds[stopIndex] = seconds;
  }

  /**
   * Returns the time that a search in the opposite direction has to spare when it is at the stop at
   * `oppositeSeconds` with `round` rides left. It is negative when no journey can be completed.
   */
  getSlackSeconds(stopIndex: number, oppositeSeconds: number, round: number): number {
    return 0 - this.getRoundSeconds(stopIndex, round) - oppositeSeconds;
  }

  /** Returns the stop's time as it was at the end of `round`. */
  private getRoundSeconds(stopIndex: number, round: number): number {
    let seconds = this.seconds[stopIndex];
    if (round >= this.round) return seconds;
    let entryIndex = this.lastEntryIndexes[stopIndex];
    while (entryIndex >= this.roundEnds[round]) {
      seconds = this.replacedSeconds[entryIndex];
      entryIndex = this.replacedEntryIndexes[entryIndex];
    }
    return seconds;
  }
}
