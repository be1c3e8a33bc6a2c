import type { NetworkStop } from "../network/network";
import { clusterByKey } from "./clusterByKey";

const SAME_STOP_RADIUS_METRES = 500;

/** Returns the indexes of street stops that share a name and a location, such as two sides of a road. */
export function groupSameNameStops(stops: readonly NetworkStop[]): number[][] {
  const streetStops = stops
    .map(({ lat, lon }, stopIndex) => ({ lat, lon, stopIndex }))
    .filter(({ stopIndex }) => !stops[stopIndex].isStation && stops[stopIndex].parentIndex === -1);
  return clusterByKey(
    streetStops,
    ({ stopIndex }) => stops[stopIndex].name,
    SAME_STOP_RADIUS_METRES,
  )
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ stopIndex }) => stopIndex));
}
