import type { Position } from "../geo/position";
import type { Place } from "./place";

/** Returns a place that is routed from its coordinates, such as a dropped pin. */
export function createPositionPlace({ lat, lon }: Position, name: string): Place {
  return {
    id: `position:${lat.toFixed(5)},${lon.toFixed(5)}`,
    kind: "address",
    category: "position",
    name,
    lat,
    lon,
    operatorCodes: [],
    stepFree: null,
  };
}
