import { containsPosition, type EndpointRequest, type VehiclePosition } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { LiveOverlay } from "../realtime/buildLiveOverlay";
import { formatCachedEpochDay, formatCachedInstant } from "../realtime/cachedTimeFormats";
import type { LocatedVehicle } from "../realtime/realtimeFeed";
import { StopTimeState } from "../realtime/realtimeOverlay";
import { getLiveStopIndexes, getStopEventInstants } from "../realtime/tripRun";
import { getHeadsignIndex, roundCoordinate } from "../timetable";
import { estimateVehicles, findEstimatedVehicle, isMapRun } from "./estimateVehicles";
import { getHeadsignLabel, getStopLabels, getTripLabels } from "./vehicleLabels";

function describeVehicle(
  dataset: Dataset,
  overlay: LiveOverlay,
  vehicle: LocatedVehicle,
): VehiclePosition {
  const { tripIndex, serviceDay } = vehicle;
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  const stopIndexes = getLiveStopIndexes(dataset, tripIndex, prediction);
  let nextIndex = vehicle.nextPatternStopIndex;
  while (
    prediction?.stopTimeStates[nextIndex] === StopTimeState.skipped &&
    nextIndex < stopIndexes.length - 1
  )
    nextIndex++;
  const arrival = getStopEventInstants(dataset, vehicle, prediction, nextIndex, "arrival");
  const { tripId, line } = getTripLabels(dataset, tripIndex);
  const headsignIndex = getHeadsignIndex(dataset, tripIndex, Math.max(nextIndex - 1, 0));
  const nextStop = getStopLabels(dataset, stopIndexes[nextIndex]);
  return {
    vehicleId: vehicle.vehicleId,
    lat: roundCoordinate(vehicle.lat),
    lon: roundCoordinate(vehicle.lon),
    bearing: vehicle.bearing,
    updatedAt: formatCachedInstant(vehicle.updatedAtMs),
    estimated: vehicle.estimated,
    tripId,
    serviceDate: formatCachedEpochDay(serviceDay),
    headsign: getHeadsignLabel(dataset, headsignIndex),
    nextStopId: nextStop.stopId,
    nextStopName: nextStop.name,
    scheduledArrival: arrival.scheduled,
    expectedArrival: arrival.expected,
    lineId: line.lineId,
    line: line.line,
    operator: line.operator,
    serviceType: line.serviceType,
    lineColour: line.lineColour,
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
