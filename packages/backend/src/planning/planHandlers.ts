import { ApiError, findPlanRequestError, MAX_DAYS_AHEAD } from "@thonder/domain";
import { planJourneys } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { LiveQueryDependencies } from "../realtime/overlayProvider";

const ERROR_MESSAGES = {
  same_place: "from and to must differ",
  date_too_far: `time must be at most ${MAX_DAYS_AHEAD} days ahead`,
};

export function createPlanHandlers({
  dataset,
  getOverlay,
}: LiveQueryDependencies): EndpointHandlers<"plan"> {
  return {
    async plan(request, { nowMs }) {
      const errorCode = findPlanRequestError(request, nowMs);
      if (errorCode !== null) throw new ApiError(errorCode, ERROR_MESSAGES[errorCode]);
      const overlay = await getOverlay(nowMs);
      return {
        ...planJourneys(dataset, request, overlay),
        ...dataset.stamp,
        realtimeStatus: overlay.status,
      };
    },
  };
}
