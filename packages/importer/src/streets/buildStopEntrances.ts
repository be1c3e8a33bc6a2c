import type { Position } from "@thonder/domain";
import {
  type StopEntrances,
  type StopSpatialIndex,
  STREET_MODES,
  type StreetSnapper,
} from "@thonder/transit";

import { buildRowOffsets, flattenRows } from "../columns/flattenRows";
import type { Network } from "../network/network";
import { getRootStopIndex } from "../network/stopHierarchy";

/** Streets this close to an uncovered stop are cut off by the edge of the extract. */
const COVERAGE_MARGIN_METRES = 400;

type Entrance = Position & { stepFree: boolean | null };

function listStopCoverage(
  stops: readonly Position[],
  spatialIndex: StopSpatialIndex,
  snapper: StreetSnapper,
): boolean[] {
  const hasStreets = stops.map((stop) => {
    const snaps = snapper.findSnaps(stop, "walk");
    return snaps.length > 0 && snapper.isCovered(stop, snaps[0]);
  });
  return stops.map(
    (stop, index) =>
      hasStreets[index] &&
      spatialIndex
        .findNear(stop, COVERAGE_MARGIN_METRES)
        .every(({ stopIndex }) => hasStreets[stopIndex]),
  );
}

export function buildStopEntrances(
  { stops, entrances }: Network,
  spatialIndex: StopSpatialIndex,
  snapper: StreetSnapper | null,
): StopEntrances {
  const stationEntrances: Entrance[][] = stops.map(() => []);
  for (const entrance of entrances) stationEntrances[entrance.stationIndex].push(entrance);

  const stationIndexes = Int32Array.from(stops.keys(), (stopIndex) =>
    getRootStopIndex(stops, stopIndex),
  );
  const rows = stops.map(({ lat, lon }, stopIndex): Entrance[] => {
    const row = stationEntrances[stationIndexes[stopIndex]];
    return row.length > 0 ? row : [{ lat, lon, stepFree: null }];
  });
  const coverage = snapper === null ? [] : listStopCoverage(stops, spatialIndex, snapper);
  const snapRows: number[][] = [];
  for (const [stopIndex, row] of rows.entries()) {
    const stopSnapper = coverage[stopIndex] ? snapper : null;
    for (const entrance of row) {
      for (const mode of STREET_MODES)
        snapRows.push(
          stopSnapper?.findSnaps(entrance, mode).map(({ edgeIndex }) => edgeIndex) ?? [],
        );
    }
  }
  const snaps = flattenRows(snapRows);
  const values = rows.flat();
  return {
    stationIndexes,
    offsets: buildRowOffsets(rows),
    lats: Float64Array.from(values, ({ lat }) => lat),
    lons: Float64Array.from(values, ({ lon }) => lon),
    hasSteps: Uint8Array.from(values, ({ stepFree }) => Number(stepFree === false)),
    snapOffsets: snaps.offsets,
    snapEdgeIndexes: snaps.values,
  };
}
