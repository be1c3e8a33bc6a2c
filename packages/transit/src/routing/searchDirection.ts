import type { StopAccess } from "./journeyQuery";
import { findEarliestRunIndex, getRunDepartureSeconds, type ScheduleView } from "./scheduleView";
import { UNREACHED } from "./StopLabels";
import type { TransferTable } from "./transferTable";

/** A query as it appears in one direction of time. */
export interface SearchDirection<Access extends StopAccess = StopAccess> {
  view: ScheduleView;
  transfers: TransferTable;
  sources: readonly Access[];
  targets: readonly Access[];
  minTargetSeconds: number;
}

export function createSearchDirection<Access extends StopAccess>(
  view: ScheduleView,
  transfers: TransferTable,
  sources: readonly Access[],
  targets: readonly Access[],
): SearchDirection<Access> {
  const minTargetSeconds = targets.reduce(
    (min, { durationSeconds }) => Math.min(min, durationSeconds),
    UNREACHED,
  );
  return { view, transfers, sources, targets, minTargetSeconds };
}

function hasVisitDeparture(
  view: ScheduleView,
  visitIndex: number,
  minSeconds: number,
  maxSeconds: number,
): boolean {
  const { patterns, groupOffsets, firstRunIndexes, endRunIndexes } = view;
  const patternIndex = patterns.visitPatternIndexes[visitIndex];
  const patternStopIndex = patterns.visitPatternStopIndexes[visitIndex];
  for (let index = groupOffsets[patternIndex]; index < groupOffsets[patternIndex + 1]; index++) {
    const endRunIndex = endRunIndexes[index];
    const runIndex = findEarliestRunIndex(
      view,
      firstRunIndexes[index],
      endRunIndex,
      patternStopIndex,
      minSeconds,
    );
    if (
      runIndex < endRunIndex &&
      getRunDepartureSeconds(view, runIndex, patternStopIndex) <= maxSeconds
    )
      return true;
  }
  return false;
}

/** Tells whether a journey that starts between the two times can meet any run at a source. */
export function hasSourceDeparture(
  { view, sources }: SearchDirection,
  minStartSeconds: number,
  maxStartSeconds: number,
): boolean {
  const { visitOffsets } = view.patterns;
  for (const { stopIndex, durationSeconds } of sources) {
    const minSeconds = minStartSeconds + durationSeconds;
    const maxSeconds = maxStartSeconds + durationSeconds;
    for (let index = visitOffsets[stopIndex]; index < visitOffsets[stopIndex + 1]; index++)
      if (hasVisitDeparture(view, index, minSeconds, maxSeconds)) return true;
  }
  return false;
}
