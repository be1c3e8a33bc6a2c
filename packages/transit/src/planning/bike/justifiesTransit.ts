import type { Ride } from "../../routing";
import type { EndpointField, PlanContext } from "../planContext";
import { getStreetSpanMetres, getTransitSpanMetres } from "../vehicleRoutes";

/** A cyclist pedals on rather than board for a shorter ride than this. */
const MIN_ADJACENT_RIDE_METRES = 2000;

/** Transit is worth its wait when it covers more ground than the streets at both ends. */
export function justifiesTransit(
  context: PlanContext,
  rides: readonly Ride[],
  bikeField: EndpointField,
): boolean {
  const { dataset } = context;
  const adjacentRides = bikeField === "from" ? rides.slice(0, 1) : rides.slice(-1);
  const streetMetres =
    getStreetSpanMetres(context, "from", rides) + getStreetSpanMetres(context, "to", rides);
  return (
    getTransitSpanMetres(dataset, rides) >= streetMetres &&
    getTransitSpanMetres(dataset, adjacentRides) >= MIN_ADJACENT_RIDE_METRES
  );
}
