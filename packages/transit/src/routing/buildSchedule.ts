import type { Dataset } from "../dataset";
import { findContinuationTripIndex, getServiceDayStartMs, tripsSection } from "../timetable";
import type { LiveTimetable } from "./liveTimetable";
import { reverseScheduleView } from "./reverseViews";
import { createRunSource, type RunSource, type ScheduleScope } from "./runSource";
import {
  getRunArrivalSeconds,
  getRunDepartureSeconds,
  type PatternView,
  type Schedule,
} from "./scheduleView";
import { createTimeMask } from "./timeMask";

type ForwardSchedule = Pick<Schedule, "forward" | "tripIndexes" | "serviceDays">;

/** Builds share these, since a discarded column holds its memory until a full garbage collection. */
let scratchColumns: Int32Array[] = [];

function getScratchColumns(minLength: number): Int32Array[] {
  if (scratchColumns.length === 0 || scratchColumns[0].length < minLength)
    scratchColumns = Array.from({ length: 6 }, () => new Int32Array(minLength));
  return scratchColumns;
}

function buildColumns(patterns: PatternView, source: RunSource): ForwardSchedule {
  const patternCount = patterns.stopCounts.length;
  const groupOffsets = new Int32Array(patternCount + 1);
  const timeMasks = new Int32Array(patternCount);
  const runOffsets = [0];
  const flagStarts: number[] = [];
  const patternIndexes: number[] = [];
  const [tripIndexes, serviceDays, groupIndexes, baseSeconds, arrivalStarts, departureStarts] =
    getScratchColumns(source.maxRunCount);

  let runCount = 0;
  function addPattern(patternIndex: number): void {
    for (const runs of source.listGroups(patternIndex)) {
      for (const run of runs) {
        timeMasks[patternIndex] |= createTimeMask(run.startSeconds, run.endSeconds);
        tripIndexes[runCount] = run.tripIndex;
        serviceDays[runCount] = run.serviceDay;
        groupIndexes[runCount] = patternIndexes.length;
        baseSeconds[runCount] = run.baseSeconds;
        arrivalStarts[runCount] = run.arrivalProfileStart;
        departureStarts[runCount++] = run.departureProfileStart;
      }
      runOffsets.push(runCount);
      flagStarts.push(runs[0].flagStart);
      patternIndexes.push(patternIndex);
    }
    groupOffsets[patternIndex + 1] = patternIndexes.length;
  }
  for (let patternIndex = 0; patternIndex < patternCount; patternIndex++) addPattern(patternIndex);

  return {
    tripIndexes: tripIndexes.slice(0, runCount),
    serviceDays: serviceDays.slice(0, runCount),
    forward: {
      patterns,
      groupOffsets,
      timeMasks,
      firstRunIndexes: new Int32Array(runOffsets.slice(0, -1)),
      endRunIndexes: new Int32Array(runOffsets.slice(1)),
      flagStarts: new Int32Array(flagStarts),
      patternIndexes: new Int32Array(patternIndexes),
      groupIndexes: groupIndexes.slice(0, runCount),
      baseSeconds: baseSeconds.slice(0, runCount),
      arrivalProfileStarts: arrivalStarts.slice(0, runCount),
      departureProfileStarts: departureStarts.slice(0, runCount),
      nextRunIndexes: new Int32Array(0),
    },
  };
}

/** Returns the `nextRunIndexes` column. A delay past the next trip's departure breaks the link. */
function linkRuns(
  dataset: Dataset,
  { forward, tripIndexes, serviceDays }: ForwardSchedule,
  scope: ScheduleScope,
): Int32Array {
  const { nextBlockTripIndexes } = dataset.getSection(tripsSection);
  if (nextBlockTripIndexes.every((tripIndex) => tripIndex === -1)) return new Int32Array(0);

  const runIndexesByDay = Array.from({ length: scope.lastDay - scope.firstDay + 1 }, () =>
    new Int32Array(nextBlockTripIndexes.length).fill(-1),
  );
  tripIndexes.forEach((tripIndex, runIndex) => {
    runIndexesByDay[serviceDays[runIndex] - scope.firstDay][tripIndex] = runIndex;
  });
  return tripIndexes.map((tripIndex, runIndex) => {
    const nextTripIndex = findContinuationTripIndex(dataset, tripIndex, serviceDays[runIndex]);
    if (nextTripIndex === -1) return -1;
    const nextRunIndex = runIndexesByDay[serviceDays[runIndex] - scope.firstDay][nextTripIndex];
    if (nextRunIndex === -1) return -1;
    const stopCount =
      forward.patterns.stopCounts[forward.patternIndexes[forward.groupIndexes[runIndex]]];
    const arrivalSeconds = getRunArrivalSeconds(forward, runIndex, stopCount - 1);
    return arrivalSeconds <= getRunDepartureSeconds(forward, nextRunIndex, 0) ? nextRunIndex : -1;
  });
}

export function buildSchedule(
  dataset: Dataset,
  timetable: LiveTimetable,
  scope: ScheduleScope,
): Schedule {
  const schedule = buildColumns(timetable.forward, createRunSource(dataset, timetable, scope));
  schedule.forward.nextRunIndexes = linkRuns(dataset, schedule, scope);
  return {
    ...schedule,
    reversed: reverseScheduleView(schedule.forward, timetable.reversed),
    originMs: getServiceDayStartMs(dataset, scope.firstDay),
  };
}
