import { DAY_MS, SECOND_MS } from "@thonder/domain";
import {
  type Dataset,
  findContinuationTripIndex,
  getArrivalSeconds,
  getDepartureSeconds,
  getServiceDayStartMs,
  getStopTimeFlags,
  getTripCount,
  getTripStopIndexes,
  isTripActive,
  type JourneyQuery,
  type RealtimeOverlay,
  StopTimeFlag,
  StopTimeState,
} from "@thonder/transit";

export interface Call {
  tripIndex: number;
  serviceDay: number;
  patternStopIndex: number;
  stopIndex: number;
  arrivalMs: number;
  departureMs: number;
  canBoard: boolean;
  canAlight: boolean;
}

/** No trip of a test runs for more days than this. */
const MAX_TRIP_DAY_COUNT = 3;

export function getQuerySpan({ timeMs, timeMode, horizonSeconds }: JourneyQuery): [number, number] {
  const horizonMs = horizonSeconds * SECOND_MS;
  return timeMode === "depart" ? [timeMs, timeMs + horizonMs] : [timeMs - horizonMs, timeMs];
}

export function listTripCalls(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  tripIndex: number,
  serviceDay: number,
): Call[] {
  const prediction = overlay.findPrediction(tripIndex, serviceDay);
  if (!isTripActive(dataset, tripIndex, serviceDay) || prediction?.cancelled) return [];
  const dayStartMs = getServiceDayStartMs(dataset, serviceDay);
  return Array.from(getTripStopIndexes(dataset, tripIndex), (stopIndex, index) => {
    const isSkipped = prediction?.stopTimeStates[index] === StopTimeState.skipped;
    const flags = isSkipped ? 0 : getStopTimeFlags(dataset, tripIndex, index);
    const arrivalSeconds =
      prediction?.arrivalSeconds[index] ?? getArrivalSeconds(dataset, tripIndex, index);
    const departureSeconds =
      prediction?.departureSeconds[index] ?? getDepartureSeconds(dataset, tripIndex, index);
    return {
      tripIndex,
      serviceDay,
      patternStopIndex: index,
      stopIndex,
      arrivalMs: dayStartMs + arrivalSeconds * SECOND_MS,
      departureMs: dayStartMs + departureSeconds * SECOND_MS,
      canBoard: (flags & StopTimeFlag.canBoard) !== 0,
      canAlight: (flags & StopTimeFlag.canAlight) !== 0,
    };
  });
}

function listDayVehicles(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  query: JourneyQuery,
  serviceDay: number,
): Call[][] {
  const [startMs, endMs] = getQuerySpan(query);
  const callsByTrip = new Map<number, Call[]>();
  for (let tripIndex = 0; tripIndex < getTripCount(dataset); tripIndex++) {
    const calls = listTripCalls(dataset, overlay, tripIndex, serviceDay);
    if (calls.length === 0 || query.tripFilter?.acceptsTrip(tripIndex, serviceDay) === false)
      continue;
    if (calls[0].departureMs <= endMs && calls.at(-1)!.arrivalMs >= startMs)
      callsByTrip.set(tripIndex, calls);
  }

  const nextCalls = new Map<Call[], Call[]>();
  for (const [tripIndex, calls] of callsByTrip) {
    const next = callsByTrip.get(findContinuationTripIndex(dataset, tripIndex, serviceDay));
    if (next !== undefined && calls.at(-1)!.arrivalMs <= next[0].departureMs)
      nextCalls.set(calls, next);
  }
  const continuations = new Set(nextCalls.values());
  const joinCalls = (calls?: Call[]): Call[] =>
    calls === undefined ? [] : calls.concat(joinCalls(nextCalls.get(calls)));
  return [...callsByTrip.values()].filter((calls) => !continuations.has(calls)).map(joinCalls);
}

/** Returns the calls of each vehicle within the query's horizon, joining the trips of a through service. */
export function listVehicleCalls(
  dataset: Dataset,
  overlay: RealtimeOverlay,
  query: JourneyQuery,
): Call[][] {
  const [startMs, endMs] = getQuerySpan(query);
  const firstDay = Math.floor(startMs / DAY_MS) - MAX_TRIP_DAY_COUNT;
  return Array.from({ length: Math.ceil(endMs / DAY_MS) - firstDay + 1 }, (_value, index) =>
    listDayVehicles(dataset, overlay, query, firstDay + index),
  ).flat();
}
