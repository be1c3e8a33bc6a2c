import type { Place } from "@thonder/domain";

/** Removes the fields that hold only for the search that returned `place`. */
export function toStoredPlace(place: Place): Place {
  const { formerName, distanceMetres, bikeAvailability, ...storedPlace } = place;
  return storedPlace;
}
