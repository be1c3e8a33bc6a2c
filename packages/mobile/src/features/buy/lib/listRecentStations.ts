import { type FareStation, type Ticket, toEpochMs } from "@thonder/domain";

const MAX_RECENT_STATION_COUNT = 4;

/** Returns those of `stations` that the latest purchases name. */
export function listRecentStations(
  stations: readonly FareStation[],
  tickets: readonly Ticket[],
): FareStation[] {
  const stationIds = [...tickets]
    .sort((a, b) => toEpochMs(b.purchasedAt) - toEpochMs(a.purchasedAt))
    .flatMap(({ originStationId, destStationId }) => [originStationId, destStationId]);
  return [...new Set(stationIds)]
    .slice(0, MAX_RECENT_STATION_COUNT)
    .flatMap((stationId) => stations.find(({ id }) => id === stationId) ?? []);
}
