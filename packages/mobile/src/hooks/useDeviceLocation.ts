import { type Position, REGION_CENTRE } from "@thonder/domain";
import { useEffect } from "react";

import { type DeviceLocation, refreshLocation, useLocationStore } from "@/store/locationStore";

import { useIsScreenActive } from "./useIsScreenActive";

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
  return { ...location, referencePosition: location.position ?? REGION_CENTRE };
}
