import {
  ACCESSIBLE_MAX_WALK_METRES,
  DEFAULT_MAX_WALK_METRES,
  getDistanceMetres,
  MAX_WALK_LIMIT_METRES,
} from "@thonder/domain";
import { DETOUR_FACTOR, type StopDistance, type StreetMode, StreetRouter } from "@thonder/transit";

import type { Footpath, Network, NetworkStop } from "../network/network";
import type { StreetMap } from "./buildStreetMap";
import { listRequiredTransfers } from "./listRequiredTransfers";

/** The rail station and the bus station of a town are often farther apart than a default walk. */
const MAX_STATION_TO_STATION_METRES = 2000;

function findWalks(
  router: StreetRouter,
  stopIndex: number,
  mode: StreetMode,
  maxDistanceMetres: number,
): StopDistance[] {
  const origin = router.locator.locateStop(stopIndex, mode);
  return router.findReachableStops(origin, { mode, maxDistanceMetres, direction: "access" });
}

/** Returns the distances from `stopIndex` by target, searching only where `walks` has none. */
function measureWalks(
  router: StreetRouter,
  stopIndex: number,
  mode: StreetMode,
  walks: readonly StopDistance[],
  targetIndexes: readonly number[],
): Map<number, number> {
  const distances = new Map(walks.map((walk) => [walk.stopIndex, walk.distanceMetres]));
  const missingIndexes = targetIndexes.filter((targetIndex) => !distances.has(targetIndex));
  const routes = router.findRoutes(
    router.locator.locateStop(stopIndex, mode),
    missingIndexes.map((targetIndex) => router.locator.locateStop(targetIndex, mode)),
    { mode, maxDistanceMetres: MAX_WALK_LIMIT_METRES, direction: "access" },
  );
  for (const [index, route] of routes.entries())
    if (route !== null) distances.set(missingIndexes[index], route.distanceMetres);
  return distances;
}

function isInStation({ isStation, parentIndex }: NetworkStop): boolean {
  return isStation || parentIndex !== -1;
}

/** Returns the walks between nearby boarding points and the required transfers, ordered by origin. */
export function buildFootpaths(
  network: Network,
  { spatialIndex, entrances, streets }: StreetMap,
): Footpath[] {
  const { stops } = network;
  const { isServed } = spatialIndex.stops;
  const router = new StreetRouter(spatialIndex, entrances, streets?.snapper ?? null);

  function listWalks(stopIndex: number): StopDistance[] {
    if (!isInStation(stops[stopIndex]))
      return findWalks(router, stopIndex, "walk", DEFAULT_MAX_WALK_METRES);
    return findWalks(router, stopIndex, "walk", MAX_STATION_TO_STATION_METRES).filter(
      (walk) =>
        walk.distanceMetres <= DEFAULT_MAX_WALK_METRES || isInStation(stops[walk.stopIndex]),
    );
  }

  return listRequiredTransfers(network, isServed).flatMap((requiredTransfers, fromStopIndex) => {
    if (isServed[fromStopIndex] === 0) return [];
    const walks = listWalks(fromStopIndex).filter(({ stopIndex }) => stopIndex !== fromStopIndex);
    const stepFreeWalks = findWalks(
      router,
      fromStopIndex,
      "stepFreeWalk",
      ACCESSIBLE_MAX_WALK_METRES,
    );
    const requiredIndexes = [...requiredTransfers.keys()];
    const distances = measureWalks(router, fromStopIndex, "walk", walks, requiredIndexes);
    const stepFreeDistances = measureWalks(
      router,
      fromStopIndex,
      "stepFreeWalk",
      stepFreeWalks,
      requiredIndexes,
    );
    return Array.from(new Set([...requiredIndexes, ...distances.keys()]), (toStopIndex) => ({
      fromStopIndex,
      toStopIndex,
      // A feed may state a transfer for which the streets show no path.
      distanceMetres:
        distances.get(toStopIndex) ??
        Math.round(getDistanceMetres(stops[fromStopIndex], stops[toStopIndex]) * DETOUR_FACTOR),
      stepFreeDistanceMetres: stepFreeDistances.get(toStopIndex) ?? null,
      minTransferSeconds: requiredTransfers.get(toStopIndex) ?? 0,
    }));
  });
}
