import { MINUTE_MS } from "@thonder/domain";

import { type ApiQueryResult, useApiQuery } from "@/api/useApiQuery";

export function useDisruptions(isEnabled = true): ApiQueryResult<"disruptions"> {
  return useApiQuery("disruptions", isEnabled ? {} : null, {
    pollIntervalMs: MINUTE_MS,
    persist: true,
  });
}
