import { type BoundingBox, containsPosition } from "./boundingBox";
import type { Position } from "./position";

/** Belfast City Hall: the reference position when the device has none inside the region. */
export const REGION_CENTRE: Position = { lat: 54.5966, lon: -5.9301 };

/** The island of Ireland, since journeys cross the border. */
const REGION_BOUNDS: BoundingBox = [-10.7, 51.3, -5.35, 55.45];

export function isInsideRegion(position: Position): boolean {
  return containsPosition(REGION_BOUNDS, position);
}
