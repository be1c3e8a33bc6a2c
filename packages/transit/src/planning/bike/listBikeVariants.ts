import type { PlanContext } from "../planContext";
import type { SearchVariant } from "../searchVariant";
import { getDirectDistanceMetres } from "../vehicleRoutes";
import { createBikeShareVariant } from "./bikeShareVariant";
import {
  createBikeOnTrainVariant,
  createBikeToStopVariant,
  createWholeWayVariant,
} from "./ownBikeVariants";

/** A shorter journey does not combine an own bike with transit. */
const MIN_COMBINED_JOURNEY_METRES = 5000;

export function listBikeVariants(context: PlanContext): SearchVariant[] {
  const { modes } = context.rules;
  const variants = [createWholeWayVariant(context), createBikeShareVariant(context)];
  if (getDirectDistanceMetres(context) < MIN_COMBINED_JOURNEY_METRES) return variants;
  if (modes.includes("rail")) variants.push(createBikeOnTrainVariant(context));
  if (modes.length > 0) variants.push(createBikeToStopVariant(context));
  return variants;
}
