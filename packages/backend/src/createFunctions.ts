import { createFunctionContext, type PlatformDependencies } from "./firebase/functionContext";
import { createRealtimeFunctions } from "./realtime/realtimeFunctions";
import { createTicketFunctions, type TicketDependencies } from "./tickets/ticketFunctions";

export type FunctionDependencies = PlatformDependencies & TicketDependencies;

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  const context = createFunctionContext(dependencies);
  return {
    ...context.defineEndpoints({}),
    ...createRealtimeFunctions(context),
    ...createTicketFunctions(context, dependencies),
  };
}
