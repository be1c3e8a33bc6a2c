import { DAY_MS, type InstantLike, SECOND_MS, toEpochMs } from "../time/instant";

/** A vehicle is greyed out at this age. */
export const VEHICLE_STALE_AFTER_MS = 120 * SECOND_MS;
/** A vehicle position or a prediction is dropped at this age. */
export const LIVE_DATA_EXPIRY_MS = 300 * SECOND_MS;
/** A feed that has been silent for this long counts as absent. */
export const FEED_ABSENT_AFTER_MS = DAY_MS;
/** A feed message dated further ahead than this is refused. */
export const MAX_FEED_CLOCK_SKEW_MS = 60 * SECOND_MS;

export type VehicleFreshness = "fresh" | "stale" | "expired";

export function isLiveDataExpired(updatedAt: InstantLike, nowMs: number): boolean {
  return nowMs - toEpochMs(updatedAt) >= LIVE_DATA_EXPIRY_MS;
}

export function getVehicleFreshness(updatedAt: InstantLike, nowMs: number): VehicleFreshness {
  if (isLiveDataExpired(updatedAt, nowMs)) return "expired";
  return nowMs - toEpochMs(updatedAt) >= VEHICLE_STALE_AFTER_MS ? "stale" : "fresh";
}
