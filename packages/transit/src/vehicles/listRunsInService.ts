import { SECOND_MS, SERVICE_TYPES, type ServiceType } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import type { TripRun } from "../realtime/tripRun";
import {
  getArrivalSeconds,
  getDepartureSeconds,
  getFirstRunningServiceDay,
  getServiceDay,
  getServiceDayStartMs,
  getTripCount,
  isTripActive,
  linesSection,
  tripPatternsSection,
} from "../timetable";

/** Per trip: its service type, first departure and last arrival, so that a scan reads no profiles. */
const getTripSpans = memoizePerDataset((dataset) => {
  const { lineIndexes, tripOffsets, stopOffsets } = dataset.getSection(tripPatternsSection);
  const lines = dataset.getSection(linesSection);
  const tripCount = getTripCount(dataset);
  const serviceTypeIndexes = new Uint8Array(tripCount);
  const startSeconds = new Int32Array(tripCount);
  const endSeconds = new Int32Array(tripCount);
  for (const [patternIndex, lineIndex] of lineIndexes.entries()) {
    const lastStopIndex = stopOffsets[patternIndex + 1] - stopOffsets[patternIndex] - 1;
    for (let index = tripOffsets[patternIndex]; index < tripOffsets[patternIndex + 1]; index++) {
      serviceTypeIndexes[index] = lines.serviceTypes[lineIndex];
      startSeconds[index] = getDepartureSeconds(dataset, index, 0);
      endSeconds[index] = getArrivalSeconds(dataset, index, lastStopIndex);
    }
  }
  return { serviceTypeIndexes, startSeconds, endSeconds };
});

/** Returns the runs of `serviceTypes` whose timetable overlaps the period `fromMs` to `toMs`. */
export function listRunsInService(
  dataset: Dataset,
  serviceTypes: readonly ServiceType[],
  fromMs: number,
  toMs: number,
): TripRun[] {
  const { serviceTypeIndexes, startSeconds, endSeconds } = getTripSpans(dataset);
  const isSelected = SERVICE_TYPES.map((serviceType) => serviceTypes.includes(serviceType));
  const runs: TripRun[] = [];
  const firstDay = getFirstRunningServiceDay(dataset, fromMs);
  const lastDay = getServiceDay(dataset, toMs);
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
    const fromSeconds = (fromMs - dayStartMs) / SECOND_MS;
    const toSeconds = (toMs - dayStartMs) / SECOND_MS;
    for (let tripIndex = 0; tripIndex < startSeconds.length; tripIndex++) {
      if (
        isSelected[serviceTypeIndexes[tripIndex]] &&
        startSeconds[tripIndex] <= toSeconds &&
        endSeconds[tripIndex] >= fromSeconds &&
        isTripActive(dataset, tripIndex, serviceDay)
      )
        runs.push({ tripIndex, serviceDay });
    }
  }
  return runs;
}
