import { createAssistanceHandlers } from "./assistance/assistanceHandlers";
import { createFunctionContext, type PlatformDependencies } from "./firebase/functionContext";
import { createNetworkFunctions } from "./network/networkFunctions";
import { createPlaceHandlers } from "./places/placeHandlers";
import { createPlanHandlers } from "./planning/planHandlers";
import { createLiveQueryDependencies, createRealtimeFunctions } from "./realtime/realtimeFunctions";
import { createTicketFunctions, type TicketDependencies } from "./tickets/ticketFunctions";

export type FunctionDependencies = PlatformDependencies & TicketDependencies;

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
  };
}
