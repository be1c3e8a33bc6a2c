import {
  type Departure,
  type DepartureBoard,
  type EndpointRequest,
  formatEpochDay,
  TRANSIT_MODES,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import { getStopEventInstants } from "../realtime/tripRun";
import {
  findStopIndex,
  getLine,
  getServiceDay,
  getStopId,
  getStopPlace,
  getStopPlatform,
  getTripHeadsign,
  getTripId,
  listModesWithoutTimetable,
} from "../timetable";
import { type DepartureEvent, findNextDepartures } from "./findNextDepartures";
import { listBoardingVisits } from "./listBoardingVisits";

function describeDeparture(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  event: DepartureEvent,
): Departure {
  const { tripIndex, serviceDay } = event;
  const { stopIndex, patternStopIndex, lineIndex, mode } = event.visit;
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  return {
    stopId: getStopId(dataset, stopIndex),
    mode,
    destination: getTripHeadsign(dataset, tripIndex),
    cancelled:
      prediction !== undefined &&
      (prediction.cancelled ||
        prediction.stopTimeStates[patternStopIndex] === StopTimeState.skipped),
    platform: getStopPlatform(dataset, stopIndex),
    tripId: getTripId(dataset, tripIndex),
    serviceDate: formatEpochDay(serviceDay),
    vehicleId: overlay.findVehicleId(tripIndex, serviceDay),
    ...getLine(dataset, lineIndex),
    ...getStopEventInstants(dataset, event, prediction, patternStopIndex, "departure"),
  };
}

/** Returns the board of a stop, or of a station with all its platforms; null for an unknown id. */
export function getDepartureBoard(
  dataset: Dataset,
  request: EndpointRequest<"departures">,
  overlay: RealtimeOverlay,
  nowMs: number,
): DepartureBoard | null {
  const stopIndex = findStopIndex(dataset, request.stopId);
  if (stopIndex === -1) return null;
  const visits = listBoardingVisits(dataset, stopIndex);
  const modes = TRANSIT_MODES.filter((mode) => visits.some((visit) => visit.mode === mode));
  const selectedVisits = visits.filter(({ mode }) => mode === (request.mode ?? mode));
  return {
    stop: getStopPlace(dataset, stopIndex),
    modes,
    departures: findNextDepartures(dataset, selectedVisits, overlay, nowMs).map((event) =>
      describeDeparture(dataset, overlay, event),
    ),
    modesWithoutTimetable: listModesWithoutTimetable(dataset, getServiceDay(dataset, nowMs)).filter(
      (mode) => modes.includes(mode),
    ),
  };
}
