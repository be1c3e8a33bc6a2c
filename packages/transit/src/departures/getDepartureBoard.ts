import {
  type Departure,
  type DepartureBoard,
  type EndpointRequest,
  TRANSIT_MODES,
} from "@thonder/domain";

import type { Dataset } from "../dataset";
import { describeTripRun } from "../realtime/describeTripRun";
import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import { getLiveStopIndexes, getStopEventInstants } from "../realtime/tripRun";
import {
  findStopIndex,
  getServiceDay,
  getStopId,
  getStopPlace,
  getStopPlatform,
  listModesWithoutTimetable,
} from "../timetable";
import { type DepartureEvent, findNextDepartures } from "./findNextDepartures";
import { listAssignedVisits } from "./listAssignedVisits";
import { listBoardingVisits } from "./listBoardingVisits";

function describeDeparture(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  event: DepartureEvent,
): Departure {
  const { tripIndex, serviceDay } = event;
  const { patternStopIndex } = event.visit;
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  const stopIndex = getLiveStopIndexes(dataset, tripIndex, prediction)[patternStopIndex];
  const { headsign, ...fields } = describeTripRun(dataset, overlay, event, patternStopIndex);
  return {
    stopId: getStopId(dataset, stopIndex),
    destination: headsign,
    cancelled:
      prediction !== undefined &&
      (prediction.cancelled ||
        prediction.stopTimeStates[patternStopIndex] === StopTimeState.skipped),
    platform: getStopPlatform(dataset, stopIndex),
    ...fields,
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
  const visits = [
    ...listBoardingVisits(dataset, stopIndex),
    ...listAssignedVisits(dataset, overlay, stopIndex),
  ];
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
