import type { Position, VehiclePosition } from "@thonder/domain";
import { useEffect, useEffectEvent, useRef } from "react";

import { MARKER_MOTION_MS } from "@/components/map/mapModel";

import type { CameraControl } from "./useMapCamera";

export const STREET_ZOOM = 15;

/** Keeps the camera on `vehicle`. Without one, it moves to the device's first known position. */
export function useCameraFollowing(
  { camera, moveCamera }: CameraControl,
  vehicle: VehiclePosition | null,
  devicePosition: Position | null,
): void {
  const followedVehicleId = useRef<string | null>(null);
  const hasCentred = useRef(false);

  const followVehicle = useEffectEvent(() => {
    const isNewVehicle = vehicle?.vehicleId !== followedVehicleId.current;
    followedVehicleId.current = vehicle?.vehicleId ?? null;
    if (!vehicle) return;
    hasCentred.current = true;
    if (isNewVehicle) moveCamera(vehicle, Math.max(camera.zoom, STREET_ZOOM));
    else moveCamera(vehicle, undefined, MARKER_MOTION_MS);
  });
  useEffect(() => followVehicle(), [vehicle?.vehicleId, vehicle?.lat, vehicle?.lon]);

  const centreOnDevice = useEffectEvent(() => {
    if (!devicePosition || hasCentred.current) return;
    hasCentred.current = true;
    moveCamera(devicePosition, STREET_ZOOM);
  });
  useEffect(() => centreOnDevice(), [devicePosition]);
}
