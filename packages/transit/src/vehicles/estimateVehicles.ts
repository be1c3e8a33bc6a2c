import { MAP_VEHICLE_SERVICE_TYPES, SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { LiveOverlay } from "../realtime/buildLiveOverlay";
import type { LocatedVehicle } from "../realtime/realtimeFeed";
import type { TripRun } from "../realtime/tripRun";
import { findTripIndex, getServiceDayStartMs, isTripActive } from "../timetable";
import { interpolateRun } from "./interpolateRun";
import { listRunsInService } from "./listRunsInService";
import { getTripLabels } from "./vehicleLabels";

/** An estimated vehicle is named by its service day and trip id. */
const ESTIMATE_ID_PATTERN = /^estimate-(\d+)-(.+)$/;

interface RunPeriod extends TripRun {
  startMs: number;
  endMs: number;
}

interface FleetCache {
  /** The map's runs that have a prediction, with their predicted first and last times. */
  predictedRuns: RunPeriod[];
  /** All requests within one second share one estimate. */
  epochSecond: number;
  vehicles: readonly LocatedVehicle[];
}

const fleetCaches = new WeakMap<LiveOverlay, FleetCache>();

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

function listPredictedRuns(dataset: Dataset, { predictions }: LiveOverlay): RunPeriod[] {
  return predictions
    .filter((prediction) => isMapRun(dataset, prediction))
    .map(({ tripIndex, serviceDay, departureSeconds, arrivalSeconds }) => {
      const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
      const startMs = dayStartMs + departureSeconds[0] * SECOND_MS;
      const endMs = dayStartMs + arrivalSeconds[arrivalSeconds.length - 1] * SECOND_MS;
      return { tripIndex, serviceDay, startMs, endMs };
    });
}

/** Returns the map's vehicles for each source that has no vehicle feed. */
export function estimateVehicles(
  dataset: Dataset,
  overlay: LiveOverlay,
  nowMs: number,
): readonly LocatedVehicle[] {
  if (!dataset.metadata.feeds.some(({ sourceId }) => canEstimateSource(overlay, sourceId)))
    return [];
  const cache = fleetCaches.get(overlay);
  const epochSecond = Math.floor(nowMs / SECOND_MS);
  if (cache?.epochSecond === epochSecond) return cache.vehicles;

  const predictedRuns = cache?.predictedRuns ?? listPredictedRuns(dataset, overlay);
  const vehicles = listRunsInService(dataset, MAP_VEHICLE_SERVICE_TYPES, nowMs, nowMs)
    .filter(({ tripIndex, serviceDay }) => !overlay.findPrediction(tripIndex, serviceDay))
    .concat(predictedRuns.filter(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs))
    .map((run) => estimateVehicle(dataset, run, overlay, nowMs))
    .filter((vehicle) => vehicle !== null);
  fleetCaches.set(overlay, { predictedRuns, epochSecond, vehicles });
  return vehicles;
}
