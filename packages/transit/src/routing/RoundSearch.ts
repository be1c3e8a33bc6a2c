import { PatternQueue } from "./PatternQueue";
import { RideScanner } from "./RideScanner";
import type { SearchDirection } from "./searchDirection";
import { StopLabels, UNREACHED } from "./StopLabels";
import { createTimeMask } from "./timeMask";

/** A time span in the seconds of one `ScheduleView`, and a number of vehicles boarded. */
export interface SearchBounds {
  startSeconds: number;
  endSeconds: number;
  rideCount: number;
}

/** Limits a search to the labels that a search in the other direction can complete to a journey. */
interface Pruning {
  /** A finished search whose bounds include those of this one. */
  opposite?: RoundSearch;
  /** Runs such a search on demand. */
  searchOpposite?(bounds: SearchBounds): RoundSearch;
}

export function reverseBounds({ startSeconds, endSeconds, rideCount }: SearchBounds): SearchBounds {
  return { startSeconds: 0 - endSeconds, endSeconds: 0 - startSeconds, rideCount };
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

  /** Returns `bounds` narrowed to each ride count that arrives earlier than fewer rides do. */
  findArrivals(
    direction: SearchDirection,
    bounds: SearchBounds,
    pruning: Pruning = {},
  ): SearchBounds[] {
    const { boardings, arrivals } = this;
    const { startSeconds } = bounds;
    const limitSeconds = bounds.endSeconds - direction.minTargetSeconds;
    const scanner = new RideScanner(direction.view, boardings, arrivals, limitSeconds);
    const results: SearchBounds[] = [];
    let { opposite } = pruning;
    this.addSources(direction, startSeconds);

    for (let rideCount = 1; boardings.roundEntryCount > 0; rideCount++) {
      const remainingRideCount = bounds.rideCount - rideCount + 1;
      arrivals.startRound();
      if (opposite === undefined) {
        const knownEndSeconds = this.scanTargetPatterns(direction, scanner);
        // Rounds grow steeply, so past the middle the rest is cheaper to search from the far end.
        if (knownEndSeconds <= bounds.endSeconds && remainingRideCount < rideCount) {
          opposite = pruning.searchOpposite?.(
            reverseBounds({
              startSeconds,
              endSeconds: knownEndSeconds - 1,
              rideCount: remainingRideCount,
            }),
          );
        }
      }
      // Sources are never pruned: a search that met in the middle may lack its tied last arrivals.
      this.queuePatterns(
        direction,
        scanner.limitSeconds,
        rideCount > 1 ? opposite?.arrivals : undefined,
        remainingRideCount,
      );
      this.queue.scanPatterns(
        direction.view,
        scanner,
        createTimeMask(startSeconds, scanner.limitSeconds),
      );

      const endSeconds = this.tightenLimit(direction, scanner);
      if (endSeconds < (results.at(-1)?.endSeconds ?? bounds.endSeconds + 1))
        results.push({ startSeconds, endSeconds, rideCount });
      if (remainingRideCount === 1) break;
      boardings.startRound();
      this.relaxTransfers(
        direction,
        scanner.limitSeconds,
        opposite?.boardings,
        remainingRideCount - 1,
      );
    }
    return results;
  }

  /** Tightens the limit ahead of a large round, and returns the earliest arrival so far. */
  private scanTargetPatterns(direction: SearchDirection, scanner: RideScanner): number {
    const { targetPatternIndexes, view } = direction;
    if (targetPatternIndexes.length <= this.boardings.roundEntryCount) {
      for (const patternIndex of targetPatternIndexes)
        scanner.scanPattern(patternIndex, 0, view.patterns.stopCounts[patternIndex] - 1);
    }
    return this.tightenLimit(direction, scanner);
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
    limitSeconds: number,
    oppositeLabels: StopLabels | undefined,
    oppositeRound: number,
  ): void {
    const { entryStopIndexes, seconds, roundStart, entryCount } = this.boardings;
    for (let entryIndex = roundStart; entryIndex < entryCount; entryIndex++) {
      const stopIndex = entryStopIndexes[entryIndex];
      if (seconds[stopIndex] > limitSeconds) continue;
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
      if (arrivalSeconds > limitSeconds) continue;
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
