import { PatternQueue } from "./PatternQueue";
import { RideScanner } from "./RideScanner";
import type { SearchDirection } from "./searchDirection";
import type { SearchLabels, SearchRound } from "./searchLabels";
import { StopLabels, UNREACHED } from "./StopLabels";
import { createTimeMask } from "./timeMask";

/** RAPTOR from one start time: round `k` finds the earliest arrivals with `k` rides. */
export class RoundSearch implements SearchLabels {
  readonly boardings: StopLabels;
  readonly arrivals: StopLabels;
  readonly patternRoundMasks: Uint8Array;
  rounds: readonly SearchRound[] = [];
  private readonly queue: PatternQueue;
  private hasRelaxedTransfers = false;

  constructor(stopCount: number, patternCount: number) {
    this.boardings = new StopLabels(stopCount);
    this.arrivals = new StopLabels(stopCount);
    this.patternRoundMasks = new Uint8Array(patternCount);
    this.queue = new PatternQueue(patternCount);
  }

  reset(): void {
    this.arrivals.reset();
    this.boardings.reset();
    this.patternRoundMasks.fill(0);
    this.rounds = [];
    this.hasRelaxedTransfers = false;
  }

  startAtSources({ sources }: SearchDirection, startSeconds: number): void {
    this.reset();
    for (const { stopIndex, durationSeconds } of sources) {
      const seconds = startSeconds + durationSeconds;
      if (seconds < this.boardings.seconds[stopIndex])
        this.boardings.improveLabel(stopIndex, seconds);
    }
  }

  /**
   * Runs one round for each of `oppositeRounds`, last first, from only the labels that those rounds
   * can complete. Returns the earliest end, which must be at most `maxEndSeconds`.
   */
  searchWithinRounds(
    direction: SearchDirection,
    oppositeRounds: readonly SearchRound[],
    maxEndSeconds: number,
  ): number {
    const limitSeconds = maxEndSeconds - direction.minTargetSeconds;
    for (let index = oppositeRounds.length - 1; index >= 0; index--) {
      this.rideVehicles(direction, limitSeconds, oppositeRounds[index]);
      if (index > 0) this.relaxTransfers(direction, limitSeconds, oppositeRounds[index]);
    }
    return this.getEndSeconds(direction);
  }

  /** Returns the earliest arrival at the destination so far, or `UNREACHED`. */
  getEndSeconds({ targets }: SearchDirection): number {
    let endSeconds = UNREACHED;
    for (const { stopIndex, durationSeconds } of targets)
      endSeconds = Math.min(endSeconds, this.arrivals.seconds[stopIndex] + durationSeconds);
    return endSeconds;
  }

  /** Starts a round, and rides on from the boardings that the previous one has improved. */
  rideVehicles({ view }: SearchDirection, limitSeconds: number, opposite?: SearchRound): void {
    const { arrivals, boardings, queue } = this;
    const { entryStopIndexes, seconds, roundStart, entryCount, minRoundSeconds } = boardings;
    for (let entryIndex = roundStart; entryIndex < entryCount; entryIndex++) {
      const stopIndex = entryStopIndexes[entryIndex];
      const readySeconds = seconds[stopIndex];
      if (readySeconds > limitSeconds) continue;
      if (
        opposite &&
        opposite.labels.arrivals.getSlackSeconds(stopIndex, readySeconds, opposite.round) < 0
      )
        continue;
      queue.addStop(view.patterns, stopIndex);
    }
    arrivals.startRound();
    boardings.startRound();
    this.rounds = [...this.rounds, { labels: this, round: arrivals.round }];
    this.hasRelaxedTransfers = false;
    if (minRoundSeconds > limitSeconds) return;
    const scanner = new RideScanner(view, this, limitSeconds);
    queue.scanPatterns(view, scanner, createTimeMask(minRoundSeconds, limitSeconds), opposite);
  }

  /** Turns this round's arrivals into boardings. A second call in one round does nothing. */
  relaxTransfers(
    { transfers }: SearchDirection,
    limitSeconds: number,
    opposite?: SearchRound,
  ): void {
    if (this.hasRelaxedTransfers) return;
    this.hasRelaxedTransfers = true;
    const { offsets, endOffsets, toStopIndexes, durationsSeconds } = transfers;
    const { arrivals, boardings } = this;
    const boardingSeconds = boardings.seconds;
    for (let entryIndex = arrivals.roundStart; entryIndex < arrivals.entryCount; entryIndex++) {
      const stopIndex = arrivals.entryStopIndexes[entryIndex];
      const arrivalSeconds = arrivals.seconds[stopIndex];
      if (arrivalSeconds > limitSeconds) continue;
      if (
        opposite &&
        opposite.labels.boardings.getSlackSeconds(stopIndex, arrivalSeconds, opposite.round - 1) < 0
      )
        continue;
      const end = endOffsets[stopIndex];
      for (let index = offsets[stopIndex]; index < end; index++) {
        const seconds = arrivalSeconds + durationsSeconds[index];
        if (seconds < boardingSeconds[toStopIndexes[index]] && seconds <= limitSeconds)
          boardings.improveLabel(toStopIndexes[index], seconds);
      }
    }
  }
}
