import { type RideReference, SECOND_MS, toEpochMs } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { RealtimeOverlay } from "../realtime/realtimeOverlay";
import { getStopEventInstants, type StopEvent, type TripRun } from "../realtime/tripRun";
import type { Ride } from "../routing";
import {
  findContinuationTripIndex,
  findLineIndex,
  findStopIndex,
  getArrivalSeconds,
  getDepartureSeconds,
  getFirstRunningServiceDay,
  getServiceDay,
  getServiceDayStartMs,
  getStationIndex,
  getStopName,
  getStopTimeFlags,
  getTripId,
  getTripStopIndexes,
  isTripActive,
  StopTimeFlag,
  tripPatternsSection,
} from "../timetable";
import { getRideStatus } from "./getRideStatus";

type RideSpan = Pick<Ride, "fromPatternStopIndex" | "toPatternStopIndex">;
type TripSpan = RideSpan & Pick<Ride, "tripIndex">;

interface RideMatch extends RideSpan, TripRun {
  /** The absolute difference from the reference's departure. */
  shiftMs: number;
}

/** Accepts any platform of the station `placeId`, or any stop called `name` once that id is gone. */
function createStopMatcher(
  dataset: Dataset,
  placeId: string,
  name: string | undefined,
): (stopIndex: number) => boolean {
  const placeStopIndex = findStopIndex(dataset, placeId);
  if (placeStopIndex === -1) return (stopIndex) => getStopName(dataset, stopIndex) === name;
  const stationIndex = getStationIndex(dataset, placeStopIndex);
  return (stopIndex) => getStationIndex(dataset, stopIndex) === stationIndex;
}

/** Returns each way to ride the reference's line between its stops. A loop can give a trip several. */
function listTripSpans(dataset: Dataset, reference: RideReference): TripSpan[] {
  const { lineIndexes, tripOffsets } = dataset.getSection(tripPatternsSection);
  const lineIndex = findLineIndex(dataset, reference.lineId);
  const isOrigin = createStopMatcher(dataset, reference.fromPlaceId, reference.fromName);
  const isDestination = createStopMatcher(dataset, reference.toPlaceId, reference.toName);

  function listPatternSpans(firstTripIndex: number): RideSpan[] {
    const stopIndexes = getTripStopIndexes(dataset, firstTripIndex);
    const hasFlag = (index: number, flag: number): boolean =>
      (getStopTimeFlags(dataset, firstTripIndex, index) & flag) !== 0;
    // The first and last calls of a through service may allow only staying on board.
    const listCalls = (
      isMatch: (stopIndex: number) => boolean,
      flag: number,
      endIndex: number,
    ): number[] =>
      [...stopIndexes.keys()].filter(
        (index) => isMatch(stopIndexes[index]) && (index === endIndex || hasFlag(index, flag)),
      );
    const alightings = listCalls(isDestination, StopTimeFlag.canAlight, stopIndexes.length - 1);
    return listCalls(isOrigin, StopTimeFlag.canBoard, 0).flatMap((fromPatternStopIndex) =>
      alightings
        .filter((index) => index > fromPatternStopIndex)
        .map((toPatternStopIndex) => ({ fromPatternStopIndex, toPatternStopIndex })),
    );
  }

  const tripSpans: TripSpan[] = [];
  for (let patternIndex = 0; patternIndex < lineIndexes.length; patternIndex++) {
    if (lineIndexes[patternIndex] !== lineIndex) continue;
    const endTripIndex = tripOffsets[patternIndex + 1];
    for (const span of listPatternSpans(tripOffsets[patternIndex])) {
      for (let tripIndex = tripOffsets[patternIndex]; tripIndex < endTripIndex; tripIndex++)
        tripSpans.push({ ...span, tripIndex });
    }
  }
  return tripSpans;
}

function findNearestMatch(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  reference: RideReference,
  maxShiftMs: number,
): RideMatch | undefined {
  const departureMs = toEpochMs(reference.depart);
  const tripSpans = listTripSpans(dataset, reference);
  const firstDay = getFirstRunningServiceDay(dataset, departureMs - maxShiftMs);
  const lastDay = getServiceDay(dataset, departureMs + maxShiftMs);
  const matches: RideMatch[] = [];
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
    for (const span of tripSpans) {
      const seconds = getDepartureSeconds(dataset, span.tripIndex, span.fromPatternStopIndex);
      const shiftMs = Math.abs(dayStartMs + seconds * SECOND_MS - departureMs);
      if (shiftMs <= maxShiftMs && isTripActive(dataset, span.tripIndex, serviceDay))
        matches.push({ ...span, serviceDay, shiftMs });
    }
  }
  function getArrivalShiftMs({ tripIndex, serviceDay, toPatternStopIndex }: RideMatch): number {
    const seconds = getArrivalSeconds(dataset, tripIndex, toPatternStopIndex);
    return Math.abs(
      getServiceDayStartMs(dataset, serviceDay) + seconds * SECOND_MS - toEpochMs(reference.arrive),
    );
  }
  const getIdRank = ({ tripIndex }: RideMatch): number =>
    Number(getTripId(dataset, tripIndex) !== reference.tripId);
  // A trip can call at one station twice within a minute, and skip only one of those calls.
  const getStatusRank = (match: RideMatch): number =>
    Number(getRideStatus(overlay, match) !== "running");
  return matches
    .sort(
      (first, second) =>
        first.shiftMs - second.shiftMs ||
        getArrivalShiftMs(first) - getArrivalShiftMs(second) ||
        getIdRank(first) - getIdRank(second) ||
        getStatusRank(first) - getStatusRank(second),
    )
    .at(0);
}

/** A call at the last station and at the last arrival time is equivalent to the last call. */
function endsAtTerminus(dataset: Dataset, { tripIndex, toPatternStopIndex }: TripSpan): boolean {
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const lastIndex = stopIndexes.length - 1;
  return (
    getStationIndex(dataset, stopIndexes[toPatternStopIndex]) ===
      getStationIndex(dataset, stopIndexes[lastIndex]) &&
    getArrivalSeconds(dataset, tripIndex, toPatternStopIndex) ===
      getArrivalSeconds(dataset, tripIndex, lastIndex)
  );
}

function buildRide(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  { shiftMs, ...match }: RideMatch,
  previous: RideMatch | undefined,
): Ride {
  const { tripIndex, serviceDay, fromPatternStopIndex, toPatternStopIndex } = match;
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  function getEventMs(patternStopIndex: number, event: StopEvent): number {
    const { scheduled, expected } = getStopEventInstants(
      dataset,
      match,
      prediction,
      patternStopIndex,
      event,
    );
    return toEpochMs(expected ?? scheduled);
  }
  return {
    ...match,
    fromStopIndex: stopIndexes[fromPatternStopIndex],
    toStopIndex: stopIndexes[toPatternStopIndex],
    departureMs: getEventMs(fromPatternStopIndex, "departure"),
    arrivalMs: getEventMs(toPatternStopIndex, "arrival"),
    staysOnBoard:
      previous !== undefined &&
      fromPatternStopIndex === 0 &&
      endsAtTerminus(dataset, previous) &&
      findContinuationTripIndex(dataset, previous.tripIndex, previous.serviceDay) === tripIndex,
    transferMetres: 0,
  };
}

/**
 * Returns, for each reference, the ride on its line and between its stops that departs nearest to
 * its time and within `maxShiftMs`, or null. `transferMetres` is left at 0.
 */
export function matchRides(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  references: readonly RideReference[],
  maxShiftMs: number,
): (Ride | null)[] {
  const matches = references.map((reference) =>
    findNearestMatch(dataset, overlay, reference, maxShiftMs),
  );
  return matches.map((match, index) =>
    match ? buildRide(dataset, overlay, match, matches[index - 1]) : null,
  );
}
