import { type Position } from "@thonder/domain";

import { findNearestItem, getCentroid } from "../geometry/pointSets";

/** Ways of one name are one street when they lie in touching cells, of about 500 m. */
const CELLS_PER_DEGREE = 200;
const CELLS_PER_ROW = 2 ** 17;
const NEIGHBOUR_KEY_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

interface WayMidpoint extends Position {
  wayId: number;
}

/** Keyed by each cell that a street passes through. A way is listed in the cell of its midpoint. */
type StreetCells = Map<number, WayMidpoint[]>;

function getCellKey({ lat, lon }: Position): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lon * CELLS_PER_DEGREE);
}

/** Removes the cells that are connected to `startKey`, and returns their ways. */
function extractConnectedWays(cells: StreetCells, startKey: number): WayMidpoint[] {
  const ways: WayMidpoint[][] = [];
  const stack = [startKey];
  for (let key = stack.pop(); key !== undefined; key = stack.pop()) {
    ways.push(cells.get(key) ?? []);
    if (cells.delete(key)) for (const offset of NEIGHBOUR_KEY_OFFSETS) stack.push(key + offset);
  }
  return ways.flat();
}

/** The lowest way id is the most stable across edits, and the position is on the street itself. */
function summarizeWays(ways: readonly WayMidpoint[]): WayMidpoint {
  return {
    ...findNearestItem(ways, getCentroid(ways)),
    wayId: ways.reduce((minId, { wayId }) => Math.min(minId, wayId), Infinity),
  };
}

/** Merges the many ways of a street into one entry, keeping namesakes in other towns apart. */
export class StreetGrouper {
  private readonly cellsByName = new Map<string, StreetCells>();

  addWay(wayId: number, name: string, points: readonly Position[]): void {
    const cells: StreetCells = this.cellsByName.get(name) ?? new Map();
    this.cellsByName.set(name, cells);
    for (const key of points.map(getCellKey)) if (!cells.has(key)) cells.set(key, []);
    const { lat, lon } = points[points.length >> 1];
    cells.get(getCellKey({ lat, lon }))?.push({ wayId, lat, lon });
  }

  /** Returns one entry per street, and empties the grouper. */
  extractStreets(): (WayMidpoint & { name: string })[] {
    const streets = [];
    for (const [name, cells] of this.cellsByName) {
      for (const key of cells.keys()) {
        const ways = extractConnectedWays(cells, key);
        if (ways.length > 0) streets.push({ name, ...summarizeWays(ways) });
      }
    }
    return streets;
  }
}
