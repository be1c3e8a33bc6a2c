import { findEarliestRunIndex, getRunDepartureSeconds, type ScheduleView } from "./scheduleView";
import type { SearchLabels } from "./searchLabels";
import type { StopLabels } from "./StopLabels";

/** The ride phase of a round: turns the times to board at stops into arrival times further on. */
export class RideScanner {
  /** Later arrivals cannot lead to a better journey. */
  private readonly limitSeconds: number;
  private readonly view: ScheduleView;
  private readonly boardings: StopLabels;
  private readonly arrivals: StopLabels;
  private readonly patternRoundMasks: Uint8Array;
  /** Per group: the first run from which on all continuations have been followed. */
  private readonly firstContinuedRunIndexes: Int32Array;
  /** Per group: the earliest run that has been scanned as a continuation. */
  private readonly firstEnteredRunIndexes: Int32Array;

  constructor(view: ScheduleView, labels: SearchLabels, limitSeconds: number) {
    this.view = view;
    this.boardings = labels.boardings;
    this.arrivals = labels.arrivals;
    this.patternRoundMasks = labels.patternRoundMasks;
    this.limitSeconds = limitSeconds;
    const groupCount = view.nextRunIndexes.length === 0 ? 0 : view.endRunIndexes.length;
    this.firstContinuedRunIndexes = view.endRunIndexes.slice(0, groupCount);
    this.firstEnteredRunIndexes = view.endRunIndexes.slice(0, groupCount);
  }

  /** Rides the pattern, boarding at its stops from `firstIndex` to `lastIndex` inclusive. */
  scanPattern(patternIndex: number, firstIndex: number, lastIndex: number): void {
    const { groupOffsets } = this.view;
    for (
      let groupIndex = groupOffsets[patternIndex];
      groupIndex < groupOffsets[patternIndex + 1];
      groupIndex++
    )
      this.scanGroup(groupIndex, firstIndex, lastIndex);
  }

  private scanGroup(groupIndex: number, firstIndex: number, lastIndex: number): void {
    const { view } = this;
    const { stopIndexes, stopTimeFlags, boardFlag, stopStarts, profileSeconds } = view.patterns;
    const boardingSeconds = this.boardings.seconds;
    const patternIndex = view.patternIndexes[groupIndex];
    const stopStart = stopStarts[patternIndex];
    const firstRunIndex = view.firstRunIndexes[groupIndex];
    let runIndex = view.endRunIndexes[groupIndex];
    let boardedIndex = -1;

    for (let index = firstIndex; runIndex > firstRunIndex; index++) {
      // Skips the stops where the run before the current one cannot be caught.
      const baseSeconds = view.baseSeconds[runIndex - 1];
      const profileStart = view.departureProfileStarts[runIndex - 1];
      while (
        index <= lastIndex &&
        boardingSeconds[stopIndexes[stopStart + index]] >
          baseSeconds + profileSeconds[profileStart + index]
      )
        index++;
      if (index > lastIndex) break;
      if ((stopTimeFlags[view.flagStarts[groupIndex] + index] & boardFlag) === 0) continue;

      if (boardedIndex !== -1) this.rideRun(runIndex, boardedIndex, index);
      const readySeconds = boardingSeconds[stopIndexes[stopStart + index]];
      runIndex = findEarliestRunIndex(view, firstRunIndex, runIndex - 1, index, readySeconds);
      boardedIndex = index;
    }
    if (boardedIndex === -1) return;
    this.rideRun(runIndex, boardedIndex, view.patterns.stopCounts[patternIndex] - 1);
    if (view.nextRunIndexes.length > 0) this.followContinuations(groupIndex, runIndex);
  }

  /** Records the run's arrivals at its stops after `fromIndex`, up to `toIndex` inclusive. */
  private rideRun(runIndex: number, fromIndex: number, toIndex: number): void {
    const { view, arrivals, limitSeconds } = this;
    const { stopIndexes, stopTimeFlags, alightFlag, profileSeconds, stopStarts } = view.patterns;
    const arrivalSeconds = arrivals.seconds;
    const groupIndex = view.groupIndexes[runIndex];
    const patternIndex = view.patternIndexes[groupIndex];
    const stopStart = stopStarts[patternIndex];
    const flagStart = view.flagStarts[groupIndex];
    const baseSeconds = view.baseSeconds[runIndex];
    const profileStart = view.arrivalProfileStarts[runIndex];
    if (baseSeconds + profileSeconds[profileStart + fromIndex] > limitSeconds) return;
    this.patternRoundMasks[patternIndex] |= 1 << arrivals.round;

    for (let index = fromIndex + 1; index <= toIndex; index++) {
      const seconds = baseSeconds + profileSeconds[profileStart + index];
      if (seconds > limitSeconds) return;
      const stopIndex = stopIndexes[stopStart + index];
      if (
        seconds < arrivalSeconds[stopIndex] &&
        (stopTimeFlags[flagStart + index] & alightFlag) !== 0
      )
        arrivals.improveLabel(stopIndex, seconds);
    }
  }

  /** Any run after the boarded one can be boarded too, and may be the only one that continues. */
  private followContinuations(groupIndex: number, boardedRunIndex: number): void {
    const endRunIndex = this.firstContinuedRunIndexes[groupIndex];
    this.firstContinuedRunIndexes[groupIndex] = Math.min(boardedRunIndex, endRunIndex);
    for (let runIndex = boardedRunIndex; runIndex < endRunIndex; runIndex++) {
      if (getRunDepartureSeconds(this.view, runIndex, 0) > this.limitSeconds) return;
      this.followVehicle(runIndex);
    }
  }

  private followVehicle(boardedRunIndex: number): void {
    const { view, firstEnteredRunIndexes, firstContinuedRunIndexes } = this;
    let runIndex = view.nextRunIndexes[boardedRunIndex];
    while (runIndex !== -1 && getRunDepartureSeconds(view, runIndex, 0) <= this.limitSeconds) {
      const groupIndex = view.groupIndexes[runIndex];
      if (runIndex < firstEnteredRunIndexes[groupIndex]) {
        firstEnteredRunIndexes[groupIndex] = runIndex;
        this.rideRun(runIndex, 0, view.patterns.stopCounts[view.patternIndexes[groupIndex]] - 1);
      }
      if (runIndex >= firstContinuedRunIndexes[groupIndex]) return;
      runIndex = view.nextRunIndexes[runIndex];
    }
  }
}
