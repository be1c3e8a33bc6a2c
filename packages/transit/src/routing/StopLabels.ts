/** Later than any time of a schedule, and small enough that the sum of two fits 32 bits. */
export const UNREACHED = 2 ** 29;

export const MAX_RIDE_COUNT = 6;

/** Above this share of the stops, filling a whole column is faster than following the log. */
const MAX_SPARSE_RESET_SHARE = 0.1;
const INITIAL_LOG_LENGTH = 4;

function doubleLength(column: Int32Array): Int32Array {
  const doubled = new Int32Array(column.length * 2);
  doubled.set(column);
  return doubled;
}

/**
 * The earliest time per stop, with a log that has one entry per stop and round that improved it.
 * The log lists the stops of each round, and restores the times of earlier rounds.
 */
export class StopLabels {
  readonly seconds: Int32Array;
  entryStopIndexes: Int32Array = new Int32Array(INITIAL_LOG_LENGTH);
  /** The entries of the current round lie from `roundStart` up to `entryCount`. */
  roundStart = 0;
  entryCount = 0;
  round = 0;
  /** The earliest time that the current round has set. */
  minRoundSeconds = UNREACHED;
  private readonly lastEntryIndexes: Int32Array;
  private replacedSeconds: Int32Array = new Int32Array(INITIAL_LOG_LENGTH);
  private replacedEntryIndexes: Int32Array = new Int32Array(INITIAL_LOG_LENGTH);
  private readonly roundEnds = new Int32Array(MAX_RIDE_COUNT + 1);

  constructor(stopCount: number) {
    this.seconds = new Int32Array(stopCount).fill(UNREACHED);
    this.lastEntryIndexes = new Int32Array(stopCount).fill(-1);
  }

  /** Removes every label and starts round 0. */
  reset(): void {
    const { seconds, lastEntryIndexes, entryStopIndexes, entryCount } = this;
    if (entryCount > seconds.length * MAX_SPARSE_RESET_SHARE) {
      seconds.fill(UNREACHED);
      lastEntryIndexes.fill(-1);
    } else {
      for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
        seconds[entryStopIndexes[entryIndex]] = UNREACHED;
        lastEntryIndexes[entryStopIndexes[entryIndex]] = -1;
      }
    }
    this.round = this.roundStart = this.entryCount = 0;
    this.minRoundSeconds = UNREACHED;
  }

  startRound(): void {
    this.roundEnds[this.round++] = this.roundStart = this.entryCount;
    this.minRoundSeconds = UNREACHED;
  }

  /** `seconds` must be less than the stop's current time. */
  improveLabel(stopIndex: number, seconds: number): void {
    const lastEntryIndex = this.lastEntryIndexes[stopIndex];
    if (lastEntryIndex < this.roundStart) {
      const entryIndex = this.entryCount++;
      if (entryIndex === this.entryStopIndexes.length) this.growLog();
      this.entryStopIndexes[entryIndex] = stopIndex;
      this.replacedSeconds[entryIndex] = this.seconds[stopIndex];
      this.replacedEntryIndexes[entryIndex] = lastEntryIndex;
      this.lastEntryIndexes[stopIndex] = entryIndex;
    }
    this.seconds[stopIndex] = seconds;
    if (seconds < this.minRoundSeconds) this.minRoundSeconds = seconds;
  }

  /** Counts the stops of the current round whose time is at most `limitSeconds`. */
  countRoundStops(limitSeconds: number): number {
    const { entryStopIndexes, seconds, entryCount } = this;
    let count = 0;
    for (let entryIndex = this.roundStart; entryIndex < entryCount; entryIndex++)
      if (seconds[entryStopIndexes[entryIndex]] <= limitSeconds) count++;
    return count;
  }

  /** Returns the stops of the current round that are reached in time for their `opposite` label. */
  listMeetingStops(opposite: StopLabels): number[] {
    const { entryStopIndexes, seconds, entryCount } = this;
    const stopIndexes: number[] = [];
    for (let entryIndex = this.roundStart; entryIndex < entryCount; entryIndex++) {
      const stopIndex = entryStopIndexes[entryIndex];
      if (seconds[stopIndex] + opposite.seconds[stopIndex] <= 0) stopIndexes.push(stopIndex);
    }
    return stopIndexes;
  }

  /**
   * Returns the time that a search in the opposite direction has to spare when it is at the stop at
   * `oppositeSeconds` with `round` rides left. It is negative when no journey can be completed.
   */
  getSlackSeconds(stopIndex: number, oppositeSeconds: number, round: number): number {
    return 0 - this.getRoundSeconds(stopIndex, round) - oppositeSeconds;
  }

  private growLog(): void {
    this.entryStopIndexes = doubleLength(this.entryStopIndexes);
    this.replacedSeconds = doubleLength(this.replacedSeconds);
    this.replacedEntryIndexes = doubleLength(this.replacedEntryIndexes);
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
