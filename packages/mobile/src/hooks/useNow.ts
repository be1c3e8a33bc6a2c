import { focusManager } from "@tanstack/react-query";
import { SECOND_MS } from "@thonder/domain";
import { useEffect, useState } from "react";

import { getNowMs, useClockStore } from "@/store/clockStore";

/** Returns the server-corrected time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 10 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(getNowMs);

  useEffect(() => {
    const refreshNow = (): void => setNowMs(getNowMs());
    const timer = setInterval(refreshNow, intervalMs);
    const unsubscribeFromClock = useClockStore.subscribe(refreshNow);
    const unsubscribeFromFocus = focusManager.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return nowMs;
}
