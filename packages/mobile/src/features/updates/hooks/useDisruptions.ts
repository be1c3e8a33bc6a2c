import { MINUTE_MS, SECOND_MS } from "@thonder/domain";

import { type ApiQueryResult, useApiQuery } from "@/api/useApiQuery";

export function useDisruptions(isEnabled = true): ApiQueryResult<"disruptions"> {
  return useApiQuery("disruptions", isEnabled ? {} : null, {
    pollIntervalMs: MINUTE_MS,
    staleTimeMs: 30 * SECOND_MS,
    persist: true,
  });
}
