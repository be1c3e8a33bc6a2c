import type { RideScanner } from "./RideScanner";
import type { PatternView } from "./scheduleView";

const NOT_QUEUED = -1;

/** The patterns to scan in a round, each with the range of its stops whose label has improved. */
export class PatternQueue {
  private readonly patternIndexes: Int32Array;
  private readonly firstIndexes: Int32Array;
  private readonly lastIndexes: Int32Array;
  private length = 0;

  constructor(patternCount: number) {
    this.patternIndexes = new Int32Array(patternCount);
    this.firstIndexes = new Int32Array(patternCount);
    this.lastIndexes = new Int32Array(patternCount).fill(NOT_QUEUED);
  }

  /** Queues every pattern that visits `stopIndex`. */
  addStop(patterns: PatternView, stopIndex: number): void {
    const { visitOffsets, visitPatternIndexes, visitPatternStopIndexes } = patterns;
    const { firstIndexes, lastIndexes } = this;
    const end = visitOffsets[stopIndex + 1];
    for (let visitIndex = visitOffsets[stopIndex]; visitIndex < end; visitIndex++) {
      const patternIndex = visitPatternIndexes[visitIndex];
      const index = visitPatternStopIndexes[visitIndex];
      const lastIndex = lastIndexes[patternIndex];
      if (lastIndex === NOT_QUEUED) {
        this.patternIndexes[this.length++] = patternIndex;
        firstIndexes[patternIndex] = lastIndexes[patternIndex] = index;
      } else if (index > lastIndex) lastIndexes[patternIndex] = index;
      else if (index < firstIndexes[patternIndex]) firstIndexes[patternIndex] = index;
    }
  }

  /** Scans and removes `patternIndex` if it is queued. */
  scanPattern(scanner: RideScanner, patternIndex: number): void {
    const lastIndex = this.lastIndexes[patternIndex];
    if (lastIndex === NOT_QUEUED) return;
    this.lastIndexes[patternIndex] = NOT_QUEUED;
    scanner.scanPattern(patternIndex, this.firstIndexes[patternIndex], lastIndex);
  }

  scanRemainingPatterns(scanner: RideScanner): void {
    for (let index = 0; index < this.length; index++)
      this.scanPattern(scanner, this.patternIndexes[index]);
    this.length = 0;
  }
}
