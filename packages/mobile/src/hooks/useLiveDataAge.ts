import { isLiveDataExpired, LIVE_DATA_EXPIRY_MS, MINUTE_MS } from "@thonder/domain";

import { correctDeviceTime } from "@/store/clockStore";

import { useNow } from "./useNow";

export interface LiveDataAge {
  nowMs: number;
  /** True once the response's predictions must not be shown. */
  isExpired: boolean;
}

/** Tracks the age of a response that arrived at `dataUpdatedAt`, which is device time. */
export function useLiveDataAge(dataUpdatedAt: number): LiveDataAge {
  const updatedAtMs = correctDeviceTime(dataUpdatedAt);
  const nowMs = useNow(MINUTE_MS, updatedAtMs + LIVE_DATA_EXPIRY_MS);
  return { nowMs, isExpired: isLiveDataExpired(updatedAtMs, nowMs) };
}
