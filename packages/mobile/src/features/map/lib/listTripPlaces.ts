import type { Place, Trip } from "@thonder/domain";

/** Returns each stop of `trip` once, since a circular trip calls at its first stop twice. */
export function listTripPlaces(trip: Trip): Place[] {
  const stopsByPlaceId = new Map(trip.stops.map((stop) => [stop.placeId, stop]));
  return [...stopsByPlaceId].map(([id, { name, lat, lon }]) => ({
    id,
    kind: "stop",
    name,
    lat,
    lon,
    operatorCodes: [],
    stepFree: null,
  }));
}
