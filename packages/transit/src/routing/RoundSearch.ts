import { PatternQueue } from "./PatternQueue";
import { RideScanner } from "./RideScanner";
import type { SearchDirection } from "./searchDirection";
import { StopLabels, UNREACHED } from "./StopLabels";

/** A time span in the seconds of one `ScheduleView`, and a number of vehicles boarded. */
export interface SearchBounds {
  startSeconds: number;
  endSeconds: number;
  rideCount: number;
}

/** RAPTOR from one start time: round `k` finds the earliest arrivals with `k` rides. */
export class RoundSearch {
  /** Per stop: the earliest time at which a vehicle can be boarded. */
  readonly boardings: StopLabels;
  /** Per stop: the earliest arrival on a vehicle. */
  readonly arrivals: StopLabels;
  private readonly queue: PatternQueue;

  constructor(stopCount: number, patternCount: number) {
    this.boardings = new StopLabels(stopCount);
    this.arrivals = new StopLabels(stopCount);
    this.queue = new PatternQueue(patternCount);
  }

  /**
   * Returns `bounds` narrowed to each ride count that arrives earlier than fewer rides do.
   * `opposite` is a finished search in the other direction whose bounds include `bounds`; only the
   * labels that it can complete to a journey are expanded.
   */
  findArrivals(
    direction: SearchDirection,
    bounds: SearchBounds,
    opposite?: RoundSearch,
  ): SearchBounds[] {
    const { boardings, arrivals, queue } = this;
    const { startSeconds } = bounds;
    const scanner = new RideScanner(
      direction.view,
      boardings,
      arrivals,
      bounds.endSeconds - direction.minTargetSeconds,
    );
    const results: SearchBounds[] = [];
    let bestSeconds = bounds.endSeconds + 1;
    this.addSources(direction, startSeconds);

    for (let rideCount = 1; boardings.entryCount > boardings.roundStart; rideCount++) {
      const remainingRideCount = bounds.rideCount - rideCount;
      this.queuePatterns(direction, opposite?.arrivals, remainingRideCount + 1);
      arrivals.startRound();
      // Reaching the target first tightens the limit for the rest of the round.
      for (const patternIndex of direction.targetPatternIndexes)
        queue.scanPattern(scanner, patternIndex);
      this.tightenLimit(direction, scanner);
      queue.scanRemainingPatterns(scanner);

      const endSeconds = this.tightenLimit(direction, scanner);
      if (endSeconds < bestSeconds) {
        bestSeconds = endSeconds;
        results.push({ startSeconds, endSeconds, rideCount });
      }
      if (remainingRideCount === 0) break;
      boardings.startRound();
      this.relaxTransfers(direction, scanner.limitSeconds, opposite?.boardings, remainingRideCount);
    }
    return results;
  }

  private addSources({ sources }: SearchDirection, startSeconds: number): void {
    this.arrivals.reset();
    this.boardings.reset();
    for (const { stopIndex, durationSeconds } of sources) {
      const seconds = startSeconds + durationSeconds;
      if (seconds < this.boardings.seconds[stopIndex])
        this.boardings.improveLabel(stopIndex, seconds);
    }
  }

  /** Returns the earliest arrival at the destination. Labels that can tie with it stay in the limit. */
  private tightenLimit(
    { targets, minTargetSeconds }: SearchDirection,
    scanner: RideScanner,
  ): number {
    let endSeconds = UNREACHED;
    for (const { stopIndex, durationSeconds } of targets)
      endSeconds = Math.min(endSeconds, this.arrivals.seconds[stopIndex] + durationSeconds);
    scanner.limitSeconds = Math.min(scanner.limitSeconds, endSeconds - minTargetSeconds);
    return endSeconds;
  }

  private queuePatterns(
    { view }: SearchDirection,
    oppositeLabels: StopLabels | undefined,
    oppositeRound: number,
  ): void {
    const { entryStopIndexes, seconds, roundStart, entryCount } = this.boardings;
    for (let entryIndex = roundStart; entryIndex < entryCount; entryIndex++) {
      const stopIndex = entryStopIndexes[entryIndex];
      if (
        oppositeLabels &&
        oppositeLabels.getSlackSeconds(stopIndex, seconds[stopIndex], oppositeRound) < 0
      )
        continue;
      this.queue.addStop(view.patterns, stopIndex);
    }
  }

  private relaxTransfers(
    { transfers }: SearchDirection,
    limitSeconds: number,
    oppositeLabels: StopLabels | undefined,
    oppositeRound: number,
  ): void {
    const { offsets, toStopIndexes, durationsSeconds } = transfers;
    const { arrivals, boardings } = this;
    const boardingSeconds = boardings.seconds;
    for (let entryIndex = arrivals.roundStart; entryIndex < arrivals.entryCount; entryIndex++) {
      const stopIndex = arrivals.entryStopIndexes[entryIndex];
      const arrivalSeconds = arrivals.seconds[stopIndex];
      if (
        oppositeLabels &&
        oppositeLabels.getSlackSeconds(stopIndex, arrivalSeconds, oppositeRound) < 0
      )
        continue;
      const end = offsets[stopIndex + 1];
      for (let index = offsets[stopIndex]; index < end; index++) {
        const seconds = arrivalSeconds + durationsSeconds[index];
        if (seconds < boardingSeconds[toStopIndexes[index]] && seconds <= limitSeconds)
          boardings.improveLabel(toStopIndexes[index], seconds);
      }
    }
  }
}
