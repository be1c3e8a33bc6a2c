import { useEffect, useEffectEvent } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { CameraTarget, MapViewProps } from "./mapModel";

/**
 * Calls `moveCamera` for each new target once the view is ready. A change of insets cancels a
 * running animation in both map libraries, so it repeats the call.
 */
export function useCameraTarget(
  { cameraTarget, insets }: Pick<MapViewProps, "cameraTarget" | "insets">,
  isReady: boolean,
  moveCamera: (target: CameraTarget) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const applyTarget = useEffectEvent((target: CameraTarget) =>
    moveCamera(isMotionReduced ? { ...target, durationMs: 0 } : target),
  );
  useEffect(() => {
    if (isReady && cameraTarget) applyTarget(cameraTarget);
  }, [isReady, cameraTarget, insets?.top, insets?.bottom]);
}
