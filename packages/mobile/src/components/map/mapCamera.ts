import type { BoundingBox, Position } from "@thonder/domain";

import type { MapCamera, MapSize } from "./mapModel";

const WORLD_WIDTH_AT_ZOOM_0 = 256;
const MAX_FIT_ZOOM = 16;

/** Web Mercator, with the world as a unit square centred on 0 and `y` growing northwards. */
function projectPosition({ lat, lon }: Position): { x: number; y: number } {
  return { x: lon / 360, y: Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

function unprojectPoint(x: number, y: number): Position {
  return { lat: (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI, lon: x * 360 };
}

/** Returns the area that `camera` shows in a view of `size`, cut off at the antimeridian. */
export function getCameraBounds(camera: MapCamera, size: MapSize): BoundingBox {
  const { x, y } = projectPosition(camera.centre);
  const worldWidth = WORLD_WIDTH_AT_ZOOM_0 * 2 ** camera.zoom;
  const halfWidth = size.width / 2 / worldWidth;
  const halfHeight = size.height / 2 / worldWidth;
  const southWest = unprojectPoint(Math.max(x - halfWidth, -0.5), y - halfHeight);
  const northEast = unprojectPoint(Math.min(x + halfWidth, 0.5), y + halfHeight);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the closest camera that shows all `positions`, `margins` points clear of the edges. */
export function fitCamera(
  positions: readonly Position[],
  size: MapSize,
  margins: { horizontal: number; vertical: number },
): MapCamera {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of positions.map(projectPosition)) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  const worldWidth = Math.min(
    Math.max(size.width - 2 * margins.horizontal, 1) / (maxX - minX),
    Math.max(size.height - 2 * margins.vertical, 1) / (maxY - minY),
  );
  return {
    centre: unprojectPoint((minX + maxX) / 2, (minY + maxY) / 2),
    zoom: Math.min(Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_0), MAX_FIT_ZOOM),
  };
}
