import { type Position, REGION_CENTRE, SECOND_MS } from "@thonder/domain";
import { useEffect } from "react";

import { type DeviceLocation, refreshLocation, useLocationStore } from "@/store/locationStore";

import { useIsScreenActive } from "./useIsScreenActive";

const RETRY_INTERVAL_MS = 20 * SECOND_MS;

interface DeviceLocationResult extends DeviceLocation {
  /** `position`, or else the region's centre. */
  referencePosition: Position;
}

/** Reads the location each time the screen becomes active, without prompting for permission. */
export function useDeviceLocation(): DeviceLocationResult {
  const location = useLocationStore();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive) void refreshLocation();
  }, [isScreenActive]);

  const needsRetry = isScreenActive && location.status === "unavailable";
  useEffect(() => {
    if (!needsRetry) return undefined;
    const timer = setInterval(refreshLocation, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsRetry]);

  return { ...location, referencePosition: location.position ?? REGION_CENTRE };
}
