import type { Position } from "@thonder/domain";
import { type StopEntrances, STREET_MODES, type StreetSnapper } from "@thonder/transit";

import type { Network } from "../network/network";
import { buildRowOffsets } from "../timetable/flattenRows";

type Entrance = Position & { stepFree: boolean | null };

function listSnapEdgeIndexes(snapper: StreetSnapper | null, position: Position): number[] {
  return STREET_MODES.map((mode) => {
    const snap = snapper?.findSnap(position, mode);
    return snap && snapper?.isCovered(position, snap) ? snap.edgeIndex : -1;
  });
}

export function buildStopEntrances(
  { stops, entrances }: Network,
  snapper: StreetSnapper | null,
): StopEntrances {
  const stationEntrances: Entrance[][] = stops.map(() => []);
  for (const entrance of entrances) stationEntrances[entrance.stationIndex].push(entrance);

  const stationIndexes = Int32Array.from(stops, ({ parentIndex }, stopIndex) =>
    parentIndex === -1 ? stopIndex : parentIndex,
  );
  const rows = stops.map(({ lat, lon }, stopIndex): Entrance[] => {
    const row = stationEntrances[stationIndexes[stopIndex]];
    return row.length > 0 ? row : [{ lat, lon, stepFree: null }];
  });
  const values = rows.flat();
  return {
    stationIndexes,
    offsets: buildRowOffsets(rows),
    lats: Float64Array.from(values, ({ lat }) => lat),
    lons: Float64Array.from(values, ({ lon }) => lon),
    hasSteps: Uint8Array.from(values, ({ stepFree }) => Number(stepFree === false)),
    snapEdgeIndexes: Int32Array.from(
      values.flatMap((entrance) => listSnapEdgeIndexes(snapper, entrance)),
    ),
  };
}
