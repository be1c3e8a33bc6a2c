import type { Dataset } from "../dataset";
import type { RealtimeOverlay } from "../realtime/realtimeOverlay";
import {
  getLineMode,
  getStationIndex,
  getStopTimeFlags,
  getTripLineIndex,
  StopTimeFlag,
} from "../timetable";
import type { BoardingVisit } from "./listBoardingVisits";

/** Returns a visit for each run that live data moves to `platformIndex` from another platform. */
export function listAssignedVisits(
  dataset: Dataset,
  { predictions }: RealtimeOverlay,
  platformIndex: number,
): BoardingVisit[] {
  if (getStationIndex(dataset, platformIndex) === platformIndex) return [];
  const visits: BoardingVisit[] = [];
  for (const { tripIndex, serviceDay, assignedStopIndexes } of predictions) {
    if (assignedStopIndexes === undefined) continue;
    for (const [patternStopIndex, stopIndex] of assignedStopIndexes) {
      if (stopIndex !== platformIndex) continue;
      if ((getStopTimeFlags(dataset, tripIndex, patternStopIndex) & StopTimeFlag.canBoard) === 0)
        continue;
      const lineIndex = getTripLineIndex(dataset, tripIndex);
      visits.push({
        patternStopIndex,
        lineIndex,
        mode: getLineMode(dataset, lineIndex),
        firstTripIndex: tripIndex,
        endTripIndex: tripIndex + 1,
        serviceDay,
      });
    }
  }
  return visits;
}
