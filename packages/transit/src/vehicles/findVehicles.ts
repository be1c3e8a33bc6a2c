import {
  containsPosition,
  type EndpointRequest,
  formatEpochDay,
  formatInstant,
  type VehiclePosition,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { LiveOverlay } from "../realtime/buildLiveOverlay";
import type { LocatedVehicle } from "../realtime/realtimeFeed";
import { StopTimeState } from "../realtime/realtimeOverlay";
import { getStopEventInstants } from "../realtime/tripRun";
import {
  getLine,
  getStopId,
  getStopName,
  getTripHeadsign,
  getTripId,
  getTripLineIndex,
  getTripStopIndexes,
  roundCoordinate,
} from "../timetable";
import { estimateVehicles, findEstimatedVehicle, isMapRun } from "./estimateVehicles";

function describeVehicle(
  dataset: Dataset,
  overlay: LiveOverlay,
  vehicle: LocatedVehicle,
): VehiclePosition {
  const { tripIndex, serviceDay } = vehicle;
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  let nextIndex = vehicle.nextPatternStopIndex;
  while (
    prediction?.stopTimeStates[nextIndex] === StopTimeState.skipped &&
    nextIndex < stopIndexes.length - 1
  )
    nextIndex++;
  const arrival = getStopEventInstants(dataset, vehicle, prediction, nextIndex, "arrival");
  return {
    vehicleId: vehicle.vehicleId,
    lat: roundCoordinate(vehicle.lat),
    lon: roundCoordinate(vehicle.lon),
    bearing: vehicle.bearing,
    updatedAt: formatInstant(vehicle.updatedAtMs),
    estimated: vehicle.estimated,
    tripId: getTripId(dataset, tripIndex),
    serviceDate: formatEpochDay(serviceDay),
    headsign: getTripHeadsign(dataset, tripIndex),
    nextStopId: getStopId(dataset, stopIndexes[nextIndex]),
    nextStopName: getStopName(dataset, stopIndexes[nextIndex]),
    scheduledArrival: arrival.scheduled,
    expectedArrival: arrival.expected,
    ...getLine(dataset, getTripLineIndex(dataset, tripIndex)),
  };
}

/** Returns the map's vehicles inside `bbox`, and the vehicle `vehicleId` wherever it is. */
export function findVehicles(
  dataset: Dataset,
  { bbox, vehicleId }: EndpointRequest<"vehicles">,
  overlay: LiveOverlay,
  nowMs: number,
): VehiclePosition[] {
  const vehicles =
    bbox === undefined
      ? []
      : [...overlay.vehicles, ...estimateVehicles(dataset, overlay, nowMs)].filter(
          (vehicle) => containsPosition(bbox, vehicle) && isMapRun(dataset, vehicle),
        );
  const isRequested = (vehicle: LocatedVehicle): boolean => vehicle.vehicleId === vehicleId;
  if (vehicleId !== undefined && !vehicles.some(isRequested)) {
    const vehicle =
      overlay.vehicles.find(isRequested) ??
      findEstimatedVehicle(dataset, vehicleId, overlay, nowMs);
    if (vehicle !== null) vehicles.push(vehicle);
  }
  return vehicles.map((vehicle) => describeVehicle(dataset, overlay, vehicle));
}
