import {
  type EndpointResponse,
  formatInstant,
  MINUTE_MS,
  omitLiveData,
  type PlanRequest,
} from "@thonder/domain";
import { useEffect, useState } from "react";

import type { RequestError } from "@/api/RequestError";
import { useLiveDataAge } from "@/hooks/useLiveDataAge";
import { usePlanRequest } from "@/hooks/usePlanRequest";
import { countMinutesBetween } from "@/lib/format";
import type { PlanSearch } from "@/lib/planLink";
import { getNowMs, useClockStore } from "@/store/clockStore";

import type { ResultsPage } from "../lib/getAdjacentPages";
import { usePlanQuery } from "./usePlanQuery";

export interface PlanResults {
  /** The request that `response` answers. */
  request: PlanRequest;
  response: EndpointResponse<"plan">;
  updatedAtMs: number;
}

interface PlanResultsState {
  request: PlanRequest;
  /** The last response, which stays on screen while another page loads or fails. */
  results: PlanResults | null;
  error: RequestError | null;
  isLoading: boolean;
  showPage: (page: ResultsPage) => void;
  refresh: () => Promise<void>;
}

function omitPredictions({ response, ...results }: PlanResults): PlanResults {
  return {
    ...results,
    response: { ...response, itineraries: response.itineraries.map(omitLiveData) },
  };
}

export function usePlanResults(search: PlanSearch): PlanResultsState {
  const [searchedAtMs, setSearchedAtMs] = useState(getNowMs);
  const [page, setPage] = useState<ResultsPage | null>(null);
  const [results, setResults] = useState<PlanResults | null>(null);
  const request = usePlanRequest({ ...search, ...page }, formatInstant(searchedAtMs));
  const { data, dataUpdatedAt, error, isLoading, refetch } = usePlanQuery(request);
  if (data && (data !== results?.response || dataUpdatedAt !== results.updatedAtMs)) {
    setResults({ request, response: data, updatedAtMs: dataUpdatedAt });
  }

  const { isExpired } = useLiveDataAge(results?.updatedAtMs ?? 0);

  // On a first launch from a link, the response itself is what corrects a wrong device clock.
  useEffect(
    () =>
      useClockStore.subscribe((clock, previousClock) => {
        if (Math.abs(clock.offsetMs - previousClock.offsetMs) >= MINUTE_MS)
          setSearchedAtMs(getNowMs());
      }),
    [],
  );

  async function refresh(): Promise<void> {
    const nowMs = getNowMs();
    const isLeavingNow = search.time === null && page === null;
    if (isLeavingNow && countMinutesBetween(searchedAtMs, nowMs) !== 0) setSearchedAtMs(nowMs);
    else await refetch();
  }

  return {
    request,
    results: results && isExpired ? omitPredictions(results) : results,
    error,
    isLoading,
    showPage: setPage,
    refresh,
  };
}
