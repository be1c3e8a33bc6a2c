import { ApiError } from "@thonder/domain";
import { getDepartureBoard, getTrip } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { LiveQueryDependencies } from "../realtime/overlayProvider";

export function createDepartureHandlers({
  dataset,
  getOverlay,
}: LiveQueryDependencies): EndpointHandlers<"departures" | "trip"> {
  return {
    async departures(request, { nowMs }) {
      const overlay = await getOverlay(nowMs);
      const board = getDepartureBoard(dataset, request, overlay, nowMs);
      if (board === null)
        throw new ApiError("stop_not_found", `stopId "${request.stopId}" is not a stop or station`);
      return { ...board, ...dataset.stamp, realtimeStatus: overlay.status };
    },

    async trip(request, { nowMs }) {
      const overlay = await getOverlay(nowMs);
      const trip = getTrip(dataset, request, overlay, nowMs);
      if (trip === null) {
        throw new ApiError(
          "trip_not_found",
          `tripId "${request.tripId}" does not run on serviceDate ${request.serviceDate}`,
        );
      }
      return { trip, ...dataset.stamp, realtimeStatus: overlay.status };
    },
  };
}
