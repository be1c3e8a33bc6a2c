import type { Departure, EndpointResponse, TransitMode } from "@thonder/domain";

import type { ApiQueryResult } from "@/api/useApiQuery";
import {
  listCurrentDepartures,
  omitExpiredPredictions,
  useBoardQuery,
} from "@/components/departures";
import { type LiveDataAge, useLiveDataAge } from "@/hooks/useLiveDataAge";

export type Board = EndpointResponse<"departures">;

interface BoardResult {
  /** The response, with its departures filtered by mode and aged to the current time. */
  board: Board | undefined;
  /** The device time at which `board` arrived. */
  dataUpdatedAt: number;
  query: ApiQueryResult<"departures">;
}

/** A board whose departures have all left stays readable until it can be refreshed. */
function listBoardDepartures(departures: Departure[], age: LiveDataAge): Departure[] {
  const current = listCurrentDepartures(departures, age);
  return current.length > 0 ? current : omitExpiredPredictions(departures, age);
}

/** Until the board of `mode` arrives, and offline, its rows come from the unfiltered board. */
export function useBoard(stopId: string, mode: TransitMode | null): BoardResult {
  const unfilteredQuery = useBoardQuery({ stopId }, { isPolling: mode === null });
  const filteredQuery = useBoardQuery(mode && { stopId, mode });
  const { data, dataUpdatedAt } = filteredQuery.data ? filteredQuery : unfilteredQuery;
  const age = useLiveDataAge(dataUpdatedAt);
  const board = data && {
    ...data,
    departures: listBoardDepartures(
      data.departures.filter((departure) => mode === null || departure.mode === mode),
      age,
    ),
  };
  return { board, dataUpdatedAt, query: mode === null ? unfilteredQuery : filteredQuery };
}
