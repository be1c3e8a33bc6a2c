import { type Dataset, findFare, listFareStations } from "@thonder/transit";

import type { EndpointHandlers } from "../http/endpointHandler";

export function createFareHandlers(dataset: Dataset): EndpointHandlers<"fareStations" | "fare"> {
  return {
    fareStations: () => ({ ...dataset.stamp, stations: listFareStations(dataset) }),
    fare: (stationPair) => ({ ...dataset.stamp, fare: findFare(dataset, stationPair) }),
  };
}
