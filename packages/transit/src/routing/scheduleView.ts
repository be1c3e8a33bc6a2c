/** The reversed form negates every time and runs every trip from its last stop to its first. */
export interface Directed<Value> {
  forward: Value;
  reversed: Value;
}

/** The columns of the trip patterns that do not depend on the date. */
export interface PatternView {
  stopCounts: Int32Array;
  /** Per pattern: the index of its first stop in `stopIndexes`. */
  stopStarts: Int32Array;
  stopIndexes: Int32Array;
  stopTimeFlags: Uint8Array;
  boardFlag: number;
  alightFlag: number;
  profileSeconds: Int32Array;
  visitOffsets: Int32Array;
  visitPatternIndexes: Int32Array;
  visitPatternStopIndexes: Uint16Array;
}

/**
 * The runs of a range of days, where a run is one trip on one service day. The runs of a group
 * share a pattern and boarding rules, have consecutive indexes, and never overtake each other.
 */
export interface ScheduleView {
  patterns: PatternView;
  /** Per pattern: its groups. There are several only where runs overtake or skip stops. */
  groupOffsets: Int32Array;
  /** Per pattern: the time mask of all its runs. */
  timeMasks: Int32Array;
  /** Per group: its runs lie from `firstRunIndexes` up to `endRunIndexes`. */
  firstRunIndexes: Int32Array;
  endRunIndexes: Int32Array;
  /** Per group: the index of its first stop in `stopTimeFlags`. */
  flagStarts: Int32Array;
  /** Per group. */
  patternIndexes: Int32Array;
  /** Per run. */
  groupIndexes: Int32Array;
  /** Per run: the time that its profiles count from, in seconds from the schedule's origin. */
  baseSeconds: Int32Array;
  arrivalProfileStarts: Int32Array;
  departureProfileStarts: Int32Array;
  /** Per run: the run that its vehicle continues as, or -1. Empty when no trip has a block. */
  nextRunIndexes: Int32Array;
}

export interface Schedule extends Directed<ScheduleView> {
  originMs: number;
  /** Per run of the forward view. */
  tripIndexes: Int32Array;
  serviceDays: Int32Array;
}

export function getRunArrivalSeconds(
  view: ScheduleView,
  runIndex: number,
  patternStopIndex: number,
): number {
  const profileIndex = view.arrivalProfileStarts[runIndex] + patternStopIndex;
  return view.baseSeconds[runIndex] + view.patterns.profileSeconds[profileIndex];
}

export function getRunDepartureSeconds(
  view: ScheduleView,
  runIndex: number,
  patternStopIndex: number,
): number {
  const profileIndex = view.departureProfileStarts[runIndex] + patternStopIndex;
  return view.baseSeconds[runIndex] + view.patterns.profileSeconds[profileIndex];
}

/**
 * Returns the first run from `firstRunIndex` up to `endRunIndex` that departs `patternStopIndex` at
 * or after `minDepartureSeconds`, or `endRunIndex`.
 */
export function findEarliestRunIndex(
  view: ScheduleView,
  firstRunIndex: number,
  endRunIndex: number,
  patternStopIndex: number,
  minDepartureSeconds: number,
): number {
  let low = firstRunIndex;
  let high = endRunIndex;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getRunDepartureSeconds(view, middle, patternStopIndex) < minDepartureSeconds)
      low = middle + 1;
    else high = middle;
  }
  return low;
}
