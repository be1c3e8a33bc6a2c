import { type Dataset, getMainStations } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";

export function createNetworkHandlers(dataset: Dataset): EndpointHandlers<"network"> {
  const { bounds, feeds, attributions } = dataset.metadata;
  return {
    network: () => ({
      bounds,
      feeds,
      attributions,
      mainStations: getMainStations(dataset),
      ...dataset.stamp,
    }),
  };
}
