import type { FunctionContext } from "../firebase/functionContext";
import { createDisruptionHandlers } from "./disruptionHandlers";
import { createDisruptionRepository } from "./disruptionRepository";

export function createDisruptionFunctions(context: FunctionContext): Record<string, unknown> {
  const disruptions = createDisruptionRepository(context.firestore);
  return context.defineEndpoints(
    createDisruptionHandlers({ dataset: context.dataset, disruptions }),
  );
}
