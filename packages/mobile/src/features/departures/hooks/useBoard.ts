import type { Departure, EndpointResponse, TransitMode } from "@thonder/domain";

import type { ApiQueryResult } from "@/api/useApiQuery";
import {
  listCurrentDepartures,
  removeExpiredPredictions,
  useBoardQuery,
} from "@/components/departures";
import { correctDeviceTime } from "@/store/clockStore";

export type Board = EndpointResponse<"departures">;

interface BoardResult {
  /** The response, with its departures filtered by mode and aged to the current time. */
  board: Board | undefined;
  /** The device time at which `board` arrived. */
  dataUpdatedAt: number;
  query: ApiQueryResult<"departures">;
}

/** A board whose departures have all left stays readable until it can be refreshed. */
function ageDepartures(departures: Departure[], updatedAtMs: number, nowMs: number): Departure[] {
  const current = listCurrentDepartures(departures, updatedAtMs, nowMs);
  return current.length > 0 ? current : removeExpiredPredictions(departures, updatedAtMs, nowMs);
}

/** Until the board of `mode` arrives, and offline, its rows come from the unfiltered board. */
export function useBoard(stopId: string, mode: TransitMode | null, nowMs: number): BoardResult {
  const unfilteredQuery = useBoardQuery({ stopId }, { isPolling: mode === null });
  const filteredQuery = useBoardQuery(mode && { stopId, mode });
  const { data, dataUpdatedAt } = filteredQuery.data ? filteredQuery : unfilteredQuery;
  const board = data && {
    ...data,
    departures: ageDepartures(
      data.departures.filter((departure) => mode === null || departure.mode === mode),
      correctDeviceTime(dataUpdatedAt),
      nowMs,
    ),
  };
  return { board, dataUpdatedAt, query: mode === null ? unfilteredQuery : filteredQuery };
}
