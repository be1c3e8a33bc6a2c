import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

interface LastResponse<Data, Input> {
  data: Data;
  input: Input;
  /** Device time. */
  updatedAtMs: number;
}

/**
 * Returns the newest response of a query whose input changes as the map moves. The query itself
 * has no data after a failed request for new bounds, and older data on a return to previous bounds.
 */
export function useLastResponse<Data, Input>(
  { data, dataUpdatedAt, isFetchedAfterMount, isSuccess }: UseQueryResult<Data>,
  input: Input,
): LastResponse<Data, Input> | null {
  const [lastResponse, setLastResponse] = useState<LastResponse<Data, Input> | null>(null);
  const lastUpdatedAtMs = lastResponse?.updatedAtMs ?? 0;
  // A fetched response is the newest even if the device clock has been set back.
  const isNewer = isFetchedAfterMount
    ? dataUpdatedAt !== lastUpdatedAtMs
    : dataUpdatedAt > lastUpdatedAtMs;
  if (isSuccess && isNewer) {
    setLastResponse({ data, input, updatedAtMs: dataUpdatedAt });
  }
  return lastResponse;
}
