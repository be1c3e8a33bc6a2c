import type { NetworkStop } from "../network/network";
import type { LocalityMatch } from "./localities/LocalityIndex";
import type { Gazetteer } from "./refineNetwork";
import type { StopService } from "./summarizeStopService";

/** A stop that search and the map list: it is served, and no station stands for it. */
export interface ListedStop {
  stopIndex: number;
  stop: NetworkStop;
  service: StopService;
  localities: LocalityMatch;
  /** The number of busier stops of the same name nearby. */
  sameNameRank: number;
}

/** Returns the listed stops, stations first and then busiest first. */
export function rankListedStops(
  stops: readonly NetworkStop[],
  services: readonly StopService[],
  { stopLocalities, sameNameStopGroups }: Gazetteer,
): ListedStop[] {
  const sameNameRanks = new Int32Array(stops.length);
  for (const stopIndexes of sameNameStopGroups) {
    stopIndexes
      .toSorted((a, b) => services[b].tripCount - services[a].tripCount)
      .forEach((stopIndex, rank) => (sameNameRanks[stopIndex] = rank));
  }
  return stops
    .map((stop, stopIndex) => ({
      stopIndex,
      stop,
      service: services[stopIndex],
      localities: stopLocalities[stopIndex],
      sameNameRank: sameNameRanks[stopIndex],
    }))
    .filter(({ stop, service }) => stop.parentIndex === -1 && service.tripCount > 0)
    .sort(
      (a, b) =>
        Number(b.stop.isStation) - Number(a.stop.isStation) ||
        b.service.tripCount - a.service.tripCount,
    );
}
