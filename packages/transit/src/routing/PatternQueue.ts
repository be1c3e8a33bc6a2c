import type { RideScanner } from "./RideScanner";
import type { PatternView, ScheduleView } from "./scheduleView";
import type { SearchRound } from "./searchLabels";
import { canOverlap } from "./timeMask";

/** One bit of a mask stands for 4 consecutive stops, and the last bit for all remaining stops. */
const STOPS_PER_BIT_LOG2 = 2;
const LAST_BIT = 31;

/** The patterns to scan in a round, each with a mask of the stops whose label has improved. */
export class PatternQueue {
  /** A mask is updated without a branch, unlike a first and last index. */
  private readonly stopMasks: Int32Array;

  constructor(patternCount: number) {
    this.stopMasks = new Int32Array(patternCount);
  }

  /** Queues every pattern that visits `stopIndex`. */
  addStop(patterns: PatternView, stopIndex: number): void {
    const { visitOffsets, visitPatternIndexes, visitPatternStopIndexes } = patterns;
    const { stopMasks } = this;
    const end = visitOffsets[stopIndex + 1];
    for (let visitIndex = visitOffsets[stopIndex]; visitIndex < end; visitIndex++) {
      const bit = Math.min(visitPatternStopIndexes[visitIndex] >> STOPS_PER_BIT_LOG2, LAST_BIT);
      stopMasks[visitPatternIndexes[visitIndex]] |= 1 << bit;
    }
  }

  /**
   * Empties the queue and scans the patterns that run within `timeMask` and that any `opposite`
   * round has ridden. Index order reads every column of the schedule sequentially.
   */
  scanPatterns(
    { patterns, timeMasks }: ScheduleView,
    scanner: RideScanner,
    timeMask: number,
    opposite: SearchRound | undefined,
  ): void {
    const { stopCounts } = patterns;
    const { stopMasks } = this;
    for (let patternIndex = 0; patternIndex < stopMasks.length; patternIndex++) {
      const mask = stopMasks[patternIndex];
      if (mask === 0) continue;
      stopMasks[patternIndex] = 0;
      if (!canOverlap(timeMasks[patternIndex], timeMask)) continue;
      if (
        opposite &&
        (opposite.labels.patternRoundMasks[patternIndex] & (1 << opposite.round)) === 0
      )
        continue;
      const firstBit = LAST_BIT - Math.clz32(mask & -mask);
      const lastBit = LAST_BIT - Math.clz32(mask);
      const stopCount = stopCounts[patternIndex];
      const endIndex =
        lastBit === LAST_BIT ? stopCount : Math.min((lastBit + 1) << STOPS_PER_BIT_LOG2, stopCount);
      scanner.scanPattern(patternIndex, firstBit << STOPS_PER_BIT_LOG2, endIndex - 1);
    }
  }
}
