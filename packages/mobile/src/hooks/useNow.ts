import { MINUTE_MS } from "@thonder/domain";
import { useEffect, useEffectEvent, useState } from "react";

import { getNowMs, useClockStore } from "@/store/clockStore";

import { useIsScreenActive } from "./useIsScreenActive";

function getTickDelayMs(lastTickMs: number, intervalMs: number, deadlineMs: number): number {
  const nextMultipleMs = (Math.floor(lastTickMs / intervalMs) + 1) * intervalMs;
  const nextTickMs =
    deadlineMs > lastTickMs ? Math.min(deadlineMs, nextMultipleMs) : nextMultipleMs;
  // The upper limit applies after the device clock was set back.
  return Math.min(Math.max(nextTickMs - getNowMs(), 0), intervalMs);
}

/**
 * Returns the server-corrected epoch time. While the screen is active, it is refreshed at each
 * multiple of `intervalMs`, and at `deadlineMs`.
 */
export function useNow(intervalMs = MINUTE_MS, deadlineMs = Infinity): number {
  const isActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(getNowMs);
  const [wasActive, setWasActive] = useState(isActive);

  // Set during the render, so that a screen that returns never draws a frame with the old time.
  if (isActive !== wasActive) {
    setWasActive(isActive);
    if (isActive) setNowMs(getNowMs);
  }

  const getRenderedTimeMs = useEffectEvent(() => nowMs);
  useEffect(() => {
    if (!isActive) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const refreshNow = (): void => {
      const tickMs = getNowMs();
      setNowMs(tickMs);
      clearTimeout(timer);
      timer = setTimeout(refreshNow, getTickDelayMs(tickMs, intervalMs, deadlineMs));
    };
    timer = setTimeout(refreshNow, getTickDelayMs(getRenderedTimeMs(), intervalMs, deadlineMs));
    const unsubscribeFromClock = useClockStore.subscribe(refreshNow);
    return () => {
      clearTimeout(timer);
      unsubscribeFromClock();
    };
  }, [isActive, intervalMs, deadlineMs]);

  return nowMs;
}
