import type { BoundingBox } from "@thonder/domain";

const CELLS_PER_DEGREE = 100;

/**
 * Expands `bounds` to a 0.01° grid. A small pan then reuses the previous response, and a URL
 * never reveals a position more precisely than that.
 */
export function getRequestBounds([west, south, east, north]: BoundingBox): BoundingBox {
  const roundDown = (degrees: number): number =>
    Math.floor(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const roundUp = (degrees: number): number =>
    Math.ceil(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return [roundDown(west), roundDown(south), roundUp(east), roundUp(north)];
}
