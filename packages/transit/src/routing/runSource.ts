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
  /** Runs that end before this are left out. */
  startMs: number;
  firstDay: number;
  lastDay: number;
  tripFilter: TripFilter | undefined;
}

/** One trip on one service day; `ScheduleView` describes the fields. */
interface Run {
  tripIndex: number;
  serviceDay: number;
  isPredicted: boolean;
  baseSeconds: number;
  arrivalProfileStart: number;
  departureProfileStart: number;
  flagStart: number;
  startSeconds: number;
  endSeconds: number;
}

/** Lists the runs within a scope one pattern at a time, so that their objects are short-lived. */
export interface RunSource {
  maxRunCount: number;
  listGroups(patternIndex: number): Run[][];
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

function isNeverLater(
  { profileSeconds }: PatternView,
  stopCount: number,
  first: Run,
  second: Run,
): boolean {
  // The importer has ordered the timetable trips of one day.
  if (first.serviceDay === second.serviceDay && !first.isPredicted && !second.isPredicted)
    return true;
  if (first.flagStart !== second.flagStart) return false;
  if (first.endSeconds <= second.startSeconds) return true;
  const leadSeconds = second.baseSeconds - first.baseSeconds;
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

function countActiveTrips(serviceIndexes: Int32Array, days: readonly ScheduleDay[]): number {
  const dayCounts = days[0].activeServices.map(
    (_isActive, serviceIndex) => days.filter((day) => day.activeServices[serviceIndex]).length,
  );
  return serviceIndexes.reduce((total, serviceIndex) => total + dayCounts[serviceIndex], 0);
}

export function createRunSource(
  dataset: Dataset,
  timetable: LiveTimetable,
  scope: ScheduleScope,
): RunSource {
  const { tripOffsets, stopOffsets } = dataset.getSection(tripPatternsSection);
  const trips = dataset.getSection(tripsSection);
  const { profileSeconds, stopCounts } = timetable.forward;
  const days = listDays(dataset, timetable, scope);
  const minEndSeconds = (scope.startMs - getServiceDayStartMs(dataset, scope.firstDay)) / SECOND_MS;

  function createRun(
    tripIndex: number,
    day: ScheduleDay,
    predicted: PredictedRun | undefined,
  ): Run {
    const patternIndex = trips.patternIndexes[tripIndex];
    const baseSeconds = day.startSeconds + (predicted ? 0 : trips.startSeconds[tripIndex]);
    const arrivalProfileStart =
      predicted?.arrivalProfileStart ?? trips.arrivalProfileStarts[tripIndex];
    const departureProfileStart =
      predicted?.departureProfileStart ?? trips.departureProfileStarts[tripIndex];
    return {
      tripIndex,
      serviceDay: day.serviceDay,
      isPredicted: predicted !== undefined,
      baseSeconds,
      arrivalProfileStart,
      departureProfileStart,
      flagStart: predicted?.flagStart ?? stopOffsets[patternIndex],
      startSeconds: baseSeconds + profileSeconds[arrivalProfileStart],
      endSeconds:
        baseSeconds + profileSeconds[departureProfileStart + stopCounts[patternIndex] - 1],
    };
  }

  function listRuns(patternIndex: number): Run[] {
    const runs: Run[] = [];
    const endTripIndex = tripOffsets[patternIndex + 1];
    for (const day of days) {
      for (let tripIndex = tripOffsets[patternIndex]; tripIndex < endTripIndex; tripIndex++) {
        if (!day.activeServices[trips.serviceIndexes[tripIndex]]) continue;
        const predicted = day.predictedRuns?.get(tripIndex);
        if (predicted?.cancelled) continue;
        if (scope.tripFilter?.acceptsTrip(tripIndex, day.serviceDay) === false) continue;
        const run = createRun(tripIndex, day, predicted);
        if (run.endSeconds >= minEndSeconds) runs.push(run);
      }
    }
    return runs;
  }

  return {
    maxRunCount: countActiveTrips(trips.serviceIndexes, days),
    listGroups: (patternIndex) =>
      partitionWithoutOvertaking(listRuns(patternIndex), (first, second) =>
        isNeverLater(timetable.forward, stopCounts[patternIndex], first, second),
      ),
  };
}
