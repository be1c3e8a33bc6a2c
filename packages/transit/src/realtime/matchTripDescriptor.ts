import { SECOND_MS, toEpochDay } from "@thonder/domain";
import bindings from "gtfs-realtime-bindings";

import { findMinimum } from "../collections";
import type { Dataset } from "../dataset";
import {
  findRouteLineIndex,
  findTripIndex,
  getArrivalSeconds,
  getDepartureSeconds,
  getServiceDay,
  getServiceDayStartMs,
  getTripStopCount,
  isTripActive,
  tripPatternsSection,
} from "../timetable";
import type { FeedTripDescriptor } from "./decodeFeedMessage";
import { listFrequencyTripIndexes } from "./frequencyTrips";
import type { FeedContext, SkipReason } from "./realtimeFeed";
import type { TripRun } from "./tripRun";

const { SCHEDULED, UNSCHEDULED, CANCELED } =
  bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
/** Added to the reference after the bindings were generated. */
const DELETED = 7;
const CANCELLED_RELATIONSHIPS: readonly number[] = [CANCELED, DELETED];
/** The other relationships describe a trip that the timetable does not have. */
const TIMETABLE_RELATIONSHIPS = [SCHEDULED, UNSCHEDULED, ...CANCELLED_RELATIONSHIPS];

/** How far `start_time` may lie from the nearest run of a frequency-based trip. */
const MAX_START_OFFSET_SECONDS = 30 * 60;
/** Without `start_date`, a run on another day than the message's must be this close in time. */
const ADJACENT_DAY_WINDOW_SECONDS = 3 * 3600;

export interface MatchedTripRun extends TripRun {
  /** `start_time` minus the timetable start; non-zero only for a frequency-based trip. */
  startOffsetSeconds: number;
}

type MatchedTrip = Omit<MatchedTripRun, "serviceDay">;

export function isCancellation({ scheduleRelationship = SCHEDULED }: FeedTripDescriptor): boolean {
  return CANCELLED_RELATIONSHIPS.includes(scheduleRelationship);
}

/** Returns NaN for an absent or malformed `HH:MM:SS`. */
function parseStartSeconds(startTime = ""): number {
  const [hours, minutes, seconds] = startTime.split(":").map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

/** Returns NaN for a malformed `YYYYMMDD`. */
function parseStartDay(startDate: string): number {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(startDate);
  return parts ? toEpochDay(parts.slice(1).join("-")) : NaN;
}

/** Returns the seconds between `epochMs` and the run's timetable span; 0 inside it. */
function getSecondsFromRun(dataset: Dataset, run: TripRun, epochMs: number): number {
  const seconds = (epochMs - getServiceDayStartMs(dataset, run.serviceDay)) / SECOND_MS;
  const lastStopIndex = getTripStopCount(dataset, run.tripIndex) - 1;
  return Math.max(
    0,
    getDepartureSeconds(dataset, run.tripIndex, 0) - seconds,
    seconds - getArrivalSeconds(dataset, run.tripIndex, lastStopIndex),
  );
}

function findServiceDay(
  { dataset, timestampMs }: FeedContext,
  tripIndex: number,
  startDate: string | undefined,
): number | undefined {
  if (startDate) {
    const serviceDay = parseStartDay(startDate);
    return isTripActive(dataset, tripIndex, serviceDay) ? serviceDay : undefined;
  }
  const messageDay = getServiceDay(dataset, timestampMs);
  return findMinimum([messageDay, messageDay - 1, messageDay + 1], (serviceDay) => {
    if (!isTripActive(dataset, tripIndex, serviceDay)) return Infinity;
    const seconds = getSecondsFromRun(dataset, { tripIndex, serviceDay }, timestampMs);
    return serviceDay === messageDay || seconds <= ADJACENT_DAY_WINDOW_SECONDS ? seconds : Infinity;
  });
}

function matchTripById(
  { dataset, sourceId }: FeedContext,
  { tripId, startTime }: FeedTripDescriptor,
): MatchedTrip | SkipReason {
  const id = `${sourceId}:${tripId}`;
  const tripIndex = findTripIndex(dataset, id);
  if (tripIndex !== -1) return { tripIndex, startOffsetSeconds: 0 };

  const candidates = listFrequencyTripIndexes(dataset, id);
  if (candidates.length === 0) return "unknownTrip";
  const startSeconds = parseStartSeconds(startTime);
  const getOffsetSeconds = (candidate: number): number =>
    startSeconds - getDepartureSeconds(dataset, candidate, 0);
  const nearestIndex = findMinimum(candidates, (candidate) =>
    Math.abs(getOffsetSeconds(candidate)),
  );
  if (nearestIndex === undefined) return "ambiguousTrip";
  const startOffsetSeconds = getOffsetSeconds(nearestIndex);
  return Math.abs(startOffsetSeconds) > MAX_START_OFFSET_SECONDS
    ? "unknownTrip"
    : { tripIndex: nearestIndex, startOffsetSeconds };
}

/** The dataset has no `direction_id`, so the route, date and start time must name one trip. */
function matchTripByRoute(
  context: FeedContext,
  { routeId = "", startTime, startDate }: FeedTripDescriptor,
): MatchedTrip | SkipReason {
  const { dataset, sourceId } = context;
  const lineIndex = findRouteLineIndex(dataset, `${sourceId}:${routeId}`);
  if (lineIndex === -1) return "unknownTrip";
  const { lineIndexes, tripOffsets } = dataset.getSection(tripPatternsSection);
  const startSeconds = parseStartSeconds(startTime);
  const tripIndexes: number[] = [];
  for (let patternIndex = 0; patternIndex < lineIndexes.length; patternIndex++) {
    if (lineIndexes[patternIndex] !== lineIndex) continue;
    for (let index = tripOffsets[patternIndex]; index < tripOffsets[patternIndex + 1]; index++) {
      if (
        getDepartureSeconds(dataset, index, 0) === startSeconds &&
        findServiceDay(context, index, startDate) !== undefined
      )
        tripIndexes.push(index);
    }
  }
  if (tripIndexes.length === 1) return { tripIndex: tripIndexes[0], startOffsetSeconds: 0 };
  return tripIndexes.length === 0 ? "unknownTrip" : "ambiguousTrip";
}

/** Returns the timetable run that `descriptor` names. */
export function matchTripDescriptor(
  context: FeedContext,
  descriptor: FeedTripDescriptor = {},
): MatchedTripRun | SkipReason {
  if (!TIMETABLE_RELATIONSHIPS.includes(descriptor.scheduleRelationship ?? SCHEDULED))
    return "addedTrip";
  const trip = (descriptor.tripId ? matchTripById : matchTripByRoute)(context, descriptor);
  if (typeof trip === "string") return trip;
  const serviceDay = findServiceDay(context, trip.tripIndex, descriptor.startDate);
  return serviceDay === undefined ? "tripNotRunning" : { ...trip, serviceDay };
}
