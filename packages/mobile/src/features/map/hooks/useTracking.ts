import { HOUR_MS, type Trip, type VehiclePosition } from "@thonder/domain";
import { useState } from "react";

import { useApiQuery } from "@/api/useApiQuery";

import { type Tracking, updateTracking, type VehicleReport } from "../lib/tracking";

interface TrackingResult {
  tracking: Tracking | null;
  /** Set while the map follows it. */
  trackedVehicle: VehiclePosition | null;
  /** Supplies the route only; the times in the sheet come with the vehicle. */
  trip: Trip | null;
}

export function useTracking(
  vehicleId: string | null,
  report: VehicleReport,
  nowMs: number,
): TrackingResult {
  const [previousTracking, setPreviousTracking] = useState<Tracking | null>(null);
  const tracking = updateTracking(previousTracking, vehicleId, report, nowMs);
  if (tracking !== previousTracking) setPreviousTracking(tracking);

  const trackedVehicle = tracking?.status === "following" ? tracking.vehicle : null;
  const tripQuery = useApiQuery(
    "trip",
    trackedVehicle && { tripId: trackedVehicle.tripId, serviceDate: trackedVehicle.serviceDate },
    { staleTimeMs: HOUR_MS },
  );
  return { tracking, trackedVehicle, trip: tripQuery.data?.trip ?? null };
}
