import {
  isTransitLeg,
  type Itinerary,
  type Leg,
  omitLiveData,
  type Place,
  type PlanRequest,
  TRANSIT_MODES,
} from "@thonder/domain";

import { getTransitEnd } from "@/lib/rides";
import { isAtSavedPlace } from "@/store/savedPlacesStore";

import type { SharedJourney } from "./shareToken";

export interface RedactedJourney extends SharedJourney {
  legs: Leg[];
}

/**
 * Cuts `itinerary` at its first or last stop wherever that end is one of `privatePlaces`, is a
 * position such as the current location, or is reached by the sender's car or bike.
 */
export function redactJourney(
  request: PlanRequest,
  itinerary: Itinerary,
  privatePlaces: readonly (Place | null)[],
): RedactedJourney {
  function getPublicEnd(end: "from" | "to"): Place {
    const place = request[end];
    const { stop, streetModes } = getTransitEnd(itinerary, end);
    const isPrivate =
      place.category === "position" ||
      privatePlaces.some((privatePlace) => isAtSavedPlace(place, privatePlace)) ||
      streetModes.some((mode) => mode !== "walk");
    return isPrivate ? stop : place;
  }

  const [from, to] = [getPublicEnd("from"), getPublicEnd("to")];
  const { legs } = itinerary;
  const rides = legs.filter(isTransitLeg);
  const startIndex = from === request.from ? 0 : legs.indexOf(rides[0]);
  const endIndex = to === request.to ? legs.length : legs.indexOf(rides[rides.length - 1]) + 1;
  const { accessible, maxWalkMetres, walkSpeedKph } = request;
  const time = omitLiveData(itinerary).legs[startIndex].depart;
  return {
    search: {
      from,
      to,
      time,
      timeMode: "depart",
      modes: [...TRANSIT_MODES],
      accessible,
      maxWalkMetres,
    },
    walkSpeedKph,
    rides,
    legs: legs.slice(startIndex, endIndex),
  };
}
