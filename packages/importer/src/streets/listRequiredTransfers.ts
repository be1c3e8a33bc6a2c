import type { Network, NetworkStop, TransferRule, TripScope } from "../network/network";
import { listDescendantIndexes } from "../network/stopHierarchy";

/** Per stop: the minimum transfer time in seconds, keyed by the target stop's index. */
type TransferTable = Map<number, number>[];

/** Summed over both ends, these give the order of the GTFS reference, and then platform over station. */
const Specificity = { trip: 9, route: 3, platform: 1 };

function getEndSpecificity({ isStation }: NetworkStop, scope: TripScope | undefined): number {
  const stopSpecificity = isStation ? 0 : Specificity.platform;
  if (scope === undefined) return stopSpecificity;
  return stopSpecificity + (scope.tripId === undefined ? Specificity.route : Specificity.trip);
}

function isInScope({ alias }: NetworkStop, scope: TripScope | undefined): boolean {
  if (scope === undefined) return true;
  return scope.tripId === undefined
    ? scope.routeId === alias?.routeId
    : scope.tripId === alias?.tripId;
}

/** Returns the transfers within each station and those that the feeds' rules name. */
export function listRequiredTransfers(
  { stops, transferRules }: Network,
  isServed: Uint8Array,
): TransferTable {
  const boardingPoints = listDescendantIndexes(stops).map((descendantIndexes, stopIndex) =>
    [stopIndex, ...descendantIndexes].filter((index) => isServed[index] === 1),
  );
  const transfers: TransferTable = stops.map(() => new Map());

  function setTransfers(
    fromIndexes: number[],
    toIndexes: number[],
    minTransferSeconds: number,
  ): void {
    for (const fromStopIndex of fromIndexes) {
      for (const toStopIndex of toIndexes) {
        if (fromStopIndex === toStopIndex && minTransferSeconds === 0)
          transfers[fromStopIndex].delete(toStopIndex);
        else transfers[fromStopIndex].set(toStopIndex, minTransferSeconds);
      }
    }
  }

  const getSpecificity = (rule: TransferRule): number =>
    getEndSpecificity(stops[rule.fromStopIndex], rule.fromScope) +
    getEndSpecificity(stops[rule.toStopIndex], rule.toScope);

  for (const stopIndexes of boardingPoints) setTransfers(stopIndexes, stopIndexes, 0);
  // A more specific rule overrides a general one, so it is applied later.
  const rules = transferRules.toSorted(
    (first, second) => getSpecificity(first) - getSpecificity(second),
  );
  for (const rule of rules) {
    setTransfers(
      boardingPoints[rule.fromStopIndex].filter((index) => isInScope(stops[index], rule.fromScope)),
      boardingPoints[rule.toStopIndex].filter((index) => isInScope(stops[index], rule.toScope)),
      rule.type === "forbidden" ? Infinity : rule.minTransferSeconds,
    );
  }
  return transfers;
}
