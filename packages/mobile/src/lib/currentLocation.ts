import { createPositionPlace, type Place, type Position } from "@thonder/domain";

import { strings } from "./strings";

const CURRENT_LOCATION_ID = "current-location";

export function createCurrentLocationPlace(position: Position): Place {
  return { ...createPositionPlace(position, strings.currentLocation), id: CURRENT_LOCATION_ID };
}

export function isCurrentLocation(place: Place | null): boolean {
  return place?.id === CURRENT_LOCATION_ID;
}
