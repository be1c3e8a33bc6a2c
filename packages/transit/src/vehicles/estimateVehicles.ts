import { MAP_VEHICLE_SERVICE_TYPES } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { LiveOverlay } from "../realtime/buildLiveOverlay";
import type { LocatedVehicle } from "../realtime/realtimeFeed";
import type { TripRun } from "../realtime/tripRun";
import { findTripIndex, isTripActive } from "../timetable";
import { interpolateRun } from "./interpolateRun";
import { listRunsInService } from "./listRunsInService";
import { getTripLabels } from "./vehicleLabels";

/** An estimated vehicle is named by its service day and trip id. */
const ESTIMATE_ID_PATTERN = /^estimate-(\d+)-(.+)$/;

export function isMapRun(dataset: Dataset, { tripIndex }: TripRun): boolean {
  return MAP_VEHICLE_SERVICE_TYPES.includes(getTripLabels(dataset, tripIndex).line.serviceType);
}

/** An estimate never stands in for a feed that is silent, or that could not be read. */
function canEstimateSource(overlay: LiveOverlay, sourceId: string): boolean {
  return overlay.vehicleStatus !== "unavailable" && !overlay.reportingSourceIds.includes(sourceId);
}

/** Returns the run's vehicle as the timetable and any trip update place it, if it is under way. */
export function estimateVehicle(
  dataset: Dataset,
  run: TripRun,
  overlay: LiveOverlay,
  nowMs: number,
): LocatedVehicle | null {
  const { tripIndex, serviceDay } = run;
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  const location = prediction?.cancelled ? null : interpolateRun(dataset, run, prediction, nowMs);
  if (location === null) return null;
  const { tripId, sourceId } = getTripLabels(dataset, tripIndex);
  if (!canEstimateSource(overlay, sourceId)) return null;
  return {
    vehicleId: `estimate-${serviceDay}-${tripId}`,
    tripIndex,
    serviceDay,
    lat: location.lat,
    lon: location.lon,
    bearing: location.bearing,
    nextPatternStopIndex: location.nextPatternStopIndex,
    updatedAtMs: nowMs,
    estimated: true,
  };
}

export function findEstimatedVehicle(
  dataset: Dataset,
  vehicleId: string,
  overlay: LiveOverlay,
  nowMs: number,
): LocatedVehicle | null {
  const match = ESTIMATE_ID_PATTERN.exec(vehicleId);
  if (match === null) return null;
  const serviceDay = Number(match[1]);
  const tripIndex = findTripIndex(dataset, match[2]);
  return tripIndex !== -1 && isTripActive(dataset, tripIndex, serviceDay)
    ? estimateVehicle(dataset, { tripIndex, serviceDay }, overlay, nowMs)
    : null;
}

/** Returns the map's vehicles for each source that has no vehicle feed. */
export function estimateVehicles(
  dataset: Dataset,
  overlay: LiveOverlay,
  nowMs: number,
): LocatedVehicle[] {
  if (!dataset.metadata.feeds.some(({ sourceId }) => canEstimateSource(overlay, sourceId)))
    return [];
  const timetableRuns = listRunsInService(dataset, MAP_VEHICLE_SERVICE_TYPES, nowMs, nowMs).filter(
    ({ tripIndex, serviceDay }) => overlay.findPrediction(tripIndex, serviceDay) === undefined,
  );
  const predictedRuns = overlay.predictions.filter((run) => isMapRun(dataset, run));
  return [...timetableRuns, ...predictedRuns]
    .map((run) => estimateVehicle(dataset, run, overlay, nowMs))
    .filter((vehicle) => vehicle !== null);
}
