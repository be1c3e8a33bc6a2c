import type { Network, TransferRule } from "../network/network";

/** Per stop: the minimum transfer time in seconds, keyed by the target stop's index. */
export type TransferTable = Map<number, number>[];

/** Per stop: the served boarding points that it stands for, being itself and its children. */
function listBoardingPoints({ stops }: Network, isServed: Uint8Array): number[][] {
  const boardingPoints: number[][] = stops.map(() => []);
  for (const [stopIndex, { parentIndex }] of stops.entries()) {
    if (isServed[stopIndex] === 0) continue;
    boardingPoints[stopIndex].push(stopIndex);
    if (parentIndex !== -1) boardingPoints[parentIndex].push(stopIndex);
  }
  return boardingPoints;
}

/** Returns the transfers within each station and those that the feeds' rules name. */
export function listRequiredTransfers(network: Network, isServed: Uint8Array): TransferTable {
  const { stops, transferRules } = network;
  const boardingPoints = listBoardingPoints(network, isServed);
  const transfers: TransferTable = stops.map(() => new Map());

  function setTransfers(fromIndex: number, toIndex: number, minTransferSeconds: number): void {
    for (const fromStopIndex of boardingPoints[fromIndex]) {
      for (const toStopIndex of boardingPoints[toIndex]) {
        if (fromStopIndex === toStopIndex && minTransferSeconds === 0)
          transfers[fromStopIndex].delete(toStopIndex);
        else transfers[fromStopIndex].set(toStopIndex, minTransferSeconds);
      }
    }
  }

  function countStations({ fromStopIndex, toStopIndex }: TransferRule): number {
    return Number(stops[fromStopIndex].isStation) + Number(stops[toStopIndex].isStation);
  }

  for (const stopIndex of stops.keys()) setTransfers(stopIndex, stopIndex, 0);
  // A rule for a platform overrides one for its station, so it is applied later.
  const rules = [...transferRules].sort(
    (first, second) => countStations(second) - countStations(first),
  );
  for (const { fromStopIndex, toStopIndex, type, minTransferSeconds } of rules)
    setTransfers(fromStopIndex, toStopIndex, type === "forbidden" ? Infinity : minTransferSeconds);
  return transfers;
}
