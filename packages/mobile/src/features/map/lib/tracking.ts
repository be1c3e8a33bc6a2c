import { isLiveDataExpired, type VehiclePosition } from "@thonder/domain";

export type Tracking = { vehicleId: string } & (
  | { status: "locating" }
  | { status: "following"; vehicle: VehiclePosition }
  | {
      status: "ended";
      reason: "signalLost" | "finished" | "notFound";
      lastVehicle: VehiclePosition | null;
    }
);

export interface VehicleReport {
  vehicles: readonly VehiclePosition[];
  /** The `vehicleId` of the request. Any other vehicle may be absent only because of the bounds. */
  requestedVehicleId: string | null;
}

/**
 * Returns the next state, or `previous` itself when nothing changed. A new position resumes ended
 * tracking, since the gap may have been the device's: offline or suspended.
 */
export function updateTracking(
  previous: Tracking | null,
  vehicleId: string | null,
  report: VehicleReport,
  nowMs: number,
): Tracking | null {
  if (vehicleId === null) return null;
  const current: Tracking =
    previous?.vehicleId === vehicleId ? previous : { vehicleId, status: "locating" };

  const followedVehicle = current.status === "following" ? current.vehicle : undefined;
  const reportedVehicle = report.vehicles.find(
    (vehicle) => vehicle.vehicleId === vehicleId && !isLiveDataExpired(vehicle.updatedAt, nowMs),
  );

  if (reportedVehicle) {
    return reportedVehicle === followedVehicle
      ? current
      : { vehicleId, status: "following", vehicle: reportedVehicle };
  }
  if (followedVehicle && isLiveDataExpired(followedVehicle.updatedAt, nowMs)) {
    return { vehicleId, status: "ended", reason: "signalLost", lastVehicle: followedVehicle };
  }
  if (current.status === "ended" || report.requestedVehicleId !== vehicleId) return current;
  return {
    vehicleId,
    status: "ended",
    reason: followedVehicle ? "finished" : "notFound",
    lastVehicle: followedVehicle ?? null,
  };
}
