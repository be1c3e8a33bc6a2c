import { getDistanceMetres } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { isTripActive } from "./serviceDays";
import { getStopPosition } from "./stops";
import { tripsSection } from "./timetableSections";
import { getArrivalSeconds, getDepartureSeconds, getTripStopIndexes } from "./trips";

/** Nobody stays on board through a longer layover. */
const MAX_LAYOVER_SECONDS = 30 * 60;
/** Two stops this close are the two sides of one road. */
const OPPOSITE_STOP_METRES = 150;

function canStayOnBoard(dataset: Dataset, tripIndex: number, nextTripIndex: number): boolean {
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const nextStopIndexes = getTripStopIndexes(dataset, nextTripIndex);
  const lastIndex = stopIndexes.length - 1;
  if (stopIndexes[lastIndex] !== nextStopIndexes[0]) return false;

  const layoverSeconds =
    getDepartureSeconds(dataset, nextTripIndex, 0) -
    getArrivalSeconds(dataset, tripIndex, lastIndex);
  if (layoverSeconds < 0 || layoverSeconds > MAX_LAYOVER_SECONDS) return false;

  // A vehicle that turns back along its own route is not a through service.
  const previousStop = getStopPosition(dataset, stopIndexes[lastIndex - 1]);
  return (
    getDistanceMetres(previousStop, getStopPosition(dataset, nextStopIndexes[1])) >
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
