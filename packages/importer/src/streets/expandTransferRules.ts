import type { Footpath, Network, TransferRule } from "../network/network";

type StopTransfer = Pick<Footpath, "fromStopIndex" | "toStopIndex" | "minTransferSeconds">;

/** Per stop: the served boarding points that it stands for, being itself and its children. */
export function listBoardingPoints({ stops }: Network, isServed: Uint8Array): number[][] {
  const boardingPoints: number[][] = stops.map(() => []);
  for (const [stopIndex, { parentIndex }] of stops.entries()) {
    if (isServed[stopIndex] === 0) continue;
    boardingPoints[stopIndex].push(stopIndex);
    if (parentIndex !== -1) boardingPoints[parentIndex].push(stopIndex);
  }
  return boardingPoints;
}

/** Returns the rules between boarding points. A later entry overrides an earlier one. */
export function expandTransferRules(
  rules: readonly TransferRule[],
  boardingPoints: readonly number[][],
): StopTransfer[] {
  function countStations({ fromStopIndex, toStopIndex }: TransferRule): number {
    return [fromStopIndex, toStopIndex].filter((stopIndex) =>
      boardingPoints[stopIndex].some((childIndex) => childIndex !== stopIndex),
    ).length;
  }

  return [...rules]
    .sort((first, second) => countStations(second) - countStations(first))
    .flatMap((rule) => {
      const minTransferSeconds = rule.type === "forbidden" ? Infinity : rule.minTransferSeconds;
      return boardingPoints[rule.fromStopIndex].flatMap((fromStopIndex) =>
        boardingPoints[rule.toStopIndex].map((toStopIndex) => ({
          fromStopIndex,
          toStopIndex,
          minTransferSeconds,
        })),
      );
    });
}
