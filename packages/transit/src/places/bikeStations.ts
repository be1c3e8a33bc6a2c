import type { BikeAvailability, Place } from "@thonder/domain";

import { type Dataset, memoizePerDataset } from "../dataset";
import { EMPTY_OVERLAY, type RealtimeOverlay } from "../realtime/realtimeOverlay";
import { bikeStationsSection } from "./placeSections";
import { decodeCount, getRowPlace } from "./placeTable";

export type BikeStation = Place & { bikeAvailability: BikeAvailability };

const listBundledBikeStations = memoizePerDataset((dataset): BikeStation[] => {
  const stations = dataset.getSection(bikeStationsSection);
  return Array.from(stations.lats.keys(), (rowIndex) => {
    const capacity = decodeCount(stations.capacities[rowIndex]);
    const freeBikes = decodeCount(stations.freeBikes[rowIndex]);
    const emptyDocks =
      capacity === null || freeBikes === null ? null : Math.max(capacity - freeBikes, 0);
    return {
      ...getRowPlace(stations, rowIndex, null),
      kind: "bikeStation",
      bikeAvailability: { freeBikes, emptyDocks, updatedAt: null },
    };
  });
});

export function applyLiveCounts<Station extends Place>(
  station: Station,
  overlay: RealtimeOverlay,
): Station {
  const bikeAvailability = overlay.findBikeAvailability(station.id);
  return bikeAvailability === undefined ? station : { ...station, bikeAvailability };
}

/** Returns a bike station with the counts of the dataset. */
export function getBikeStationPlace(dataset: Dataset, rowIndex: number): BikeStation {
  return listBundledBikeStations(dataset)[rowIndex];
}

/** Returns every bike station, with the counts of `overlay` or else those of the dataset. */
export function listBikeStations(
  dataset: Dataset,
  overlay: RealtimeOverlay = EMPTY_OVERLAY,
): BikeStation[] {
  return listBundledBikeStations(dataset).map((station) => applyLiveCounts(station, overlay));
}
