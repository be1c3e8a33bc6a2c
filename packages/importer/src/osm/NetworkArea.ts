import { getDistanceMetres, interpolatePosition, type Position } from "@thonder/domain";
import { getBoundsAround } from "@thonder/transit";

import { groupTripsByStops } from "../network/groupTripsByStops";
import type { Network } from "../network/network";

const CELLS_PER_DEGREE = 50;
const CELLS_PER_ROW = 2 ** 15;
/** Covers the longest walk or ride to a stop, and a road's deviation from the line between stops. */
const MARGIN_METRES = 6000;

function getCellKey(lat: number, lon: number): number {
  return Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lon * CELLS_PER_DEGREE);
}

/** The grid cells near a stop, or near the line between two consecutive stops of a trip. */
export class NetworkArea {
  private readonly cellKeys = new Set<number>();
  private readonly centreCellKeys = new Set<number>();

  constructor({ stops, trips }: Pick<Network, "stops" | "trips">) {
    for (const [{ stopIndexes }] of groupTripsByStops(trips)) {
      for (let index = 1; index < stopIndexes.length; index++) {
        const from = stops[stopIndexes[index - 1]];
        const to = stops[stopIndexes[index]];
        const stepCount = Math.floor((getDistanceMetres(from, to) * 2) / MARGIN_METRES) + 1;
        for (let step = 0; step <= stepCount; step++)
          this.addCellsAround(interpolatePosition(from, to, step / stepCount));
      }
    }
  }

  containsCoordinates(lat: number, lon: number): boolean {
    return this.cellKeys.has(getCellKey(lat, lon));
  }

  private addCellsAround({ lat, lon }: Position): void {
    const centreKey = getCellKey(lat, lon);
    if (this.centreCellKeys.has(centreKey)) return;
    this.centreCellKeys.add(centreKey);
    const [, , east, north] = getBoundsAround({ lat, lon }, MARGIN_METRES);
    const rowRadius = Math.ceil((north - lat) * CELLS_PER_DEGREE);
    const columnRadius = Math.ceil(Math.min(east - lon, 180) * CELLS_PER_DEGREE);
    for (let row = -rowRadius; row <= rowRadius; row++) {
      for (let column = -columnRadius; column <= columnRadius; column++)
        this.cellKeys.add(centreKey + row * CELLS_PER_ROW + column);
    }
  }
}
