import type { Place, VehiclePosition } from "@thonder/domain";

import type { MapMarker } from "@/components/map/mapModel";

/** Something on the map that can be opened. */
export type MapItem = VehiclePosition | Place;

export interface ItemMarker extends MapMarker {
  /** Several for a cluster, and none for a marker that cannot be pressed. */
  items: MapItem[];
}

export const MARKER_Z_INDEX = {
  bikes: 1,
  stop: 2,
  station: 3,
  device: 4,
  vehicle: 5,
  selection: 6,
} as const;

export function isVehicle(item: MapItem): item is VehiclePosition {
  return "vehicleId" in item;
}

export function getItemKey(item: MapItem): string {
  return isVehicle(item) ? `vehicle:${item.vehicleId}` : `place:${item.id}`;
}

/** Returns whether `items` are stops of one name, such as the two sides of a road. */
export function isSingleStop(items: readonly MapItem[]): boolean {
  const names = new Set(
    items.map((item) => (!isVehicle(item) && item.kind === "stop" ? item.name : null)),
  );
  return names.size === 1 && !names.has(null);
}
