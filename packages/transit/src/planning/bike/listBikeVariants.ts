import type { PlanContext } from "../planContext";
import type { SearchVariant } from "../searchVariant";
import { getDirectDistanceMetres } from "../vehicleRoutes";
import { createBikeShareVariant } from "./bikeShareVariant";
import {
  createBikeOnTrainVariant,
  createBikeToStopVariant,
  createWholeWayVariant,
} from "./ownBikeVariants";

/** Someone with their own bike simply cycles a shorter journey. */
const MIN_COMBINED_JOURNEY_METRES = 5000;

export function listBikeVariants(context: PlanContext): SearchVariant[] {
  const { modes } = context.rules;
  const variants = [createWholeWayVariant(context), createBikeShareVariant(context)];
  if (getDirectDistanceMetres(context) < MIN_COMBINED_JOURNEY_METRES) return variants;
  if (modes.includes("rail")) variants.push(createBikeOnTrainVariant(context));
  if (modes.length > 0) variants.push(createBikeToStopVariant(context));
  return variants;
}
