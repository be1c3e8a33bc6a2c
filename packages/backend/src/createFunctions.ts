import { createFunctionContext, type PlatformDependencies } from "./firebase/functionContext";

export type FunctionDependencies = PlatformDependencies;

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  const context = createFunctionContext(dependencies);
  return {
    ...context.defineEndpoints({}),
  };
}
