import type { Ride } from "../../routing";
import type { EndpointField, PlanContext } from "../planContext";
import { getStreetSpanMetres, getTransitSpanMetres } from "../vehicleRoutes";

/** The minimum span of the ride that adjoins the bike leg. */
const MIN_ADJACENT_RIDE_METRES = 2000;

/** Tells whether `rides` span a greater distance than the street legs at both ends. */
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
