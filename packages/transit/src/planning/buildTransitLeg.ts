import { formatEpochDay, type IntermediateStop, type TransitLeg } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import { getStopEventInstants } from "../realtime/tripRun";
import type { Ride } from "../routing";
import {
  getGeometryLengthMetres,
  getLine,
  getLineMode,
  getRideGeometry,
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
  const prediction = overlay.findPrediction(tripIndex, serviceDay);

  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const intermediateStops: IntermediateStop[] = [];
  for (let index = fromIndex + 1; index < toIndex; index++) {
    if (getStopTimeFlags(dataset, tripIndex, index) === 0) continue;
    if (prediction?.stopTimeStates[index] === StopTimeState.skipped) continue;
    const { scheduled, expected } = getStopEventInstants(
      dataset,
      ride,
      prediction,
      index,
      "arrival",
    );
    intermediateStops.push({
      stopId: getStopId(dataset, stopIndexes[index]),
      name: getStopName(dataset, stopIndexes[index]),
      scheduled,
      expected,
    });
  }

  const departure = getStopEventInstants(dataset, ride, prediction, fromIndex, "departure");
  const arrival = getStopEventInstants(dataset, ride, prediction, toIndex, "arrival");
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
    depart: departure.scheduled,
    arrive: arrival.scheduled,
    expectedDepart: departure.expected,
    expectedArrive: arrival.expected,
    distanceKm: toKilometres(getGeometryLengthMetres(geometry)),
    vehicleId: overlay.findVehicleId(tripIndex, serviceDay),
    geometry,
    intermediateStops,
    staysOnBoard: ride.staysOnBoard,
  };
}
