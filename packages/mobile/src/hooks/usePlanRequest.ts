import type { PlanRequest } from "@thonder/domain";

import type { PlanSearch } from "@/lib/planLink";
import { useSettingsStore } from "@/store/settingsStore";

/** Completes `search` with the traveller's settings. `defaultTime` replaces a null `search.time`. */
export function usePlanRequest(search: PlanSearch, defaultTime: string): PlanRequest {
  const { maxWalkMetres, walkSpeedKph, extraChangeMinutes } = useSettingsStore();
  return {
    ...search,
    time: search.time ?? defaultTime,
    maxWalkMetres: search.maxWalkMetres ?? maxWalkMetres,
    walkSpeedKph,
    extraChangeMinutes,
  };
}
