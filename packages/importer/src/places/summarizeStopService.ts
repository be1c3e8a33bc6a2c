import { isRailService } from "../network/isRailService";
import type { Network, NetworkTrip } from "../network/network";

/** The service at a stop and at its children. */
export interface StopService {
  tripCount: number;
  hasRail: boolean;
  hasBus: boolean;
}

/** Returns one summary per stop. `tripGroups` holds the trips of each stop sequence. */
export function summarizeStopService(
  { stops, routes }: Network,
  tripGroups: readonly NetworkTrip[][],
): StopService[] {
  const services = stops.map(() => ({ tripCount: 0, hasRail: false, hasBus: false }));
  const isRail = routes.map(({ serviceType }) => isRailService(serviceType));
  for (const trips of tripGroups) {
    const railTripCount = trips.filter(({ routeIndex }) => isRail[routeIndex]).length;
    for (const boardingIndex of trips[0].stopIndexes) {
      for (
        let stopIndex = boardingIndex;
        stopIndex !== -1;
        stopIndex = stops[stopIndex].parentIndex
      ) {
        const service = services[stopIndex];
        service.tripCount += trips.length;
        service.hasRail ||= railTripCount > 0;
        service.hasBus ||= railTripCount < trips.length;
      }
    }
  }
  return services;
}
