import type { Place } from "@thonder/domain";

import { listBikeVariants } from "./bike/listBikeVariants";
import { createReturnVariant, listOutwardVariants } from "./park-and-ride/parkAndRideVariants";
import type { PlanContext } from "./planContext";
import type { SearchVariant } from "./searchVariant";
import { createWalkVariant } from "./walkVariant";

function getParkedCarSite({ request }: PlanContext): Place | undefined {
  return request.modes.includes("parkAndRide") ? request.parkedAt : undefined;
}

/** Returns the variant on foot and by transit, which ends with a drive from any parked car. */
export function createPrimaryVariant(context: PlanContext): SearchVariant {
  const parkedAt = getParkedCarSite(context);
  return parkedAt ? createReturnVariant(context, parkedAt) : createWalkVariant(context);
}

/** Returns the variants that the request's modes ask for, the primary one first. */
export function listSearchVariants(context: PlanContext): SearchVariant[] {
  const { modes } = context.request;
  // Any other way back would leave the car behind.
  if (getParkedCarSite(context)) return [createPrimaryVariant(context)];
  return [
    createPrimaryVariant(context),
    ...(modes.includes("parkAndRide") ? listOutwardVariants(context) : []),
    ...(modes.includes("bike") ? listBikeVariants(context) : []),
  ];
}
