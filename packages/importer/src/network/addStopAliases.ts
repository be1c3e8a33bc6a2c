import { splitTripId } from "@thonder/transit";

import { type BuildReport, quoteValue } from "../report";
import type { Network, TransferRule, TripScope } from "./network";
import { getRootStopIndex } from "./stopHierarchy";

/** The footpaths within a station grow with the square of its aliases. */
const MAX_SCOPES_PER_STATION = 200;

function getScopeKey({ tripId, routeId }: TripScope): string {
  return tripId === undefined ? `route ${routeId}` : `trip ${tripId}`;
}

/** Where no rule restricts the changes between two stations, a permissive one can hold for all trips. */
function removeRedundantScopes({ stops, transferRules }: Network): TransferRule[] {
  const getPairKey = ({ fromStopIndex, toStopIndex }: TransferRule): number =>
    getRootStopIndex(stops, fromStopIndex) * stops.length + getRootStopIndex(stops, toStopIndex);
  const restrictedPairKeys = new Set(
    transferRules
      .filter(({ type, minTransferSeconds }) => type === "forbidden" || minTransferSeconds > 0)
      .map(getPairKey),
  );
  return transferRules.map((rule) =>
    restrictedPairKeys.has(getPairKey(rule))
      ? rule
      : { ...rule, fromScope: undefined, toScope: undefined },
  );
}

/** Returns the scope keys of the rules, by station or lone stop. */
function indexScopeKeys(
  { stops, transferRules }: Network,
  report: BuildReport,
): Map<number, Set<string>> {
  const keysByStation = new Map<number, Set<string>>();
  function addScope(stopIndex: number, scope: TripScope | undefined): void {
    if (scope === undefined) return;
    const stationIndex = getRootStopIndex(stops, stopIndex);
    const keys = keysByStation.get(stationIndex) ?? new Set();
    keysByStation.set(stationIndex, keys.add(getScopeKey(scope)));
  }
  for (const rule of transferRules) {
    addScope(rule.fromStopIndex, rule.fromScope);
    addScope(rule.toStopIndex, rule.toScope);
  }
  for (const [stationIndex, { size }] of keysByStation) {
    if (size <= MAX_SCOPES_PER_STATION) continue;
    keysByStation.delete(stationIndex);
    report.addWarning(
      `transfers.txt names ${size} routes and trips at ${quoteValue(stops[stationIndex].id)}, over the limit of ${MAX_SCOPES_PER_STATION}; those rules are ignored`,
    );
  }
  return keysByStation;
}

/**
 * The router knows only stop-to-stop transfers. So that a rule can apply to one route or trip, this
 * moves the calls of that route or trip to an alias of the stop. Mutates `network`.
 */
export function addStopAliases(network: Network, report: BuildReport): void {
  network.transferRules = removeRedundantScopes(network);
  const keysByStation = indexScopeKeys(network, report);
  if (keysByStation.size === 0) return;
  const { stops, routes, trips } = network;
  const aliasIndexes = new Map<string, number>();

  function getCallStopIndex(stopIndex: number, scopes: readonly TripScope[]): number {
    const parentIndex = getRootStopIndex(stops, stopIndex);
    const keys = keysByStation.get(parentIndex);
    const scope = keys && scopes.find((candidate) => keys.has(getScopeKey(candidate)));
    if (scope === undefined) return stopIndex;
    const aliasKey = `${stopIndex} ${getScopeKey(scope)}`;
    let aliasIndex = aliasIndexes.get(aliasKey);
    if (aliasIndex === undefined) {
      aliasIndex = stops.length;
      stops.push({
        ...stops[stopIndex],
        isStation: false,
        parentIndex,
        alias: { ...scope, stopIndex },
      });
      aliasIndexes.set(aliasKey, aliasIndex);
    }
    return aliasIndex;
  }

  for (const trip of trips) {
    const routeId = routes[trip.routeIndex].id;
    const scopes = [{ routeId, tripId: splitTripId(trip.id).baseTripId }, { routeId }];
    trip.stopIndexes = trip.stopIndexes.map((stopIndex) => getCallStopIndex(stopIndex, scopes));
  }
}
