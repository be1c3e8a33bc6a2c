import type { EndpointRequest, Trip, TripStop } from "@thonder/domain";

import type { Dataset } from "../dataset";
import type { LiveOverlay } from "../realtime/buildLiveOverlay";
import { describeTripRun } from "../realtime/describeTripRun";
import { StopTimeState, type TripPrediction } from "../realtime/realtimeOverlay";
import { getLiveStopIndexes, getStopEventInstants, type TripRun } from "../realtime/tripRun";
import {
  compactGeometry,
  getRideGeometry,
  getStationIndex,
  getStopId,
  getStopName,
  getStopPlatform,
  getStopPosition,
  getStopTimeFlags,
  getTripHeadsign,
  StopTimeFlag,
} from "../timetable";
import { estimateVehicle } from "../vehicles/estimateVehicles";
import { findTripRun } from "./findTripRun";

const MAX_GEOMETRY_POINT_COUNT = 600;

function listTripStops(
  dataset: Dataset,
  run: TripRun,
  prediction: TripPrediction | undefined,
): TripStop[] {
  const stopIndexes = getLiveStopIndexes(dataset, run.tripIndex, prediction);
  return Array.from(stopIndexes, (stopIndex, patternStopIndex) => {
    const arrival = getStopEventInstants(dataset, run, prediction, patternStopIndex, "arrival");
    const departure = getStopEventInstants(dataset, run, prediction, patternStopIndex, "departure");
    const flags = getStopTimeFlags(dataset, run.tripIndex, patternStopIndex);
    return {
      stopId: getStopId(dataset, stopIndex),
      placeId: getStopId(dataset, getStationIndex(dataset, stopIndex)),
      name: getStopName(dataset, stopIndex),
      platform: getStopPlatform(dataset, stopIndex),
      arrive: arrival.scheduled,
      depart: departure.scheduled,
      expectedArrive: arrival.expected,
      expectedDepart: departure.expected,
      skipped: prediction?.stopTimeStates[patternStopIndex] === StopTimeState.skipped,
      canBoard: (flags & StopTimeFlag.canBoard) !== 0,
      canAlight: (flags & StopTimeFlag.canAlight) !== 0,
      ...getStopPosition(dataset, stopIndex),
    };
  });
}

/** Returns one trip with its live state, or null when it does not run on the requested date. */
export function getTrip(
  dataset: Dataset,
  request: EndpointRequest<"trip">,
  overlay: LiveOverlay,
  nowMs: number,
): Trip | null {
  const run = findTripRun(dataset, request);
  if (run === null) return null;
  const { tripIndex, serviceDay } = run;
  const fields = describeTripRun(dataset, overlay, run, 0);
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  const stops = listTripStops(dataset, run, prediction);
  const lastHeadsign = getTripHeadsign(dataset, tripIndex, stops.length - 1);
  return {
    ...fields,
    headsign:
      lastHeadsign === fields.headsign ? lastHeadsign : `${lastHeadsign} via ${fields.headsign}`,
    vehicleId: fields.vehicleId ?? estimateVehicle(dataset, run, overlay, nowMs)?.vehicleId ?? null,
    cancelled: prediction?.cancelled ?? false,
    stops,
    geometry: compactGeometry(
      getRideGeometry(dataset, tripIndex, 0, stops.length - 1),
      MAX_GEOMETRY_POINT_COUNT,
    ),
  };
}
