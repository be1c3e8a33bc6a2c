import { type Place, type Position, SECOND_MS } from "@thonder/domain";

import type { MapSize } from "@/components/map/mapModel";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { useNow } from "@/hooks/useNow";

import type { MapLayers } from "../lib/buildMarkers";
import type { Tracking } from "../lib/tracking";
import { getLastFreshnessChangeMs } from "../lib/vehicleState";
import { useCameraFollowing } from "./useCameraFollowing";
import { type CameraControl, useMapCamera } from "./useMapCamera";
import { type MapData, useMapData } from "./useMapData";
import { type MapScene, useMapScene } from "./useMapScene";
import { useTracking } from "./useTracking";

interface LiveMapOptions {
  size: MapSize;
  layers: MapLayers;
  trackedVehicleId: string | null;
  pinPosition: Position | null;
  bikeStation: Place | null;
}

interface LiveMapModel extends MapScene {
  cameraControl: CameraControl;
  data: MapData;
  tracking: Tracking | null;
  /** `bikeStation` with its latest counts. */
  selectedBikeStation: Place | null;
}

/** Everything that the live map draws, for either view. */
export function useLiveMap({
  size,
  layers,
  trackedVehicleId,
  pinPosition,
  bikeStation,
}: LiveMapOptions): LiveMapModel {
  const { position: devicePosition, referencePosition } = useDeviceLocation();
  const cameraControl = useMapCamera(referencePosition, size);
  const { viewport } = cameraControl;
  const data = useMapData(viewport, trackedVehicleId);
  const { vehicles, places, bikeStations } = data;
  const selectedBikeStation = bikeStations.find(({ id }) => id === bikeStation?.id) ?? bikeStation;
  const nowMs = useNow(SECOND_MS);
  const { tracking, trackedVehicle, trip } = useTracking(trackedVehicleId, data, nowMs);
  useCameraFollowing(cameraControl, trackedVehicle, devicePosition);

  const scene = useMapScene(
    {
      vehicles,
      places,
      bikeStations,
      selectedBikeStation,
      trackedVehicle,
      trip,
      pinPosition,
      devicePosition,
    },
    layers,
    viewport,
    getLastFreshnessChangeMs(vehicles, nowMs),
  );
  return { cameraControl, data, tracking, selectedBikeStation, ...scene };
}
