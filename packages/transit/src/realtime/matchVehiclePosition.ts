import {
  getBearingDegrees,
  getDistanceMetres,
  idSchema,
  type Position,
  positionSchema,
  SECOND_MS,
} from "@thonder/domain";
import bindings from "gtfs-realtime-bindings";

import { findMinimum } from "../collections";
import type { Dataset } from "../dataset";
import {
  getArrivalSeconds,
  getServiceDayStartMs,
  getStopPosition,
  getTripStopIndexes,
} from "../timetable";
import type { FeedVehiclePosition } from "./decodeFeedMessage";
import { findPatternStopIndex } from "./findPatternStopIndex";
import { getMeasurementMs } from "./matchEntities";
import { matchTripDescriptor } from "./matchTripDescriptor";
import type { FeedContext, LocatedVehicle, SkipReason } from "./realtimeFeed";
import type { TripRun } from "./tripRun";

const { STOPPED_AT } = bindings.transit_realtime.VehiclePosition.VehicleStopStatus;

/** Small, so that the timetable only decides between two passes along the same road. */
const METRES_PER_SECOND_OF_DEVIATION = 0.02;
const AT_STOP_RADIUS_METRES = 40;

/**
 * Returns the second stop of the pair between which `position` is the smallest detour, or the
 * index after it when the vehicle is at that stop.
 */
function inferNextPatternStopIndex(
  dataset: Dataset,
  { tripIndex, serviceDay }: TripRun,
  position: Position,
  epochMs: number,
): number {
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const seconds = (epochMs - getServiceDayStartMs(dataset, serviceDay)) / SECOND_MS;
  const getCostMetres = (index: number): number => {
    if (index === 0) return Infinity;
    const from = getStopPosition(dataset, stopIndexes[index - 1]);
    const to = getStopPosition(dataset, stopIndexes[index]);
    const detourMetres =
      getDistanceMetres(from, position) +
      getDistanceMetres(position, to) -
      getDistanceMetres(from, to);
    const deviationSeconds = Math.abs(getArrivalSeconds(dataset, tripIndex, index) - seconds);
    return detourMetres + deviationSeconds * METRES_PER_SECOND_OF_DEVIATION;
  };
  const index = findMinimum(stopIndexes.keys(), getCostMetres) ?? 1;
  const distanceMetres = getDistanceMetres(position, getStopPosition(dataset, stopIndexes[index]));
  return index + Number(distanceMetres <= AT_STOP_RADIUS_METRES);
}

/** Returns the direction of the pair of stops that ends at `patternStopIndex`, or of the first. */
function inferBearing(dataset: Dataset, stopIndexes: Int32Array, patternStopIndex: number): number {
  const toIndex = Math.max(patternStopIndex, 1);
  return getBearingDegrees(
    getStopPosition(dataset, stopIndexes[toIndex - 1]),
    getStopPosition(dataset, stopIndexes[toIndex]),
  );
}

/** A receiver without a satellite fix reports 0, 0. */
function readPosition({ position }: FeedVehiclePosition): Position | undefined {
  if (position === undefined || (position.latitude === 0 && position.longitude === 0))
    return undefined;
  return positionSchema.safeParse({ lat: position.latitude, lon: position.longitude }).data;
}

export function matchVehiclePosition(
  context: FeedContext,
  entityId: string,
  report: FeedVehiclePosition,
): LocatedVehicle | SkipReason {
  const { dataset, sourceId } = context;
  const run = matchTripDescriptor(context, report.trip);
  if (typeof run === "string") return run;
  const position = readPosition(report);
  if (position === undefined) return "invalidPosition";
  const vehicleId = `${sourceId}:${report.vehicle?.id || entityId}`;
  if (!idSchema.safeParse(vehicleId).success) return "invalidVehicleId";

  const { tripIndex, serviceDay } = run;
  const updatedAtMs = getMeasurementMs(context, report.timestamp);
  const stopIndexes = getTripStopIndexes(dataset, tripIndex);
  const currentIndex = findPatternStopIndex(context, tripIndex, {
    stopId: report.stopId,
    stopSequence: report.currentStopSequence,
  });
  const nextPatternStopIndex = Math.min(
    currentIndex === -1
      ? inferNextPatternStopIndex(dataset, run, position, updatedAtMs)
      : currentIndex + Number(report.currentStatus === STOPPED_AT),
    stopIndexes.length - 1,
  );
  const reportedBearing = Math.round(report.position?.bearing ?? NaN);
  return {
    vehicleId,
    tripIndex,
    serviceDay,
    lat: position.lat,
    lon: position.lon,
    bearing:
      reportedBearing >= 0 && reportedBearing <= 360
        ? Math.abs(reportedBearing) % 360
        : inferBearing(dataset, stopIndexes, nextPatternStopIndex),
    nextPatternStopIndex,
    updatedAtMs,
    estimated: false,
  };
}
