import { getDistanceMetres } from "@thonder/domain";

import type { NetworkStop } from "../network/network";

/** Returns the index in `stopIndexes` at which a circular trip turns back, or 0 for any other. */
export function findTurningIndex(stops: readonly NetworkStop[], stopIndexes: Int32Array): number {
  let turningIndex = 0;
  let maxDistanceMetres = 0;
  let distanceMetres = 0;
  for (let index = 1; index < stopIndexes.length; index++) {
    distanceMetres = getDistanceMetres(stops[stopIndexes[0]], stops[stopIndexes[index]]);
    if (distanceMetres <= maxDistanceMetres) continue;
    turningIndex = index;
    maxDistanceMetres = distanceMetres;
  }
  return distanceMetres < maxDistanceMetres / 3 ? turningIndex : 0;
}
