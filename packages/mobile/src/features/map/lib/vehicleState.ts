import {
  getVehicleFreshness,
  LIVE_DATA_EXPIRY_MS,
  toEpochMs,
  VEHICLE_STALE_AFTER_MS,
  type VehiclePosition,
} from "@thonder/domain";

import type { VehicleState } from "@/components/map/mapModel";

export function getVehicleState(vehicle: VehiclePosition, nowMs: number): VehicleState {
  if (getVehicleFreshness(vehicle.updatedAt, nowMs) !== "fresh") return "stale";
  return vehicle.estimated ? "estimated" : "live";
}

/**
 * Returns the last instant up to `nowMs` at which a vehicle became stale or expired, or 0. It gives
 * each vehicle the same freshness as `nowMs`, but does not invalidate the markers on every tick.
 */
export function getLastFreshnessChangeMs(
  vehicles: readonly VehiclePosition[],
  nowMs: number,
): number {
  return vehicles
    .flatMap(({ updatedAt }) =>
      [VEHICLE_STALE_AFTER_MS, LIVE_DATA_EXPIRY_MS].map((ageMs) => toEpochMs(updatedAt) + ageMs),
    )
    .reduce((lastMs, changeMs) => (changeMs <= nowMs ? Math.max(lastMs, changeMs) : lastMs), 0);
}
