import type { NetworkStop } from "../network/network";
import type { LocalityMatch } from "./localities/LocalityIndex";
import type { StopService } from "./summariseStopService";

/** A stop that search and the map list: it is served, and no station stands for it. */
export interface ListedStop {
  stopIndex: number;
  stop: NetworkStop;
  service: StopService;
  localities: LocalityMatch;
}

/** Returns the listed stops, stations first and then busiest first. */
export function rankListedStops(
  stops: readonly NetworkStop[],
  services: readonly StopService[],
  stopLocalities: readonly LocalityMatch[],
): ListedStop[] {
  return stops
    .map((stop, stopIndex) => ({
      stopIndex,
      stop,
      service: services[stopIndex],
      localities: stopLocalities[stopIndex],
    }))
    .filter(({ stop, service }) => stop.parentIndex === -1 && service.tripCount > 0)
    .sort(
      (a, b) =>
        Number(b.stop.isStation) - Number(a.stop.isStation) ||
        b.service.tripCount - a.service.tripCount,
    );
}
