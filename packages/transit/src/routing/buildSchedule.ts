import type { Dataset } from "../dataset";
import { findContinuationTripIndex, getServiceDayStartMs, tripsSection } from "../timetable";
import { listRunGroups, type Run, type ScheduleScope } from "./listRunGroups";
import type { LiveTimetable } from "./liveTimetable";
import { reverseScheduleView } from "./reverseViews";
import {
  getRunArrivalSeconds,
  getRunDepartureSeconds,
  type PatternView,
  type Schedule,
} from "./scheduleView";
import { createTimeMask } from "./timeMask";

type ForwardSchedule = Pick<Schedule, "forward" | "tripIndexes" | "serviceDays">;

function flattenGroups(patterns: PatternView, patternGroups: Run[][][]): ForwardSchedule {
  const groups = patternGroups.flat();
  const runCount = groups.reduce((total, runs) => total + runs.length, 0);
  const tripIndexes = new Int32Array(runCount);
  const serviceDays = new Int32Array(runCount);
  const forward = {
    patterns,
    groupOffsets: new Int32Array(patternGroups.length + 1),
    timeMasks: new Int32Array(patternGroups.length),
    firstRunIndexes: new Int32Array(groups.length),
    endRunIndexes: new Int32Array(groups.length),
    flagStarts: new Int32Array(groups.length),
    patternIndexes: new Int32Array(groups.length),
    groupIndexes: new Int32Array(runCount),
    baseSeconds: new Int32Array(runCount),
    arrivalProfileStarts: new Int32Array(runCount),
    departureProfileStarts: new Int32Array(runCount),
    nextRunIndexes: new Int32Array(0),
  };
  patternGroups.forEach(({ length }, patternIndex) => {
    const start = forward.groupOffsets[patternIndex];
    forward.groupOffsets[patternIndex + 1] = start + length;
    forward.patternIndexes.fill(patternIndex, start, start + length);
  });
  let runIndex = 0;
  groups.forEach((runs, groupIndex) => {
    forward.firstRunIndexes[groupIndex] = runIndex;
    forward.endRunIndexes[groupIndex] = runIndex + runs.length;
    forward.flagStarts[groupIndex] = runs[0].flagStart;
    for (const run of runs) {
      forward.timeMasks[forward.patternIndexes[groupIndex]] |= createTimeMask(
        run.startSeconds,
        run.endSeconds,
      );
      tripIndexes[runIndex] = run.tripIndex;
      serviceDays[runIndex] = run.serviceDay;
      forward.groupIndexes[runIndex] = groupIndex;
      forward.baseSeconds[runIndex] = run.baseSeconds;
      forward.arrivalProfileStarts[runIndex] = run.arrivalProfileStart;
      forward.departureProfileStarts[runIndex++] = run.departureProfileStart;
    }
  });
  return { forward, tripIndexes, serviceDays };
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
  const schedule = flattenGroups(timetable.forward, listRunGroups(dataset, timetable, scope));
  schedule.forward.nextRunIndexes = linkRuns(dataset, schedule, scope);
  return {
    ...schedule,
    reversed: reverseScheduleView(schedule.forward, timetable.reversed),
    originMs: getServiceDayStartMs(dataset, scope.firstDay),
  };
}
