import type { StopAccess } from "./journeyQuery";
import type { ScheduleView } from "./scheduleView";
import { UNREACHED } from "./StopLabels";
import type { TransferTable } from "./transferTable";

/** A query as it appears in one direction of time. */
export interface SearchDirection<Access extends StopAccess = StopAccess> {
  view: ScheduleView;
  transfers: TransferTable;
  sources: readonly Access[];
  targets: readonly Access[];
  /** The patterns that visit a target. */
  targetPatternIndexes: number[];
  minTargetSeconds: number;
}

export function createSearchDirection<Access extends StopAccess>(
  view: ScheduleView,
  transfers: TransferTable,
  sources: readonly Access[],
  targets: readonly Access[],
): SearchDirection<Access> {
  const { visitOffsets, visitPatternIndexes } = view.patterns;
  const patternIndexes = new Set<number>();
  let minTargetSeconds = UNREACHED;
  for (const { stopIndex, durationSeconds } of targets) {
    minTargetSeconds = Math.min(minTargetSeconds, durationSeconds);
    for (let index = visitOffsets[stopIndex]; index < visitOffsets[stopIndex + 1]; index++)
      patternIndexes.add(visitPatternIndexes[index]);
  }
  return {
    view,
    transfers,
    sources,
    targets,
    targetPatternIndexes: [...patternIndexes],
    minTargetSeconds,
  };
}
