import type { Position } from "@thonder/domain";
import { useEffect, useEffectEvent, useRef } from "react";
import { Animated } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { MARKER_MOTION_MS } from "./mapModel";

/**
 * Calls `applyPosition` on each frame of a move to `position`. It renders nothing, so a hundred
 * markers can move at once.
 */
export function useMarkerMotion(
  { lat, lon }: Position,
  applyPosition: (position: Position) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const displayedPosition = useRef({ lat, lon });
  const displayPosition = useEffectEvent((position: Position) => {
    displayedPosition.current = position;
    applyPosition(position);
  });

  useEffect(() => {
    const start = displayedPosition.current;
    if (start.lat === lat && start.lon === lon) return undefined;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) =>
      displayPosition({
        lat: start.lat + (lat - start.lat) * value,
        lon: start.lon + (lon - start.lon) * value,
      }),
    );
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : MARKER_MOTION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [lat, lon, isMotionReduced]);
}
