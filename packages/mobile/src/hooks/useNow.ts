import { SECOND_MS } from "@thonder/domain";
import { useEffect, useState } from "react";

import { getNowMs, useClockStore } from "@/store/clockStore";

import { useIsScreenActive } from "./useIsScreenActive";

const DEFAULT_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the server-corrected epoch time, refreshed every `intervalMs` while the screen is active. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(getNowMs);
  const [wasActive, setWasActive] = useState(isActive);

  // Set during the render, so that a screen that returns never draws a frame with the old time.
  if (isActive !== wasActive) {
    setWasActive(isActive);
    if (isActive) setNowMs(getNowMs);
  }

  useEffect(() => {
    if (!isActive) return undefined;
    const refreshNow = (): void => setNowMs(getNowMs());
    const timer = setInterval(refreshNow, intervalMs);
    const unsubscribeFromClock = useClockStore.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
    };
  }, [isActive, intervalMs]);

  return nowMs;
}
