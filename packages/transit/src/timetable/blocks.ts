import { getDistanceMetres } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { isTripActive } from "./serviceDays";
import { getStopPosition } from "./stops";
import { inSeatTransfersSection, tripsSection } from "./timetableSections";
import { getArrivalSeconds, getDepartureSeconds, getTripStopIndexes } from "./trips";

/** A longer layover between two trips of a block is a change. */
const MAX_LAYOVER_SECONDS = 30 * 60;
/** Two stops this close are the two sides of one road. */
const OPPOSITE_STOP_METRES = 150;

function hasInSeatTransfer(dataset: Dataset, tripIndex: number, nextTripIndex: number): boolean {
  if (!dataset.hasSection(inSeatTransfersSection)) return false;
  const { offsets, toTripIndexes } = dataset.getSection(inSeatTransfersSection);
  return toTripIndexes.subarray(offsets[tripIndex], offsets[tripIndex + 1]).includes(nextTripIndex);
}

function getStopDistanceMetres(
  dataset: Dataset,
  stopIndex: number,
  otherStopIndex: number,
): number {
  return getDistanceMetres(
    getStopPosition(dataset, stopIndex),
    getStopPosition(dataset, otherStopIndex),
  );
}

function canStayOnBoard(dataset: Dataset, tripIndex: number, nextTripIndex: number): boolean {
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const nextStopIndexes = getTripStopIndexes(dataset, nextTripIndex);
  const lastIndex = stopIndexes.length - 1;
  const layoverSeconds =
    getDepartureSeconds(dataset, nextTripIndex, 0) -
    getArrivalSeconds(dataset, tripIndex, lastIndex);
  if (layoverSeconds < 0) return false;
  if (hasInSeatTransfer(dataset, tripIndex, nextTripIndex)) return true;
  return (
    layoverSeconds <= MAX_LAYOVER_SECONDS &&
    // An alias of a stop has its position but not its index.
    getStopDistanceMetres(dataset, stopIndexes[lastIndex], nextStopIndexes[0]) === 0 &&
    // A vehicle that turns back along its own route is not a through service.
    getStopDistanceMetres(dataset, stopIndexes[lastIndex - 1], nextStopIndexes[1]) >
      OPPOSITE_STOP_METRES
  );
}

/** Returns the trip that passengers of `tripIndex` can stay on board for on `serviceDay`, or -1. */
export function findContinuationTripIndex(
  dataset: Dataset,
  tripIndex: number,
  serviceDay: number,
): number {
  const { nextBlockTripIndexes } = dataset.getSection(tripsSection);
  let nextTripIndex = nextBlockTripIndexes[tripIndex];
  while (nextTripIndex !== -1 && !isTripActive(dataset, nextTripIndex, serviceDay))
    nextTripIndex = nextBlockTripIndexes[nextTripIndex];
  return nextTripIndex !== -1 && canStayOnBoard(dataset, tripIndex, nextTripIndex)
    ? nextTripIndex
    : -1;
}
