import { SECOND_MS, type ServiceType } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import type { TripRun } from "../realtime/tripRun";
import {
  getArrivalSeconds,
  getDepartureSeconds,
  getFirstRunningServiceDay,
  getLine,
  getServiceDay,
  getServiceDayStartMs,
  isTripActive,
  tripPatternsSection,
} from "../timetable";

const HOUR_SECONDS = 3600;

interface TripSpan {
  tripIndex: number;
  serviceType: ServiceType;
  startSeconds: number;
  endSeconds: number;
}

function getHour(seconds: number): number {
  return Math.floor(seconds / HOUR_SECONDS);
}

/** Per hour of the service day: the trips that are under way during any part of it. */
const getTripSpansByHour = memoizePerDataset((dataset) => {
  const { lineIndexes, tripOffsets, stopOffsets } = dataset.getSection(tripPatternsSection);
  const spansByHour: (TripSpan[] | undefined)[] = [];
  for (const [patternIndex, lineIndex] of lineIndexes.entries()) {
    const { serviceType } = getLine(dataset, lineIndex);
    const lastStopIndex = stopOffsets[patternIndex + 1] - stopOffsets[patternIndex] - 1;
    for (let index = tripOffsets[patternIndex]; index < tripOffsets[patternIndex + 1]; index++) {
      const startSeconds = getDepartureSeconds(dataset, index, 0);
      const endSeconds = getArrivalSeconds(dataset, index, lastStopIndex);
      const span = { tripIndex: index, serviceType, startSeconds, endSeconds };
      for (let hour = getHour(startSeconds); hour <= getHour(endSeconds); hour++)
        (spansByHour[hour] ??= []).push(span);
    }
  }
  return spansByHour;
});

function listOverlappingSpans(
  dataset: Dataset,
  fromSeconds: number,
  toSeconds: number,
): TripSpan[] {
  const spansByHour = getTripSpansByHour(dataset);
  const firstHour = Math.max(getHour(fromSeconds), 0);
  const spans: TripSpan[] = [];
  for (let hour = firstHour; hour <= getHour(toSeconds); hour++) {
    for (const span of spansByHour[hour] ?? []) {
      const isFirstListing = hour === firstHour || hour === getHour(span.startSeconds);
      if (isFirstListing && span.startSeconds <= toSeconds && span.endSeconds >= fromSeconds)
        spans.push(span);
    }
  }
  return spans;
}

/** Returns the runs of `serviceTypes` whose timetable overlaps the period `fromMs` to `toMs`. */
export function listRunsInService(
  dataset: Dataset,
  serviceTypes: readonly ServiceType[],
  fromMs: number,
  toMs: number,
): TripRun[] {
  const runs: TripRun[] = [];
  const firstDay = getFirstRunningServiceDay(dataset, fromMs);
  const lastDay = getServiceDay(dataset, toMs);
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
    const fromSeconds = (fromMs - dayStartMs) / SECOND_MS;
    const toSeconds = (toMs - dayStartMs) / SECOND_MS;
    for (const { tripIndex, serviceType } of listOverlappingSpans(
      dataset,
      fromSeconds,
      toSeconds,
    )) {
      if (serviceTypes.includes(serviceType) && isTripActive(dataset, tripIndex, serviceDay))
        runs.push({ tripIndex, serviceDay });
    }
  }
  return runs;
}
