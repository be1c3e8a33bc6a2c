import { isLiveDataExpired } from "@thonder/domain";

import { correctDeviceTime } from "@/store/clockStore";

import { useNow } from "./useNow";

/** Returns whether a response from `dataUpdatedAt` (device time) is too old to be shown as live. */
export function useIsLiveDataExpired(dataUpdatedAt: number): boolean {
  return isLiveDataExpired(correctDeviceTime(dataUpdatedAt), useNow());
}
