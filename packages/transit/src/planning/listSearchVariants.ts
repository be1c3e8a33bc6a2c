import type { PlanContext } from "./planContext";
import type { SearchVariant } from "./searchVariant";
import { createWalkVariant } from "./walkVariant";

/** Returns the variants that the request's modes ask for, the plainest first. */
export function listSearchVariants(context: PlanContext): SearchVariant[] {
  return [createWalkVariant(context)];
}
