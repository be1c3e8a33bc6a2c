import { DEFAULT_MAX_WALK_METRES, getDistanceMetres } from "@thonder/domain";
import { DETOUR_FACTOR, StopSpatialIndex } from "@thonder/transit";

import type { Footpath, Network } from "../network/network";
import { buildStopLocations } from "./buildStopLocations";
import { expandTransferRules, listBoardingPoints } from "./expandTransferRules";
import { buildStopAdjacency, selectUsefulWalks } from "./selectUsefulWalks";

/** Returns the walks between boarding points, ordered by origin and then by distance. */
export function buildFootpaths(network: Network): Footpath[] {
  const { stops } = network;
  const spatialIndex = new StopSpatialIndex(buildStopLocations(network));
  const footpaths = new Map<number, Footpath>();

  function addFootpath(fromStopIndex: number, toStopIndex: number, minTransferSeconds = 0): void {
    const key = fromStopIndex * stops.length + toStopIndex;
    const distanceMetres = Math.round(
      getDistanceMetres(stops[fromStopIndex], stops[toStopIndex]) * DETOUR_FACTOR,
    );
    if (fromStopIndex === toStopIndex && minTransferSeconds === 0) footpaths.delete(key);
    else
      footpaths.set(key, {
        fromStopIndex,
        toStopIndex,
        distanceMetres,
        stepFreeDistanceMetres: distanceMetres,
        minTransferSeconds,
      });
  }

  const walks = stops.map((stop) =>
    spatialIndex.findNear(stop, DEFAULT_MAX_WALK_METRES / DETOUR_FACTOR),
  );
  const usefulWalks = selectUsefulWalks(
    walks,
    buildStopAdjacency(network, () => true),
  );
  for (const [fromStopIndex, toStopIndexes] of usefulWalks.entries())
    for (const toStopIndex of toStopIndexes) addFootpath(fromStopIndex, toStopIndex);

  const boardingPoints = listBoardingPoints(network, spatialIndex.stops.isServed);
  for (const stopIndexes of boardingPoints) {
    for (const fromStopIndex of stopIndexes)
      for (const toStopIndex of stopIndexes) addFootpath(fromStopIndex, toStopIndex);
  }
  for (const rule of expandTransferRules(network.transferRules, boardingPoints))
    addFootpath(rule.fromStopIndex, rule.toStopIndex, rule.minTransferSeconds);

  return [...footpaths.values()].sort(
    (first, second) =>
      first.fromStopIndex - second.fromStopIndex || first.distanceMetres - second.distanceMetres,
  );
}
