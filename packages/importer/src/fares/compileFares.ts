import { buildSortOrder, type EncodedSection, encodeSection, faresSection } from "@thonder/transit";

import type { Network } from "../network/network";
import type { BuildReport } from "../report";
import { createStationParser } from "./createStationParser";
import type { FareRecord } from "./readFares";

/** Records by origin stop index, then by destination stop index. */
type FareMatrix = Map<number, Map<number, FareRecord>>;

function getFaresFrom(matrix: FareMatrix, originIndex: number): Map<number, FareRecord> {
  const fares = matrix.get(originIndex) ?? new Map<number, FareRecord>();
  matrix.set(originIndex, fares);
  return fares;
}

/** A row applies in both directions, unless the opposite direction has a row of its own. */
function buildFareMatrix(network: Network, records: readonly FareRecord[]): FareMatrix {
  const parseStation = createStationParser(network);
  const pairs = records.map((record) => ({
    record,
    originIndex: record.row.parse("origin", parseStation),
    destinationIndex: record.row.parse("destination", parseStation),
  }));

  const matrix: FareMatrix = new Map();
  for (const { record, originIndex, destinationIndex } of pairs) {
    if (originIndex === destinationIndex)
      throw record.row.createError("destination", "is the same station as the origin");
    const fares = getFaresFrom(matrix, originIndex);
    const earlier = fares.get(destinationIndex);
    if (earlier && earlier.amountsMinor.join() !== record.amountsMinor.join()) {
      const location = `${earlier.row.header.fileName} line ${earlier.row.lineNumber}`;
      throw record.row.createError(
        "destination",
        `has other prices from this origin in ${location}`,
      );
    }
    fares.set(destinationIndex, record);
  }
  for (const { record, originIndex, destinationIndex } of pairs) {
    const returnFares = getFaresFrom(matrix, destinationIndex);
    if (!returnFares.has(originIndex)) returnFares.set(originIndex, record);
  }
  return matrix;
}

export function compileFares(
  network: Network,
  records: readonly FareRecord[],
  report: BuildReport,
): EncodedSection[] {
  if (records.length === 0) return [];
  const matrix = buildFareMatrix(network, records);
  const stopIndexes = [...matrix.keys()].sort((a, b) => a - b);
  const nameOrder = buildSortOrder(
    stopIndexes.map((index) => network.stops[index].name.toLowerCase()),
  );
  const stationStopIndexes = Array.from(nameOrder, (index) => stopIndexes[index]);

  const pairOffsets = [0];
  const pairs = stationStopIndexes.flatMap((originIndex, stationIndex) => {
    const fares = [...getFaresFrom(matrix, originIndex)].sort(([a], [b]) => a - b);
    pairOffsets.push(pairOffsets[stationIndex] + fares.length);
    return fares;
  });

  const stationCount = stationStopIndexes.length;
  const missingPairCount = (stationCount * (stationCount - 1) - pairs.length) / 2;
  report.addCount("fare stations", stationCount);
  report.addCount("fares", pairs.length / 2);
  if (missingPairCount > 0)
    report.addWarning(`pairs of fare stations without a fare: ${missingPairCount}`);

  return [
    encodeSection(faresSection, {
      stationStopIndexes,
      pairOffsets,
      destinationStopIndexes: pairs.map(([destinationIndex]) => destinationIndex),
      amountsMinor: pairs.flatMap(([, record]) => record.amountsMinor),
    }),
  ];
}
