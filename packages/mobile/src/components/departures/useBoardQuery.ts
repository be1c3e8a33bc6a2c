import { BOARD_REFRESH_INTERVAL_MS, type EndpointInput } from "@thonder/domain";

import { type ApiQueryResult, useApiQuery } from "@/api/useApiQuery";

/** A favourite's row and its board share one cache entry, so the board opens at once and offline. */
export function useBoardQuery(
  input: EndpointInput<"departures"> | null,
  { isPolling = true }: { isPolling?: boolean } = {},
): ApiQueryResult<"departures"> {
  return useApiQuery("departures", input, {
    persist: true,
    pollIntervalMs: isPolling ? BOARD_REFRESH_INTERVAL_MS : undefined,
  });
}
