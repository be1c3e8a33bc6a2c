import type { Position } from "@thonder/domain";
import { useState } from "react";

import { getCameraBounds } from "@/components/map/mapCamera";
import type { CameraTarget, MapCamera, MapSize } from "@/components/map/mapModel";

import type { Viewport } from "../lib/clusterItems";

const INITIAL_ZOOM = 14.5;
const CAMERA_ANIMATION_MS = 320;
/** Markers this many points beyond each edge stay mounted, so a short pan shows no gap. */
const OVERSCAN = 56;

export interface CameraControl {
  /** Where the map last came to rest. */
  camera: MapCamera;
  viewport: Viewport;
  target: CameraTarget | null;
  moveCamera: (centre: Position, zoom?: number, durationMs?: number) => void;
  handleCameraChange: (camera: MapCamera) => void;
}

export function useMapCamera(initialCentre: Position, size: MapSize): CameraControl {
  const [camera, setCamera] = useState({ centre: initialCentre, zoom: INITIAL_ZOOM });
  const [target, setTarget] = useState<CameraTarget | null>(null);
  const bounds = getCameraBounds(camera, {
    width: size.width + 2 * OVERSCAN,
    height: size.height + 2 * OVERSCAN,
  });
  return {
    camera,
    viewport: { bounds, zoom: camera.zoom },
    target,
    moveCamera: ({ lat, lon }, zoom, durationMs = CAMERA_ANIMATION_MS) =>
      setTarget({ centre: { lat, lon }, zoom, durationMs }),
    handleCameraChange: (nextCamera) => {
      setCamera(nextCamera);
      setTarget(null);
    },
  };
}
