import type { PatternView, ScheduleView } from "./scheduleView";

// Reversing a whole column reverses each of its rows, and moves a row that occupied
// `[start, start + count)` to `length - start - count`.

function reverseTimes(seconds: Int32Array): Int32Array {
  const reversed = new Int32Array(seconds.length);
  for (let index = 0; index < seconds.length; index++)
    reversed[index] = 0 - seconds[seconds.length - 1 - index];
  return reversed;
}

function reverseVisits({
  stopCounts,
  visitPatternIndexes,
  visitPatternStopIndexes,
}: PatternView): Uint16Array {
  const reversed = new Uint16Array(visitPatternStopIndexes.length);
  for (let index = 0; index < reversed.length; index++)
    reversed[index] = stopCounts[visitPatternIndexes[index]] - 1 - visitPatternStopIndexes[index];
  return reversed;
}

export function reversePatternView(view: PatternView): PatternView {
  const { stopCounts, stopIndexes } = view;
  return {
    stopCounts,
    stopStarts: view.stopStarts.map(
      (start, index) => stopIndexes.length - start - stopCounts[index],
    ),
    stopIndexes: stopIndexes.slice().reverse(),
    stopTimeFlags: view.stopTimeFlags.slice().reverse(),
    boardFlag: view.alightFlag,
    alightFlag: view.boardFlag,
    profileSeconds: reverseTimes(view.profileSeconds),
    visitOffsets: view.visitOffsets,
    visitPatternIndexes: view.visitPatternIndexes,
    visitPatternStopIndexes: reverseVisits(view),
  };
}

/** `patterns` is the reversed form of `view.patterns`. Patterns and groups keep their indexes. */
export function reverseScheduleView(view: ScheduleView, patterns: PatternView): ScheduleView {
  const { patternIndexes, groupIndexes } = view;
  const { stopCounts, stopTimeFlags, profileSeconds } = patterns;
  const runCount = view.baseSeconds.length;

  function reverseProfileStarts(starts: Int32Array): Int32Array {
    const reversed = new Int32Array(runCount);
    for (let runIndex = 0; runIndex < runCount; runIndex++) {
      const stopCount = stopCounts[patternIndexes[groupIndexes[runIndex]]];
      reversed[runCount - 1 - runIndex] = profileSeconds.length - starts[runIndex] - stopCount;
    }
    return reversed;
  }

  const nextRunIndexes = new Int32Array(view.nextRunIndexes.length).fill(-1);
  view.nextRunIndexes.forEach((nextRunIndex, runIndex) => {
    if (nextRunIndex !== -1) nextRunIndexes[runCount - 1 - nextRunIndex] = runCount - 1 - runIndex;
  });
  return {
    patterns,
    groupOffsets: view.groupOffsets,
    timeMasks: view.timeMasks,
    firstRunIndexes: view.endRunIndexes.map((runIndex) => runCount - runIndex),
    endRunIndexes: view.firstRunIndexes.map((runIndex) => runCount - runIndex),
    flagStarts: view.flagStarts.map(
      (start, index) => stopTimeFlags.length - start - stopCounts[patternIndexes[index]],
    ),
    patternIndexes,
    groupIndexes: groupIndexes.slice().reverse(),
    baseSeconds: reverseTimes(view.baseSeconds),
    arrivalProfileStarts: reverseProfileStarts(view.departureProfileStarts),
    departureProfileStarts: reverseProfileStarts(view.arrivalProfileStarts),
    nextRunIndexes,
  };
}
