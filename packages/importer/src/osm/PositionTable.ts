import type { Position } from "@thonder/domain";
import { MICRODEGREES_PER_DEGREE } from "@thonder/transit";

import { GrowableColumn } from "../columns/GrowableColumn";
import { ImportError } from "../report";

/** Maps the ascending ids of one element type to positions, at 16 bytes an element. */
export class PositionTable {
  private readonly ids = new GrowableColumn(Float64Array);
  private readonly lats = new GrowableColumn(Int32Array);
  private readonly lons = new GrowableColumn(Int32Array);
  private readonly fileName: string;

  constructor(fileName: string) {
    this.fileName = fileName;
  }

  addPosition(id: number, lat: number, lon: number): void {
    if (this.ids.length > 0 && id <= this.ids.values[this.ids.length - 1])
      throw createUnsortedError(this.fileName, id);
    this.ids.push(id);
    this.lats.push(Math.round(lat * MICRODEGREES_PER_DEGREE));
    this.lons.push(Math.round(lon * MICRODEGREES_PER_DEGREE));
  }

  findPosition(id: number): Position | null {
    const index = this.ids.findSortedIndex(id);
    if (index === -1) return null;
    return {
      lat: this.lats.values[index] / MICRODEGREES_PER_DEGREE,
      lon: this.lons.values[index] / MICRODEGREES_PER_DEGREE,
    };
  }

  /** Returns the mean of the positions that are known, or null without any. */
  findCentre(ids: readonly number[]): Position | null {
    let [latSum, lonSum, count] = [0, 0, 0];
    // A closed way repeats its first node.
    for (let index = Number(ids.length > 1 && ids[0] === ids.at(-1)); index < ids.length; index++) {
      const rowIndex = this.ids.findSortedIndex(ids[index]);
      if (rowIndex === -1) continue;
      latSum += this.lats.values[rowIndex];
      lonSum += this.lons.values[rowIndex];
      count++;
    }
    if (count === 0) return null;
    return {
      lat: Math.round(latSum / count) / MICRODEGREES_PER_DEGREE,
      lon: Math.round(lonSum / count) / MICRODEGREES_PER_DEGREE,
    };
  }
}

export function createUnsortedError(fileName: string, id: number): ImportError {
  return new ImportError({
    fileName,
    column: "element",
    value: String(id),
    reason: 'is out of order; sort the file by type and id with "osmium sort"',
  });
}
