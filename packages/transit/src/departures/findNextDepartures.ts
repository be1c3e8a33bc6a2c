import { BOARD_LOOKAHEAD_DAYS, BOARD_ROW_COUNT, DAY_MS, SECOND_MS } from "@thonder/domain";

import type { Dataset } from "../dataset";
import { type RealtimeOverlay, StopTimeState } from "../realtime/realtimeOverlay";
import { MAX_ADVANCE_SECONDS, MAX_DELAY_SECONDS, type TripRun } from "../realtime/tripRun";
import {
  getDepartureSeconds,
  getFirstRunningServiceDay,
  getServiceDayStartMs,
  isTripActive,
} from "../timetable";
import type { BoardingVisit } from "./listBoardingVisits";

const MAX_ADVANCE_MS = MAX_ADVANCE_SECONDS * SECOND_MS;

export interface DepartureEvent extends TripRun {
  visit: BoardingVisit;
  /** The expected time, or else the timetable's. */
  departureMs: number;
}

/** Inserts `event` in order of time, and keeps the first `BOARD_ROW_COUNT` events. */
function insertEvent(events: DepartureEvent[], event: DepartureEvent): void {
  const previousIndex = events.findLastIndex(({ departureMs }) => departureMs <= event.departureMs);
  events.splice(previousIndex + 1, 0, event);
  if (events.length > BOARD_ROW_COUNT) events.pop();
}

/** Returns the earliest departures of `visits` from `nowMs` to the end of the board's lookahead. */
export function findNextDepartures(
  dataset: Dataset,
  visits: readonly BoardingVisit[],
  overlay: RealtimeOverlay,
  nowMs: number,
): DepartureEvent[] {
  const events: DepartureEvent[] = [];
  let cutoffMs = nowMs + BOARD_LOOKAHEAD_DAYS * DAY_MS;

  function scanVisit(visit: BoardingVisit, serviceDay: number, dayStartMs: number): void {
    if ((visit.serviceDay ?? serviceDay) !== serviceDay) return;
    const { patternStopIndex, firstTripIndex, endTripIndex } = visit;
    for (let tripIndex = firstTripIndex; tripIndex < endTripIndex; tripIndex++) {
      let seconds = getDepartureSeconds(dataset, tripIndex, patternStopIndex);
      if (dayStartMs + seconds * SECOND_MS - MAX_ADVANCE_MS > cutoffMs) return;
      const prediction = overlay.findPrediction(tripIndex, serviceDay);
      if (prediction?.stopTimeStates[patternStopIndex] === StopTimeState.predicted)
        seconds = prediction.departureSeconds[patternStopIndex];
      const departureMs = dayStartMs + seconds * SECOND_MS;
      if (departureMs < nowMs || departureMs > cutoffMs) continue;
      if (!isTripActive(dataset, tripIndex, serviceDay)) continue;
      insertEvent(events, { tripIndex, serviceDay, visit, departureMs });
      if (events.length === BOARD_ROW_COUNT) cutoffMs = events[BOARD_ROW_COUNT - 1].departureMs;
    }
  }

  const firstDay = getFirstRunningServiceDay(dataset, nowMs - MAX_DELAY_SECONDS * SECOND_MS);
  for (let serviceDay = firstDay; ; serviceDay++) {
    const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
    if (!(dayStartMs - MAX_ADVANCE_MS <= cutoffMs)) return events;
    for (const visit of visits) scanVisit(visit, serviceDay, dayStartMs);
  }
}
