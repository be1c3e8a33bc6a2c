import type { TransitMode } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { getLineMode, listStopAndChildren, StopTimeFlag, tripPatternsSection } from "../timetable";

/** A trip pattern's call at a stop where its trips can be boarded. */
export interface BoardingVisit {
  patternStopIndex: number;
  lineIndex: number;
  mode: TransitMode;
  /** The pattern's trips, in order of departure, up to but excluding `endTripIndex`. */
  firstTripIndex: number;
  endTripIndex: number;
  /** Limits the visit to one service day. */
  serviceDay?: number;
}

/** Returns the visits to `stopOrStationIndex` and to each of its platforms and stands. */
export function listBoardingVisits(dataset: Dataset, stopOrStationIndex: number): BoardingVisit[] {
  const patterns = dataset.getSection(tripPatternsSection);
  const { visitOffsets, stopOffsets, stopTimeFlags, tripOffsets } = patterns;
  const visits: BoardingVisit[] = [];
  for (const stopIndex of listStopAndChildren(dataset, stopOrStationIndex)) {
    for (let index = visitOffsets[stopIndex]; index < visitOffsets[stopIndex + 1]; index++) {
      const patternIndex = patterns.visitPatternIndexes[index];
      const patternStopIndex = patterns.visitPatternStopIndexes[index];
      const flags = stopTimeFlags[stopOffsets[patternIndex] + patternStopIndex];
      if ((flags & StopTimeFlag.canBoard) === 0) continue;
      const lineIndex = patterns.lineIndexes[patternIndex];
      visits.push({
        patternStopIndex,
        lineIndex,
        mode: getLineMode(dataset, lineIndex),
        firstTripIndex: tripOffsets[patternIndex],
        endTripIndex: tripOffsets[patternIndex + 1],
      });
    }
  }
  return visits;
}
