import type { NetworkStop } from "./network";

/** Returns the parent station of `stopIndex`, or `stopIndex` itself when it has none. */
export function getRootStopIndex(stops: readonly NetworkStop[], stopIndex: number): number {
  const { parentIndex } = stops[stopIndex];
  return parentIndex === -1 ? stopIndex : parentIndex;
}

export function getRootStop(stops: readonly NetworkStop[], stopIndex: number): NetworkStop {
  return stops[getRootStopIndex(stops, stopIndex)];
}

/** Returns the other stops that stand for a stop: its station, and the platform that it is an alias of. */
export function listAncestorIndexes({ parentIndex, alias }: NetworkStop): number[] {
  if (parentIndex === -1) return [];
  return alias === undefined || alias.stopIndex === parentIndex
    ? [parentIndex]
    : [parentIndex, alias.stopIndex];
}

/** Per stop: the other stops that it stands for. */
export function listDescendantIndexes(stops: readonly NetworkStop[]): number[][] {
  const descendantIndexes = stops.map((): number[] => []);
  stops.forEach((stop, stopIndex) => {
    for (const ancestorIndex of listAncestorIndexes(stop))
      descendantIndexes[ancestorIndex].push(stopIndex);
  });
  return descendantIndexes;
}

export function getInheritedStepFree(
  stops: readonly NetworkStop[],
  stopIndex: number,
): boolean | null {
  return stops[stopIndex].stepFree ?? getRootStop(stops, stopIndex).stepFree;
}
