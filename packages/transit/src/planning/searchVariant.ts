import type { StreetLeg } from "@thonder/domain";

import type { Journey, StopAccess, TripFilter } from "../routing";
import type { TravelRules } from "./travelRules";

/** A way over the streets, whose legs are built only if an itinerary uses it. */
export interface StreetRoute {
  /** A whole number. */
  durationSeconds: number;
  /** The part of `durationSeconds` that is on foot. */
  walkSeconds: number;
  buildLegs(departureMs: number): StreetLeg[];
}

export type StopConnection = StopAccess & StreetRoute;

/** One way to combine streets and transit, such as walk and ride, or park and ride. */
export interface SearchVariant {
  rules: TravelRules;
  /** What the traveller uses on the streets, besides walking. */
  vehicle?: "car" | "ownBike" | "bikeShare";
  access: StopConnection[];
  egress: StopConnection[];
  /** The ways from end to end without transit. */
  directRoutes: StreetRoute[];
  /** Narrows the trips that `rules` allow. */
  tripFilter?: TripFilter;
  /** Limits how many departures the search tries. */
  maxStepCount?: number;
  /** Rejects a journey after the search has found it. */
  acceptsJourney?(journey: Journey<StopConnection>): boolean;
}

export function usesTransit({ access, egress, rules }: SearchVariant): boolean {
  return [access, egress, rules.modes].every(({ length }) => length > 0);
}
