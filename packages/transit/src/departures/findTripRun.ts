import { type EndpointRequest, SECOND_MS, toEpochDay, toEpochMs } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { TripRun } from "../realtime/tripRun";
import {
  findLineIndex,
  findStopIndex,
  findTripIndex,
  getDepartureSeconds,
  getServiceDayStartMs,
  getStationIndex,
  isTripActive,
} from "../timetable";
import { listBoardingVisits } from "./listBoardingVisits";

/**
 * Returns the run that `request` names. A feed may reuse a trip id for another trip, so where the
 * request has a line, stop and time, those decide, and the id only breaks a tie.
 */
export function findTripRun(
  dataset: Dataset,
  { tripId, serviceDate, lineId, stopId, scheduled }: EndpointRequest<"trip">,
): TripRun | null {
  const serviceDay = toEpochDay(serviceDate);
  const idTripIndex = findTripIndex(dataset, tripId);
  if (lineId === undefined || stopId === undefined || scheduled === undefined) {
    return idTripIndex !== -1 && isTripActive(dataset, idTripIndex, serviceDay)
      ? { tripIndex: idTripIndex, serviceDay }
      : null;
  }

  const stopIndex = findStopIndex(dataset, stopId);
  if (stopIndex === -1) return null;
  const lineIndex = findLineIndex(dataset, lineId);
  const seconds = (toEpochMs(scheduled) - getServiceDayStartMs(dataset, serviceDay)) / SECOND_MS;
  const tripIndexes: number[] = [];
  // After a platform change, `stopId` is not the platform of the timetable.
  for (const visit of listBoardingVisits(dataset, getStationIndex(dataset, stopIndex))) {
    if (visit.lineIndex !== lineIndex) continue;
    for (let tripIndex = visit.firstTripIndex; tripIndex < visit.endTripIndex; tripIndex++) {
      if (
        getDepartureSeconds(dataset, tripIndex, visit.patternStopIndex) === seconds &&
        isTripActive(dataset, tripIndex, serviceDay)
      )
        tripIndexes.push(tripIndex);
    }
  }
  if (tripIndexes.length === 0) return null;
  return {
    tripIndex: tripIndexes.includes(idTripIndex) ? idTripIndex : tripIndexes[0],
    serviceDay,
  };
}
