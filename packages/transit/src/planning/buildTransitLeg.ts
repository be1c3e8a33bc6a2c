import type { IntermediateStop, TransitLeg } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { describeTripRun } from "../realtime/describeTripRun";
import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import { getLiveStopIndexes, getStopEventInstants } from "../realtime/tripRun";
import type { Ride } from "../routing";
import {
  getGeometryLengthMetres,
  getRideGeometry,
  getStationIndex,
  getStopId,
  getStopName,
  getStopPlatform,
  getStopTimeFlags,
} from "../timetable";
import { toKilometres } from "./buildStreetLeg";

export function buildTransitLeg(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  ride: Ride,
): TransitLeg {
  const { tripIndex, serviceDay } = ride;
  const { fromPatternStopIndex: fromIndex, toPatternStopIndex: toIndex } = ride;
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  const stopIndexes = getLiveStopIndexes(dataset, tripIndex, prediction);
  const [fromStopIndex, toStopIndex] = [stopIndexes[fromIndex], stopIndexes[toIndex]];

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
  const geometry = getRideGeometry(dataset, tripIndex, fromIndex, toIndex);
  return {
    ...describeTripRun(dataset, overlay, ride, fromIndex),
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
    geometry,
    intermediateStops,
    staysOnBoard: ride.staysOnBoard,
  };
}
