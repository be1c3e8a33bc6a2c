import { type Itinerary, listRailRuns, type RailRun, type TransitLeg } from "@thonder/domain";

import { useFareStations } from "./useFares";

interface RailRuns {
  runs: RailRun[];
  /** Null until the stations that have a fare are known; `runs` then covers every train. */
  isSold: ((leg: TransitLeg) => boolean) | null;
}

export function useRailRuns({ legs }: Itinerary): RailRuns {
  const stations = useFareStations(legs.some(({ mode }) => mode === "rail")).data?.stations;
  if (!stations) return { runs: listRailRuns(legs), isSold: null };
  const stationIds = new Set(stations.map(({ id }) => id));
  const isSold = (leg: TransitLeg): boolean =>
    stationIds.has(leg.fromPlaceId) && stationIds.has(leg.toPlaceId);
  return { runs: listRailRuns(legs, isSold), isSold };
}
