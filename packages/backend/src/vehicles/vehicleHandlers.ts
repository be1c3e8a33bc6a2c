import { containsPosition } from "@thonder/domain";
import { findVehicles, listBikeStations } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";
import type { LiveQueryDependencies } from "../realtime/overlayProvider";

export function createVehicleHandlers({
  dataset,
  getOverlay,
}: LiveQueryDependencies): EndpointHandlers<"vehicles"> {
  return {
    async vehicles(request, { nowMs }) {
      const { bbox } = request;
      const overlay = await getOverlay(nowMs);
      return {
        vehicles: findVehicles(dataset, request, overlay, nowMs),
        bikeStations: bbox
          ? listBikeStations(dataset, overlay).filter((station) => containsPosition(bbox, station))
          : [],
        ...dataset.stamp,
        realtimeStatus: overlay.vehicleStatus,
      };
    },
  };
}
