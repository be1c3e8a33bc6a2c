import {
  HOUR_MS,
  type Place,
  type RealtimeStatus,
  VEHICLE_REFRESH_INTERVAL_MS,
} from "@thonder/domain";
import { useDebounce } from "use-debounce";

import { roundUrlCoordinates } from "@/api/roundUrlCoordinates";
import { useApiQuery } from "@/api/useApiQuery";
import { useRequestError } from "@/hooks/useRequestError";

import { MIN_DETAIL_ZOOM } from "../lib/buildMarkers";
import type { Viewport } from "../lib/clusterItems";
import type { VehicleReport } from "../lib/tracking";
import { useLastResponse } from "./useLastResponse";

const BOUNDS_DEBOUNCE_MS = 150;
const MAX_PLACE_COUNT = 500;
/** The limit where stops are hidden. The response lists stations first. */
const MAX_STATION_COUNT = 120;

export interface MapData extends VehicleReport {
  places: Place[];
  bikeStations: Place[];
  /** Null until the first response. */
  realtimeStatus: RealtimeStatus | null;
  /** The device time of the last `vehicles` response. */
  updatedAtMs: number | null;
  error: Error | null;
  retry: () => void;
}

/** Loads what is inside `bounds`, and the vehicle `vehicleId` wherever it is. */
export function useMapData({ bounds, zoom }: Viewport, vehicleId: string | null): MapData {
  // With rounded bounds in the query key, a small pan reuses the previous response.
  const [bbox] = useDebounce(
    roundUrlCoordinates({ bbox: bounds.join(",") }).bbox,
    BOUNDS_DEBOUNCE_MS,
  );
  const vehiclesQuery = useApiQuery(
    "vehicles",
    { bbox, ...(vehicleId !== null && { vehicleId }) },
    { pollIntervalMs: VEHICLE_REFRESH_INTERVAL_MS, staleTimeMs: 0 },
  );
  const placesQuery = useApiQuery(
    "findNearbyPlaces",
    { bbox, limit: zoom < MIN_DETAIL_ZOOM ? MAX_STATION_COUNT : MAX_PLACE_COUNT },
    { staleTimeMs: HOUR_MS },
  );
  const lastVehicles = useLastResponse(vehiclesQuery, vehicleId);
  const lastPlaces = useLastResponse(placesQuery, bbox);
  // A query result is a new object on each render, so the returned value depends only on its fields.
  const { error: vehiclesError, refetch: refetchVehicles } = vehiclesQuery;
  const { data: placesData, error: placesError, refetch: refetchPlaces } = placesQuery;
  const error = useRequestError(vehiclesError ?? placesError);

  return {
    vehicles: lastVehicles?.data.vehicles ?? [],
    requestedVehicleId: lastVehicles?.input ?? null,
    bikeStations: lastVehicles?.data.bikeStations ?? [],
    places: (placesData ?? lastPlaces?.data)?.places ?? [],
    realtimeStatus: lastVehicles?.data.realtimeStatus ?? null,
    updatedAtMs: lastVehicles?.updatedAtMs ?? null,
    error,
    retry: () => {
      void refetchVehicles();
      if (placesError) void refetchPlaces();
    },
  };
}
