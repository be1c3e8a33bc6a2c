import { type BoundingBox, getDistanceMetres, type Position } from "@thonder/domain";
import { findMinimum } from "@thonder/transit";

export function getBoundingBox(positions: readonly Position[]): BoundingBox {
  return positions.reduce<BoundingBox>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** Returns the mean of `positions` to six decimal places. */
export function getCentroid(positions: readonly Position[]): Position {
  const getMean = (axis: keyof Position): number =>
    Number(
      (positions.reduce((total, position) => total + position[axis], 0) / positions.length).toFixed(
        6,
      ),
    );
  return { lat: getMean("lat"), lon: getMean("lon") };
}

/** `items` must not be empty. */
export function findNearestItem<Item extends Position>(
  items: readonly Item[],
  position: Position,
): Item {
  return findMinimum(items, (item) => getDistanceMetres(item, position)) ?? items[0];
}
