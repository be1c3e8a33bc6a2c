import type { Itinerary, Leg, PlanRequest } from "@thonder/domain";

/** What a slot receives. A `request` is also a valid `PlanSearch` for building links. */
export interface ItineraryContext {
  request: PlanRequest;
  itinerary: Itinerary;
}

export interface ResultsContext {
  request: PlanRequest;
  itineraries: Itinerary[];
}

export interface LegContext extends ItineraryContext {
  leg: Leg;
  legIndex: number;
}
