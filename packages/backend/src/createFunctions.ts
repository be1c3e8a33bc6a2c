import { type AlertDependencies, createAlertFunctions } from "./alerts/alertFunctions";
import { createAssistanceHandlers } from "./assistance/assistanceHandlers";
import { createDisruptionFunctions } from "./disruptions/disruptionFunctions";
import { createFunctionContext, type PlatformDependencies } from "./firebase/functionContext";
import { createLineHandlers } from "./lines/lineHandlers";
import { createNetworkFunctions } from "./network/networkFunctions";
import { createPlaceHandlers } from "./places/placeHandlers";
import { createPlanHandlers } from "./planning/planHandlers";
import { createLiveQueryDependencies, createRealtimeFunctions } from "./realtime/realtimeFunctions";
import { createTicketFunctions, type TicketDependencies } from "./tickets/ticketFunctions";

export type FunctionDependencies = PlatformDependencies & TicketDependencies & AlertDependencies;

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  const context = createFunctionContext(dependencies);
  return {
    ...createNetworkFunctions(context),
    ...context.defineEndpoints(
      createPlaceHandlers(createLiveQueryDependencies(context, ["stationStatus"])),
    ),
    ...context.defineEndpoints(createPlanHandlers(createLiveQueryDependencies(context))),
    ...context.defineEndpoints(
      createAssistanceHandlers(
        createLiveQueryDependencies(context, ["tripUpdates", "vehiclePositions"]),
      ),
    ),
    ...createRealtimeFunctions(context),
    ...createTicketFunctions(context, dependencies),
    ...context.defineEndpoints(createLineHandlers(context.dataset)),
    ...createDisruptionFunctions(context),
    ...createAlertFunctions(context, dependencies),
  };
}
