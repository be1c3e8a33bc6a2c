import { type Position, SECOND_MS } from "@thonder/domain";
import { useMemo } from "react";

import type { MapLine, MapSize } from "@/components/map/mapModel";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { useNow } from "@/hooks/useNow";
import { getLineColors, useTheme } from "@/theme";

import { buildMarkers, type MapLayers } from "../lib/buildMarkers";
import { listTripPlaces } from "../lib/listTripPlaces";
import type { ItemMarker } from "../lib/mapItem";
import type { Tracking } from "../lib/tracking";
import { getLastFreshnessChangeMs } from "../lib/vehicleState";
import { useCameraFollowing } from "./useCameraFollowing";
import { type CameraControl, useMapCamera } from "./useMapCamera";
import { type MapData, useMapData } from "./useMapData";
import { useTracking } from "./useTracking";

interface LiveMapOptions {
  size: MapSize;
  layers: MapLayers;
  trackedVehicleId: string | null;
  pinPosition: Position | null;
}

interface LiveMapModel {
  cameraControl: CameraControl;
  data: MapData;
  tracking: Tracking | null;
  markers: ItemMarker[];
  lines: MapLine[];
}

/** Everything that the live map draws, for either view. */
export function useLiveMap({
  size,
  layers,
  trackedVehicleId,
  pinPosition,
}: LiveMapOptions): LiveMapModel {
  const theme = useTheme();
  const { position: devicePosition, referencePosition } = useDeviceLocation();
  const cameraControl = useMapCamera(referencePosition, size);
  const { viewport } = cameraControl;
  const data = useMapData(viewport.bounds, trackedVehicleId);
  const { vehicles, places, bikeStations } = data;
  const nowMs = useNow(SECOND_MS);
  const { tracking, trackedVehicle, trip } = useTracking(trackedVehicleId, data, nowMs);
  useCameraFollowing(cameraControl, trackedVehicle, devicePosition);

  const route = trip && {
    stops: listTripPlaces(trip),
    geometry: trip.geometry,
    colour: getLineColors(trip, theme).stroke,
  };
  // A separate memo, so that the markers depend on its result and not on `nowMs`.
  const freshnessChangeMs = useMemo(
    () => getLastFreshnessChangeMs(vehicles, nowMs),
    [vehicles, nowMs],
  );
  const content = {
    vehicles,
    places,
    bikeStations,
    trackedVehicle,
    route,
    pinPosition,
    devicePosition,
  };
  return {
    cameraControl,
    data,
    tracking,
    markers: buildMarkers(content, layers, viewport, freshnessChangeMs),
    lines: route
      ? [{ id: "route", geometry: route.geometry, colour: route.colour, isDotted: false }]
      : [],
  };
}
