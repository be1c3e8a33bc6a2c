import { MINUTE_MS } from "@thonder/domain";

import { type ApiQueryResult, useApiQuery } from "./useApiQuery";

/** Reads the dataset's description: sample flag, validity, attributions and main stations. */
export function useNetwork(): ApiQueryResult<"network"> {
  return useApiQuery("network", {}, { persist: true, staleTimeMs: 10 * MINUTE_MS });
}
