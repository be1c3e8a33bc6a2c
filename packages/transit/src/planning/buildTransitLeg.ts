import {
  formatEpochDay,
  formatInstant,
  type IntermediateStop,
  SECOND_MS,
  type TransitLeg,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import type { Ride } from "../routing";
import {
  getArrivalSeconds,
  getDepartureSeconds,
  getGeometryLengthMetres,
  getLine,
  getLineMode,
  getRideGeometry,
  getServiceDayStartMs,
  getStationIndex,
  getStopId,
  getStopName,
  getStopPlatform,
  getStopTimeFlags,
  getTripHeadsign,
  getTripId,
  getTripLineIndex,
  getTripStopIndexes,
} from "../timetable";
import { toKilometres } from "./buildStreetLeg";

export function buildTransitLeg(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  ride: Ride,
): TransitLeg {
  const { tripIndex, serviceDay, fromStopIndex, toStopIndex } = ride;
  const { fromPatternStopIndex: fromIndex, toPatternStopIndex: toIndex } = ride;
  const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
  const prediction = overlay.findPrediction(tripIndex, serviceDay);

  function formatTime(seconds: number): string {
    return formatInstant(dayStartMs + seconds * SECOND_MS);
  }

  function formatExpected(
    index: number,
    column: "arrivalSeconds" | "departureSeconds",
  ): string | null {
    return prediction?.stopTimeStates[index] === StopTimeState.predicted
      ? formatTime(prediction[column][index])
      : null;
  }

  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const intermediateStops: IntermediateStop[] = [];
  for (let index = fromIndex + 1; index < toIndex; index++) {
    if (getStopTimeFlags(dataset, tripIndex, index) === 0) continue;
    if (prediction?.stopTimeStates[index] === StopTimeState.skipped) continue;
    intermediateStops.push({
      stopId: getStopId(dataset, stopIndexes[index]),
      name: getStopName(dataset, stopIndexes[index]),
      scheduled: formatTime(getArrivalSeconds(dataset, tripIndex, index)),
      expected: formatExpected(index, "arrivalSeconds"),
    });
  }

  const lineIndex = getTripLineIndex(dataset, tripIndex);
  const geometry = getRideGeometry(dataset, tripIndex, fromIndex, toIndex);
  return {
    mode: getLineMode(dataset, lineIndex),
    ...getLine(dataset, lineIndex),
    tripId: getTripId(dataset, tripIndex),
    serviceDate: formatEpochDay(serviceDay),
    headsign: getTripHeadsign(dataset, tripIndex),
    fromName: getStopName(dataset, fromStopIndex),
    toName: getStopName(dataset, toStopIndex),
    fromStopId: getStopId(dataset, fromStopIndex),
    toStopId: getStopId(dataset, toStopIndex),
    fromPlaceId: getStopId(dataset, getStationIndex(dataset, fromStopIndex)),
    toPlaceId: getStopId(dataset, getStationIndex(dataset, toStopIndex)),
    fromPlatform: getStopPlatform(dataset, fromStopIndex),
    toPlatform: getStopPlatform(dataset, toStopIndex),
    depart: formatTime(getDepartureSeconds(dataset, tripIndex, fromIndex)),
    arrive: formatTime(getArrivalSeconds(dataset, tripIndex, toIndex)),
    expectedDepart: formatExpected(fromIndex, "departureSeconds"),
    expectedArrive: formatExpected(toIndex, "arrivalSeconds"),
    distanceKm: toKilometres(getGeometryLengthMetres(geometry)),
    vehicleId: overlay.findVehicleId(tripIndex, serviceDay),
    geometry,
    intermediateStops,
    staysOnBoard: ride.staysOnBoard,
  };
}
