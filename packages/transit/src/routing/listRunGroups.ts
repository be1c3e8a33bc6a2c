import { SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import {
  getServiceDayStartMs,
  isServiceActive,
  partitionWithoutOvertaking,
  servicesSection,
  tripPatternsSection,
  tripsSection,
} from "../timetable";
import type { TripFilter } from "./journeyQuery";
import type { LiveTimetable, PredictedRun } from "./liveTimetable";
import type { PatternView } from "./scheduleView";

export interface ScheduleScope {
  firstDay: number;
  lastDay: number;
  tripFilter: TripFilter | undefined;
}

/** One trip on one service day; `ScheduleView` describes the fields. */
export interface Run {
  tripIndex: number;
  serviceDay: number;
  isPredicted: boolean;
  baseSeconds: number;
  arrivalProfileStart: number;
  departureProfileStart: number;
  flagStart: number;
}

interface ScheduleDay {
  serviceDay: number;
  /** Seconds from the start of the schedule's first day. */
  startSeconds: number;
  activeServices: boolean[];
  predictedRuns: Map<number, PredictedRun> | undefined;
}

function listDays(
  dataset: Dataset,
  timetable: LiveTimetable,
  { firstDay, lastDay }: ScheduleScope,
): ScheduleDay[] {
  const serviceIndexes = [...dataset.getSection(servicesSection).firstDays.keys()];
  const originMs = getServiceDayStartMs(dataset, firstDay);
  return Array.from({ length: lastDay - firstDay + 1 }, (_value, index) => {
    const serviceDay = firstDay + index;
    return {
      serviceDay,
      startSeconds: Math.round((getServiceDayStartMs(dataset, serviceDay) - originMs) / SECOND_MS),
      activeServices: serviceIndexes.map((serviceIndex) =>
        isServiceActive(dataset, serviceIndex, serviceDay),
      ),
      predictedRuns: timetable.predictedRuns.get(serviceDay),
    };
  });
}

function staysAhead(
  { profileSeconds }: PatternView,
  stopCount: number,
  first: Run,
  second: Run,
): boolean {
  // The importer has ordered the timetable trips of one day.
  if (first.serviceDay === second.serviceDay && !first.isPredicted && !second.isPredicted)
    return true;
  if (first.flagStart !== second.flagStart) return false;
  const leadSeconds = second.baseSeconds - first.baseSeconds;
  const lastSeconds = profileSeconds[first.departureProfileStart + stopCount - 1];
  if (lastSeconds - profileSeconds[second.arrivalProfileStart] <= leadSeconds) return true;
  for (let index = 0; index < stopCount; index++) {
    const lossSeconds = Math.max(
      profileSeconds[first.arrivalProfileStart + index] -
        profileSeconds[second.arrivalProfileStart + index],
      profileSeconds[first.departureProfileStart + index] -
        profileSeconds[second.departureProfileStart + index],
    );
    if (lossSeconds > leadSeconds) return false;
  }
  return true;
}

/** Per trip pattern: the groups of its runs that operate within `scope`. */
export function listRunGroups(
  dataset: Dataset,
  timetable: LiveTimetable,
  scope: ScheduleScope,
): Run[][][] {
  const { tripOffsets, stopOffsets } = dataset.getSection(tripPatternsSection);
  const trips = dataset.getSection(tripsSection);
  const days = listDays(dataset, timetable, scope);

  function listRuns(patternIndex: number): Run[] {
    const runs: Run[] = [];
    for (const { serviceDay, startSeconds, activeServices, predictedRuns } of days) {
      for (
        let tripIndex = tripOffsets[patternIndex];
        tripIndex < tripOffsets[patternIndex + 1];
        tripIndex++
      ) {
        if (!activeServices[trips.serviceIndexes[tripIndex]]) continue;
        const predicted = predictedRuns?.get(tripIndex);
        if (predicted?.cancelled || scope.tripFilter?.acceptsTrip(tripIndex, serviceDay) === false)
          continue;
        const isPredicted = predicted !== undefined;
        runs.push({
          tripIndex,
          serviceDay,
          isPredicted,
          baseSeconds: startSeconds + (isPredicted ? 0 : trips.startSeconds[tripIndex]),
          arrivalProfileStart: isPredicted
            ? predicted.arrivalProfileStart
            : trips.arrivalProfileStarts[tripIndex],
          departureProfileStart: isPredicted
            ? predicted.departureProfileStart
            : trips.departureProfileStarts[tripIndex],
          flagStart: isPredicted ? predicted.flagStart : stopOffsets[patternIndex],
        });
      }
    }
    return runs;
  }

  return Array.from(timetable.forward.stopCounts, (stopCount, patternIndex) =>
    partitionWithoutOvertaking(listRuns(patternIndex), (first, second) =>
      staysAhead(timetable.forward, stopCount, first, second),
    ),
  );
}
