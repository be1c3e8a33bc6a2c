import type { EndpointName } from "@thonder/domain";

import { createAssistanceHandlers } from "./assistance/assistanceHandlers";
import { createDepartureHandlers } from "./departures/departureHandlers";
import type { EndpointHandlers } from "./http/endpointHandler";
import { createLineHandlers } from "./lines/lineHandlers";
import { createNetworkHandlers } from "./network/networkHandlers";
import { createPlaceHandlers } from "./places/placeHandlers";
import { createPlanHandlers } from "./planning/planHandlers";
import type { LiveQueryDependencies } from "./realtime/overlayProvider";
import { createFareHandlers } from "./tickets/fareHandlers";
import { createVehicleHandlers } from "./vehicles/vehicleHandlers";

export type DatasetHandlers = Partial<EndpointHandlers<EndpointName>>;

/** Returns the handlers that need only the dataset and live data, and so run without Firebase. */
export function createDatasetHandlers(dependencies: LiveQueryDependencies): DatasetHandlers {
  return {
    ...createNetworkHandlers(dependencies.dataset),
    ...createPlaceHandlers(dependencies),
    ...createPlanHandlers(dependencies),
    ...createAssistanceHandlers(dependencies),
    ...createDepartureHandlers(dependencies),
    ...createVehicleHandlers(dependencies),
    ...createLineHandlers(dependencies.dataset),
    ...createFareHandlers(dependencies.dataset),
  };
}
