import type { Dataset } from "../dataset";
import { tripDetailsSection, tripPatternsSection, tripsSection } from "./timetableSections";
import { decodeTristate } from "./tristate";

export function getTripCount(dataset: Dataset): number {
  return dataset.getSection(tripsSection).patternIndexes.length;
}

/** Returns the index of the trip `tripId`, or -1. */
export function findTripIndex(dataset: Dataset, tripId: string): number {
  const { ids, idSortOrder } = dataset.getSection(tripDetailsSection);
  return ids.findIndex(tripId, idSortOrder);
}

export function getTripId(dataset: Dataset, tripIndex: number): string {
  return dataset.getSection(tripDetailsSection).ids.get(tripIndex);
}

/** Returns the index of the headsign with which the trip leaves `patternStopIndex`. */
export function getHeadsignIndex(
  dataset: Dataset,
  tripIndex: number,
  patternStopIndex: number,
): number {
  const { headsignIndexes, outwardHeadsignIndexes, turningIndexes } =
    dataset.getSection(tripDetailsSection);
  const isOutward = patternStopIndex < turningIndexes[tripIndex];
  return (isOutward ? outwardHeadsignIndexes : headsignIndexes)[tripIndex];
}

export function getHeadsign(dataset: Dataset, headsignIndex: number): string {
  return dataset.getSection(tripDetailsSection).headsigns.get(headsignIndex);
}

export function getTripHeadsign(
  dataset: Dataset,
  tripIndex: number,
  patternStopIndex: number,
): string {
  return getHeadsign(dataset, getHeadsignIndex(dataset, tripIndex, patternStopIndex));
}

export function getTripPatternIndex(dataset: Dataset, tripIndex: number): number {
  return dataset.getSection(tripsSection).patternIndexes[tripIndex];
}

export function getTripLineIndex(dataset: Dataset, tripIndex: number): number {
  const { lineIndexes } = dataset.getSection(tripPatternsSection);
  return lineIndexes[getTripPatternIndex(dataset, tripIndex)];
}

export function getTripWheelchairAccessible(dataset: Dataset, tripIndex: number): boolean | null {
  return decodeTristate(dataset.getSection(tripsSection).wheelchairAccessible[tripIndex]);
}

export function getTripBikesAllowed(dataset: Dataset, tripIndex: number): boolean | null {
  return decodeTristate(dataset.getSection(tripsSection).bikesAllowed[tripIndex]);
}

/** Returns the stops that the trip calls at. A `patternStopIndex` is an index into this array. */
export function getTripStopIndexes(dataset: Dataset, tripIndex: number): Int32Array {
  const { stopOffsets, stopIndexes } = dataset.getSection(tripPatternsSection);
  const patternIndex = getTripPatternIndex(dataset, tripIndex);
  return stopIndexes.subarray(stopOffsets[patternIndex], stopOffsets[patternIndex + 1]);
}

export function getTripStopCount(dataset: Dataset, tripIndex: number): number {
  const { stopOffsets } = dataset.getSection(tripPatternsSection);
  const patternIndex = getTripPatternIndex(dataset, tripIndex);
  return stopOffsets[patternIndex + 1] - stopOffsets[patternIndex];
}

/** Returns the `StopTimeFlag` bits of one stop time. */
export function getStopTimeFlags(
  dataset: Dataset,
  tripIndex: number,
  patternStopIndex: number,
): number {
  const { stopOffsets, stopTimeFlags } = dataset.getSection(tripPatternsSection);
  return stopTimeFlags[stopOffsets[getTripPatternIndex(dataset, tripIndex)] + patternStopIndex];
}

/** Returns the timetable arrival in seconds from the start of the service day. */
export function getArrivalSeconds(
  dataset: Dataset,
  tripIndex: number,
  patternStopIndex: number,
): number {
  const { startSeconds, profileSeconds, arrivalProfileStarts } = dataset.getSection(tripsSection);
  return (
    startSeconds[tripIndex] + profileSeconds[arrivalProfileStarts[tripIndex] + patternStopIndex]
  );
}

/** Returns the timetable departure in seconds from the start of the service day. */
export function getDepartureSeconds(
  dataset: Dataset,
  tripIndex: number,
  patternStopIndex: number,
): number {
  const { startSeconds, profileSeconds, departureProfileStarts } = dataset.getSection(tripsSection);
  return (
    startSeconds[tripIndex] + profileSeconds[departureProfileStarts[tripIndex] + patternStopIndex]
  );
}

/** Returns the feed's `stop_sequence` of one stop time. */
export function getStopSequence(
  dataset: Dataset,
  tripIndex: number,
  patternStopIndex: number,
): number {
  const { stopSequenceStarts, stopSequences } = dataset.getSection(tripDetailsSection);
  const start = stopSequenceStarts[tripIndex];
  return start === -1 ? patternStopIndex + 1 : stopSequences[start + patternStopIndex];
}
