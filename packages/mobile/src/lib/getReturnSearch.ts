import { isTransitLeg, type Itinerary, TRANSIT_MODES } from "@thonder/domain";

import type { PlanSearch } from "./planLink";

/** Returns `modes` without park and ride, or every transit mode if that leaves none. */
export function omitParkAndRide(modes: PlanSearch["modes"]): PlanSearch["modes"] {
  const remainingModes = modes.filter((mode) => mode !== "parkAndRide");
  return remainingModes.length > 0 ? remainingModes : [...TRANSIT_MODES];
}

/** Returns the search for the way back, from the arrival time and by way of any parked car. */
export function getReturnSearch(search: PlanSearch, itinerary: Itinerary): PlanSearch {
  const [firstLeg] = itinerary.legs;
  const parkedAt = isTransitLeg(firstLeg) ? undefined : firstLeg.carPark;
  return {
    ...search,
    from: search.to,
    to: search.from,
    time: itinerary.arriveAt,
    timeMode: "depart",
    modes: parkedAt ? search.modes : omitParkAndRide(search.modes),
    parkedAt,
  };
}
