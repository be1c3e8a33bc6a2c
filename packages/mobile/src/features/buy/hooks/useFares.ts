import { HOUR_MS, MINUTE_MS, type StationPair } from "@thonder/domain";

import { type ApiQueryResult, useApiQuery } from "@/api/useApiQuery";

export function useFareStations(isEnabled = true): ApiQueryResult<"fareStations"> {
  return useApiQuery("fareStations", isEnabled ? {} : null, {
    persist: true,
    staleTimeMs: HOUR_MS,
  });
}

export function useFare(pair: StationPair | null): ApiQueryResult<"fare"> {
  const input = pair && {
    originStationId: pair.originStationId,
    destStationId: pair.destStationId,
  };
  return useApiQuery("fare", input, { staleTimeMs: 5 * MINUTE_MS });
}
