import type { Place, Position } from "@thonder/domain";

import { strings } from "./strings";

const CURRENT_LOCATION_ID = "current-location";

export function createCurrentLocationPlace(position: Position): Place {
  return {
    id: CURRENT_LOCATION_ID,
    kind: "address",
    category: "position",
    name: strings.currentLocation,
    lat: position.lat,
    lon: position.lon,
    operatorCodes: [],
    stepFree: null,
  };
}

export function isCurrentLocation(place: Place | null): boolean {
  return place?.id === CURRENT_LOCATION_ID;
}
