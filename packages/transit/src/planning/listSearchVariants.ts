import { listBikeVariants } from "./bike/listBikeVariants";
import { createReturnVariant, listOutwardVariants } from "./park-and-ride/parkAndRideVariants";
import type { PlanContext } from "./planContext";
import type { SearchVariant } from "./searchVariant";
import { createWalkVariant } from "./walkVariant";

/** Returns the variants that the request's modes ask for, the plainest first. */
export function listSearchVariants(context: PlanContext): SearchVariant[] {
  const { modes, parkedAt } = context.request;
  const usesCar = modes.includes("parkAndRide");
  // Any other way back would leave the car behind.
  if (usesCar && parkedAt !== undefined) return [createReturnVariant(context, parkedAt)];
  return [
    createWalkVariant(context),
    ...(usesCar ? listOutwardVariants(context) : []),
    ...(modes.includes("bike") ? listBikeVariants(context) : []),
  ];
}
