import { HOUR_MS, SECOND_MS } from "@thonder/domain";
import { type Dataset, getIdInSource, getSourceId, listBikeStations } from "@thonder/transit";

import { drawRandomFractions } from "./drawRandomFractions";

const DEFAULT_DOCK_COUNT = 20;
/** Each station fills and empties once in this time. */
const OCCUPANCY_PERIOD_MS = 3 * HOUR_MS;

/** Returns a GBFS 2.3 `station_status` document for the bike stations of `sourceId`. */
export function simulateStationStatus(
  dataset: Dataset,
  sourceId: string,
  seed: number,
  nowMs: number,
): Uint8Array {
  const nowSeconds = Math.floor(nowMs / SECOND_MS);
  const stations = listBikeStations(dataset)
    .filter(({ id }) => getSourceId(id) === sourceId)
    .map(({ id, bikeAvailability: { freeBikes, emptyDocks } }) => {
      const dockCount = (freeBikes ?? 0) + (emptyDocks ?? 0) || DEFAULT_DOCK_COUNT;
      const [phase] = drawRandomFractions(seed, id);
      const occupancy = (1 + Math.sin(2 * Math.PI * (phase + nowMs / OCCUPANCY_PERIOD_MS))) / 2;
      const bikeCount = Math.round(dockCount * occupancy);
      return {
        station_id: getIdInSource(id),
        num_bikes_available: bikeCount,
        num_docks_available: dockCount - bikeCount,
        is_installed: true,
        is_renting: true,
        is_returning: true,
        last_reported: nowSeconds,
      };
    });
  return Buffer.from(
    JSON.stringify({ last_updated: nowSeconds, ttl: 0, version: "2.3", data: { stations } }),
  );
}
