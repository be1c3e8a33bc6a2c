import { SECOND_MS } from "@thonder/domain";
import bindings from "gtfs-realtime-bindings";

import type { Dataset } from "../dataset";
import {
  getArrivalSeconds,
  getDepartureSeconds,
  getServiceDayStartMs,
  getStationIndex,
  getStopId,
  getTripStopIndexes,
} from "../timetable";
import {
  buildTripPrediction,
  createTimetablePrediction,
  type StopReport,
} from "./buildTripPrediction";
import type { FeedStopTimeUpdate, FeedTripUpdate } from "./decodeFeedMessage";
import { findFeedStopIndex } from "./findFeedStopIndex";
import { findPatternStopIndex } from "./findPatternStopIndex";
import { getMeasurementMs } from "./matchEntities";
import { isCancellation, type MatchedTripRun, matchTripDescriptor } from "./matchTripDescriptor";
import type { FeedContext, ReportedPrediction, SkipReason } from "./realtimeFeed";
import { MAX_ADVANCE_SECONDS, MAX_DELAY_SECONDS } from "./tripRun";

const { SKIPPED, NO_DATA } =
  bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

function isPlausibleDelay(delaySeconds: number): boolean {
  return delaySeconds >= -MAX_ADVANCE_SECONDS && delaySeconds <= MAX_DELAY_SECONDS;
}

function isPlausibleReport(report: StopReport): boolean {
  return (
    typeof report === "string" ||
    (isPlausibleDelay(report.arrivalDelaySeconds) && isPlausibleDelay(report.departureDelaySeconds))
  );
}

/** An absolute `time` outranks `delay`. Some producers write 0 for a time that they lack. */
function getDelaySeconds(
  event: FeedStopTimeUpdate["arrival"],
  scheduledEpochSeconds: number,
  startOffsetSeconds: number,
): number | undefined {
  if (event?.time) return event.time - scheduledEpochSeconds;
  return event?.delay === undefined ? undefined : event.delay + startOffsetSeconds;
}

function readStopReport(
  dataset: Dataset,
  { tripIndex, serviceDay, startOffsetSeconds }: MatchedTripRun,
  patternStopIndex: number,
  { scheduleRelationship, arrival, departure }: FeedStopTimeUpdate,
): StopReport | undefined {
  if (scheduleRelationship === SKIPPED) return "skipped";
  if (scheduleRelationship === NO_DATA) return "noData";
  const dayStartSeconds = getServiceDayStartMs(dataset, serviceDay) / SECOND_MS;
  const departureDelaySeconds = getDelaySeconds(
    departure,
    dayStartSeconds + getDepartureSeconds(dataset, tripIndex, patternStopIndex),
    startOffsetSeconds,
  );
  const arrivalDelaySeconds =
    getDelaySeconds(
      arrival,
      dayStartSeconds + getArrivalSeconds(dataset, tripIndex, patternStopIndex),
      startOffsetSeconds,
    ) ?? departureDelaySeconds;
  if (arrivalDelaySeconds === undefined) return undefined;
  return {
    arrivalDelaySeconds,
    departureDelaySeconds: departureDelaySeconds ?? arrivalDelaySeconds,
  };
}

/** Returns the other platform of the timetable's station that `update` names, or -1. */
function findAssignedStopIndex(
  context: FeedContext,
  scheduledStopIndex: number,
  { stopId, stopTimeProperties }: FeedStopTimeUpdate,
): number {
  const { dataset } = context;
  const stopIndex = findFeedStopIndex(context, stopTimeProperties?.assignedStopId || stopId);
  if (stopIndex === -1 || stopIndex === scheduledStopIndex) return -1;
  const stationIndex = getStationIndex(dataset, scheduledStopIndex);
  if (stopIndex === stationIndex || getStationIndex(dataset, stopIndex) !== stationIndex) return -1;
  // An alias of a stop has its own index but the same id.
  return getStopId(dataset, stopIndex) === getStopId(dataset, scheduledStopIndex) ? -1 : stopIndex;
}

/** Both maps are keyed by index within the trip. An update for an unknown stop is left out. */
function readStopTimeUpdates(
  context: FeedContext,
  run: MatchedTripRun,
  updates: readonly FeedStopTimeUpdate[],
): { reports: Map<number, StopReport>; assignedStopIndexes: Map<number, number> } {
  const stopIndexes = getTripStopIndexes(context.dataset, run.tripIndex);
  const reports = new Map<number, StopReport>();
  const assignedStopIndexes = new Map<number, number>();
  let searchStartIndex = 0;
  for (const update of updates) {
    const patternStopIndex = findPatternStopIndex(context, run.tripIndex, update, searchStartIndex);
    if (patternStopIndex === -1) continue;
    searchStartIndex = patternStopIndex + 1;
    const report = readStopReport(context.dataset, run, patternStopIndex, update);
    if (report !== undefined) reports.set(patternStopIndex, report);
    const assignedStopIndex = findAssignedStopIndex(context, stopIndexes[patternStopIndex], update);
    if (assignedStopIndex !== -1) assignedStopIndexes.set(patternStopIndex, assignedStopIndex);
  }
  return { reports, assignedStopIndexes };
}

export function matchTripUpdate(
  context: FeedContext,
  { trip, stopTimeUpdate = [], delay, timestamp }: FeedTripUpdate,
): ReportedPrediction | SkipReason {
  const { dataset } = context;
  const run = matchTripDescriptor(context, trip);
  if (typeof run === "string") return run;
  const updatedAtMs = getMeasurementMs(context, timestamp);
  if (isCancellation(trip))
    return { prediction: createTimetablePrediction(dataset, run, true), updatedAtMs };

  const { reports, assignedStopIndexes } = readStopTimeUpdates(context, run, stopTimeUpdate);
  const tripDelaySeconds = delay === undefined ? null : delay + run.startOffsetSeconds;
  if (
    reports.size + assignedStopIndexes.size === 0 &&
    stopTimeUpdate.length > 0 &&
    tripDelaySeconds === null
  )
    return "unknownStop";
  if (!isPlausibleDelay(tripDelaySeconds ?? 0) || ![...reports.values()].every(isPlausibleReport))
    return "implausibleTime";
  const prediction = buildTripPrediction(dataset, run, reports, tripDelaySeconds);
  if (assignedStopIndexes.size > 0) prediction.assignedStopIndexes = assignedStopIndexes;
  return { prediction, updatedAtMs };
}
